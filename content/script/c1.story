@ids 551
@title Slack Water #1
@recap Noemi made Itsuki the producer of her midnight show, at a wage of three lies a night. He saw her tie an unsigned wish for him to go home, and has not told her so. #2

== the-tower
@date 2 July
@bg bathhouse day
@music bathhouse-rules
@ambience cicadas
@sfx paper
Postcard: Dear Caller. There has been a mistake on a form. Come and be talked out of it. Tower, eleven tonight. Bring nothing, you won't be staying. #3
It was under my rice bowl at breakfast. The picture side was the ferry. #4
Oda (neutral): So it's the Urabe child. #5
Itsuki: Did you read it? #6
Oda (angry): I don't read other people's post. The postmistress told me. #7
Itsuki: It says eleven. What about rule one? #8
Oda (neutral): Rule one is for people who are enjoying themselves. Take her this. It's aubergine. Stand there until it's gone, she hides things in that coat. #9
Oda (sad): And go by the road. Not along the water. There's no reason, it's just a better road. #10
@hide oda
@bg wall-walk moon
@music slack-water
@ambience crickets
The siren tower stands on a knuckle of rock between the shrine hill and Gate Nine, with four iron horns on top, all looking for someone. #11
There are eighty-eight stairs. At the bottom was a notice saying CLOSED FOR WASPS. #12
At the thirtieth there was one saying THE WASPS ARE WORSE HERE. At the sixtieth it said, in smaller writing, OH COME ON. #13
@sfx door
@bg radio-booth moon
@ambience hum
The room at the top was round, and lined with egg boxes. It had a desk, two turntables, a hammock, and more postcards than wall. #14
Noemi (neutral): You're covered in wasps. #15
Itsuki: I've brought aubergine. #16
Noemi (neutral): He's brought aubergine, listeners. He was warned in three places. #17
Itsuki: Are we on? #18
Noemi (neutral): No. I like to keep them informed. #19
She was lying across two chairs with her hood up. I put the dish on her stomach, there being nowhere else. #20
Noemi (neutral): Now. You meant to write Isobe. It's easily done, you were tired, the pen ran away downhill. #21
Itsuki: I pressed quite firmly. #22
Noemi (sad): I know. I've seen my copy. You can read it from the back, with your finger. #23
Noemi (neutral): Here's what we'll do. You'll develop an ear. Divers get them. Dr Kuroda writes a note, you're paid until September, and you go and lie in a field. #24
Itsuki: What if I don't develop an ear? #25
Noemi (neutral): Then I resign, and you can't dive in me because I'm a private citizen. #26
Itsuki: I suppose they'd move me to one of the others. #27
She had a piece of aubergine halfway to her mouth. It stayed there, and dripped on the raincoat, which was built for it. #28
Noemi (surprised): They would, wouldn't they? #29
Noemi (sad): And the Spanner would just fling the doors open. She'd have you in up to the neck on the first day. #30
Itsuki: Isn't that the idea? #31
Noemi (neutral): I withdraw my resignation. It was a cry for attention. What are you like with telephones? #32
Itsuki: I answer them. #33
Noemi (neutral): That can be trained out. If you're going to be on the island, I want you where I can see you. You're the producer. #34
Itsuki: What does a producer do? #35
Noemi (smile): We've never had one. I've always pictured a sort of worried lamp. #36
She gave me the tour without getting up, pointing with a foot. #37
Noemi (neutral): Red light means they can hear us. Telephone's double-four. Records go by number, one to three hundred. Ladder goes to the roof. #38
Noemi (neutral): That box is the Nanny. If nobody makes a sound for sixty seconds, she assumes I'm dead and plays the one about the lighthouse. #39
Itsuki: Has it ever happened? #40
Noemi (neutral): Caller, I have never been quiet for sixty seconds in my life. I talk in my sleep to keep the average up. #41
Itsuki: And the forty listeners? How do you know it's forty? #42
Noemi (neutral): I look out at half past twelve and count the lit windows. It was forty-one, but that turned out to be a fridge. #43
There was one shelf that the foot had gone past. It held a row of green logbooks, and beside them was a nail with nothing on it. #44
Itsuki: Is there a wage? #45
Noemi (smile): Three lies a night. Made fresh, just for you, on top of what I tell the public. Payable at closedown. #46
@choice #47
* [0] "Could I have it in money?" #48
  Noemi (neutral): The station's budget is a jar. Last year we spent it on a lid. #49
  Itsuki: Lies, then. #50
  Noemi (neutral): They hold their value better. Ask the Board. #51
* [+5] "Make it four." #52
  Noemi (surprised): Four? I'm not a factory. #53
  Itsuki: There's eighty-eight stairs. And the wasps. #54
  Noemi (laugh): Three, and an exaggeration on public holidays. That's my last word, and I've a sick mother to support. #55
  Itsuki: Does that one count? #56
  Noemi (smile): That one's a sample. #57
* [-2] "I'd sooner have one thing that's true." #58
  Noemi (neutral): The boiling point of nitrogen is very low. #59
  Itsuki: I meant about you. #60
  Noemi (neutral): I know you did. You want the Almanac for that sort of thing. Down the hill, white coat, you can't miss her, she's at right angles. #61
@end
She held out a sleeve. I shook it. There was a hand in there somewhere, a long way back, keeping still. #62
Noemi (neutral): Sit there. Not there, that's the cormorant's. Wear these. When I point at you, look as though it's going well. #63
@sfx radio-tune
The clock's hands closed on twelve. The red light came on, and she sat up. #64
I hadn't seen her do it before. It turned out that she had been saving it all day. #65
Noemi (smile): This is Slack Water. It's midnight, the Ring is holding, and I can hear you eating that. #66
Noemi (neutral): We have a producer tonight. He came with the aubergine. If you notice any improvement, ring in and we'll have it seen to. #67
Noemi (neutral): First, the ferries. There's one at nine and one at two. They're clean, they're punctual, and they go all the way to somewhere else. #68
She looked at me throughout the ferries. #69
Noemi (neutral): Postcards. Bad Knee writes, "Is it me or is the moon closer?" It's you, Bad Knee. You've moved your bed. #70
Noemi (neutral): Widow of the Parish asks how to get a husband out of a cardigan. She means the smell. Don't, Widow. Get another cardigan. #71
It went on for an hour. I was meant to be watching the telephone, and I couldn't have told you afterwards what colour it was. #72
At one the red light went off, and she slid back down the two chairs until only her boots were left. #73
Noemi (neutral): Wages. One, I have a twin in the navy. Two, this tower was grown from a cutting. #74
Noemi (sad): Three, it's nice to have the company. #75
I wrote them down on the stairs. I started a new page for it, and after some thought I left the heading blank. #76

== swim-test
@date 3 July
@bg quay noon
@music spoon-thief
@ambience sea
The swimming test was twenty-five metres. I would like to dwell on the first four, which were among the best I've ever done. #77
@sfx splash
Daigo (surprised): And he's gone for the underwater route! It's bold! It's, no, I'm being told that's just where he is. #78
Mr Goto, the examiner, got me out with a boathook, through the waistband, at the second attempt. #79
@hide daigo
When I had finished giving the harbour back, I noticed a pair of rubber boots at the very edge of the steps. The lowest step. The water was over the ankles. #80
Noemi (surprised): I was passing. #81
Itsuki: It's ten in the morning. You don't have a ten in the morning. #82
Noemi (neutral): I got one in specially. Have you failed? He's failed, hasn't he, Mr Goto? Really thoroughly? #83
Examiner: Of course he's failed. Stand back. Head down, son. Right down. Cough it up, that's it. Who let him go in? Who let him? #84
Nobody liked to say that he had. He had hold of the back of my neck, and his hand was jumping. #524
Noemi (smile): Oh, what a shame. Oh, well. I'll help you pack. #85
She had a lifebelt over her shoulder, and seemed not to know. She wore it all the way up the high street. #86
@bg high-street sunset
@ambience cicadas
@music okinose-morning
She did help me pack. She rolled my socks, and sang. She gave me three addresses for cormorants inland, and told me twice never to come back. #87
Then she sat on the bag to shut it, and went on sitting there after it had shut. #525
Noemi (neutral): It's been a good run. Two nights. They'll always wonder what you would have done with a third. #526
Itsuki: I could write in. #527
Noemi (sad): I shouldn't. I'd only read it. #528
At five she walked me down to the Institute to see it made official. #529
The results were in a glass case by the door. MANABE, D., 25 metres, passed. #88
@near swim
AMAGAI, I., 40 metres, passed. #89
@music off
@show noemi surprised
Itsuki: That's past the buoy. That's most of the way to the ice house. #90
She read it with one finger on the glass. Then she looked behind the case, in case the real one had slipped down. #91
@farside swim sayo
  @bg chart-room day
  @show sayo neutral
  The chart room had a slatted blind, and Sayo had adjusted one slat. #92
  It had needed only a nought. She had practised on scrap paper, since Mr Goto left a small untidy gap at the top of his. #93
  She had expected the false figure to look different from the others. It sat in its column like any of them. That was what made her feel ill. #94
  She had tried for an hour to make it twenty-five. It could not be done without spoiling the four, and he had worked so hard for the four. #95
  Below her, Amagai was measuring the harbour with his hands. That was within expectations. #96
  Urabe was not. Urabe had come down the street almost skipping, and had now not moved for fifty seconds. #97
  @show sayo sad
  Sayo had costed this carefully. One examiner, embarrassed. One Director, thwarted. One diver, retained. There had been no line for Urabe. #98
  She took out the grey book and found a clean page. It was seven years since she had had occasion to write that name. #99
  Under Amount she put a question mark, the first in the volume. Then she closed the slat. #100
  @bg high-street sunset
@end
Itsuki: Somebody's made a mistake. #101
Noemi (neutral): No. No, that was me. I hexed the examiner. #102
@music slack-water
Itsuki: You hexed him. #103
Noemi (neutral): With a herring and some of his hair. It makes a man see things ten times the size. His wife asked for it originally, for the garden. #104
Itsuki: You rolled my socks. Why would you hex him so that I passed? #105
Noemi (sad): I had the herring the wrong way round. #106
Her finger was still on the glass. The tip had gone white. #107
@choice #108
* [+5] "It happens. They're confusing fish." #109
  Noemi (sad): They're the same at both ends, in a bad light. #110
  Itsuki: Anybody might have. #111
  Noemi (neutral): Thank you. I shan't practise again. I'm going to hand in my hat. #112
  She took the finger off the glass, and wiped the mark away with her cuff. #113
* [-2] "You didn't do this. You wanted me to fail." #114
  Noemi (smile): What a thing to say to a witch. #115
  Itsuki: You were singing. #116
  Noemi (neutral): It was a dirge. They're quicker here. You mustn't go about solving people in the street, Caller, it blocks the tram. #117
* [0] "I'd better go in and tell them it's wrong." #118
  I did go in. The woman at the desk said that results went to the Board at five, and could be appealed by the candidate in October. #119
  Noemi (neutral): Did you say you'd sunk? #120
  Itsuki: She said a lot of people feel that way after an exam. #121
* [+5 far swim lend] Leave a caramel on the case, for whoever it was. #122
  I had one in my pocket. I don't know why I thought that the person would be someone who needed it. I stood it on top of the frame. #123
  Itsuki: In case the herring had help. #124
  Noemi (surprised): You're leaving an offering. For a clerical error. #125
  Itsuki: It's a very neat nought. I think it cost somebody something. #126
  Noemi (smile): You don't want to know who? You're just going to feed it and walk away? #127
  She looked at me as though I had turned out to speak a little of her language. When we passed again at dusk, there was only the wrapper, folded in four. #128
@end
@sfx door
Hatori (angry): Forty metres. I was there. I had your ticket in my hand. #129
Itsuki: I'm as surprised as you are, sir. #130
Hatori (neutral): It has gone to the Board, and cannot be got back. Item. There will be a review of the towels. There can be no paired dives before Tuesday night. #131
Itsuki: What happens on Tuesday night? #132
Hatori (sad): The Board's deadline. There are only so many towels. #133
He and Noemi exchanged a look. They had both been pushing the same door, and neither could think who had been pulling. #134
@hide hatori
Noemi (neutral): Four days. That's eight ferries. #135
Itsuki: I'll have to unpack. #136
Noemi (neutral): Leave the socks. They're nicer like that anyway. #137

== the-polite-town
@date 4 July
@bg radio-booth moon
@music slack-water
@ambience hum
By Saturday I had found out what a producer does. He goes through the postbag and takes out the fish. #138
People paid for requests in kind. They signed with made-up names, on an island where everyone knew everyone's handwriting, and nobody ever let on. #139
Noemi (neutral): Three piles. Funny, sad, and drains. #140
Itsuki: This one's a sad one about a drain. #141
Noemi (smile): Top of the show. #142
Itsuki: And this one's typed. It's signed Decimal Point. #143
Noemi (surprised): Give it here. Don't bend it. Don't read it, I like to be ambushed. #144
She put that one under her thigh. Then she got out a school exercise book with a skull on the cover, drawn by someone who had never seen one. #145
Noemi (neutral): We need a new serial. We've just finished The Haunted Colander, and there's a feeling that it was thin. #146
@sfx radio-tune
@music the-quiet
Noemi (neutral): Twenty past twelve. Put the big light off, Okinose, it's time for the ghost story. This one's called The Polite Town. #147
Noemi (neutral): Once there was a town with lovely manners. And one day a ghost got off the boat. #148
Noemi (neutral): He didn't know. That's quite usual. He had a little bag, and he'd brought a jumper. #149
Noemi (neutral): Well, everyone could see straight away. You could read the timetable through him. But it's not the sort of thing you can say to a person. #150
Noemi (smile): So they said, "Good morning." And he said, "Good morning, can I buy a bun?" And the baker thought, oh no, it'll go right through him. #151
Noemi (neutral): But he gave him the bun. And when it fell on the floor, the baker said, "They all do that," and dropped one himself. #152
Noemi (neutral): By evening the whole town was dropping its buns. They walked into doors, so he wouldn't feel odd about the way he went through them. #153
Noemi (sad): And the ghost thought, what a strange, clumsy, friendly place. I think I'll stay. #154
Noemi (neutral): More on Tuesday, if we're spared. #155
@sfx telephone
The telephone hadn't rung once in three nights. I knocked it off the desk and answered it on the floor. #156
Itsuki: Slack Water, producer speaking. #157
Listener: Put her on. No, don't. Tell her that's sailing very close. She'll know. Tell her some of us have gone to a lot of trouble. #158
Itsuki: Who shall I say? #159
Listener: Nobody! A well-wisher! Are you eating? #160
Itsuki: Mrs Nagi? #161
Listener: NO. #162
It rang five more times. One was a man who only breathed, reproachfully. Noemi put on a long record and took her headphones off. #163
@music slack-water
Noemi (smile): Six. The Colander never got six. #164
Itsuki: They didn't seem to like it. #165
Noemi (neutral): They're a very literal audience. They worry about the waste of buns. Well? You're the producer. Produce a note. #166
@choice #167
* [-2] "It's about me, isn't it? What aren't they saying?" #168
  Noemi (neutral): Everyone thinks it's about them. A woman wrote in sure she was the colander. #169
  Itsuki: He's brought a jumper. #170
  Noemi (neutral): I'll make it a cardigan. #171
  She found the place in the exercise book and changed it, pressing hard, and didn't ask for any more notes. #172
* [0] "It's not very frightening." #173
  Noemi (neutral): No. It's the slow kind. You'll be doing up your shoe in about six weeks. #174
  Itsuki: Could there be a chain? #175
  Noemi (neutral): I'll see what's in the jar. #176
* [+5] "Who sweeps up the buns?" #177
  Noemi (surprised): What? #178
  Itsuki: Every night, after he's gone to bed. There must be somebody who goes round with a broom so it can all start again. #179
  She looked at the exercise book as if it had been talking to me behind her back. #180
  Noemi (sad): There's a girl who does it. She's not a main part. #181
  Itsuki: I'd like to hear more about her. #182
  Noemi (blush): You'll get what you're given. She has a squint. #183
@end
The record was about a man who loved a dredger. It had nine verses, and while it ran she did the log. #184
She took down the last of the green books, and wrote one line, in a stiff upright hand nothing like the one on my postcard. #185
I read it over her arm. "4 July. Wind SW 2. Ring holding. Nothing to report." #186
The line above said the same, with a different wind. So did the page before. #187
Itsuki: Is that your writing? #188
Noemi (neutral): It's the log's writing. It was like that when I got it. #189
Itsuki: Who had it before? #190
Noemi (neutral): My grandfather. He's popped out. #191
She blotted it, and put it back beside the nail. #192
Noemi (neutral): Now then. Six minutes of dredger left. Wet your lips. #193
Itsuki: Sorry? #194
Noemi (neutral): It's in your contract. All staff must be able to whistle the closedown, in case I'm taken ill. It's only eight bars. #195
@sfx whistle
It was the tune I'd heard the first night. Close to, it had a little hitch in the fifth bar, and she took great care over the hitch. #196
Noemi (neutral): Tongue behind the bottom teeth. Think of a small, cold coin. #197
@sfx whistle-fail
A postcard stirred on the wall. #198
Noemi (neutral): Smaller coin. #199
@sfx whistle-fail
Itsuki: I did tell you. I had a teacher who said it was the shape of my head. #200
Noemi (sad): There's nothing wrong with the shape of your head. #201
Noemi (neutral): We'll do five minutes a night. It's in there somewhere. It's probably just gone down the back. #202
My wages that night were that she had once been struck by lightning and enjoyed it, that eels can count, and that she wasn't in any hurry. #203

== the-round
@date 6 July
@bg high-street noon
@music okinose-morning
@ambience cicadas
On Monday the wreck in Mrs Oda's yard had turned into a bicycle. It had oil on it and air in it, and no bell. I made it Odd Thing thirty. #204
Noemi, told of this, said it was probably moulting season, and that the station now had a vehicle. #205
Noemi (neutral): Monday's the round. We collect from the ones who can't get to the postbox. Go gently, I'm asleep. #206
Itsuki: Do you need me for that? I could wait outside with the vehicle. #517
Noemi (neutral): You're to come in everywhere, and stand near the window, and turn round once. It's for the insurance. #518
She rode on the luggage rack, side-saddle, with her forehead against my spine. The raincoat filled with wind and took a third off our speed. #207
Noemi (neutral): Left at the smell. Stop at the green door. Don't accept a chair. #208
Mr Hirano was eighty-four, and was mending a net in a prefab with no view of the sea. He had his card ready in his hatband. #209
Hirano: Number sixty-one, twice, for a friend. And who's this, that I've never seen? #210
Itsuki: Itsuki Amagai. I'm the producer. #211
Hirano: Are you, now. Are you. And both legs the same length, and everything. #212
Itsuki: So far. #213
Hirano: Have a chair. #214
It was fifty minutes before we got away. He told me nothing whatever, at length, holding my wrist, with his thumb where the pulse is. #215
@sfx tram-bell
We did nine doors, and I turned round once at each. Noemi asked for the post, and then did something else, absent-mindedly, on the way out. #216
She turned a gas ring off. She read a woman the small print on her pills, in the voice of a racing tipster. #217
She changed a battery and blamed the old one on spies. #218
At the fifth door, an old woman who couldn't walk had had her bed moved into the hall. She looked at me until her eyes got tired. #519
Woman: Thank you, Noemi. That'll do me. #520
Noemi (neutral): He's only the producer, Mrs Kanda. #521
Woman: Yes, dear. He's a very nice one. #522
She hadn't got a card to send. I noticed that on the path. Four of them hadn't. #523
Itsuki: This isn't about postcards, is it? You're the district nurse. #219
Noemi (angry): Take that back. I'm in entertainment. #220
Itsuki: You knew that her tap was dripping before we went in. #221
Noemi (neutral): She's mentioned rain in three cards running. It hasn't rained. People never tell you the thing, Caller, they tell you what's next to it. #222
At the eighth door nobody came. A card slid out from underneath, by itself, and I could hear someone on the other side, breathing. #223
The front window had a pane missing, with a bit of cereal packet in its place. The packet had faded to blue. #224
Itsuki: That's him. The one who rang up on Saturday and didn't say anything. #225
Noemi (neutral): He's one of our most loyal contributors. #226
The card was blank on both sides. She read it through with attention, and nodded. #227
Itsuki: Somebody ought to fix that window for him. I could do it. I once did half a course in glazing. #228
Noemi (neutral): The Spanner's offered. She went round with the glass under her arm, and he chased her down the path with a rake. #229
The breathing had come closer. I had the feeling that there was an eye at the edge of the cereal packet, and that it was going over me from the feet up. #230
Itsuki: Good morning. #231
Something slid slowly down the inside of the door, and sat on the mat. #232
Noemi (smile): You've made a hit. He doesn't slide for everybody. #233
The last stop was the post office, where I had business of my own. I had finally finished my father's card, the one with the library on the front. #530
Postmistress: Two from Bad Knee, he's low. One from the Widow. There's a lovely Decimal Point, I had to sit down. #239
Itsuki: Do you read all of them? #240
Postmistress: It's called sorting. What's this one? "Came top in shelving." That's not our library, dear. #531
Itsuki: No, it's inland. It's where I am. I was wondering if the postmark has to say where it's from. #532
It said OKINOSE, in a ring, with a wave underneath. She had it in her hand. Noemi, who had been asleep against the parcel scales, woke up all over. #533
Noemi (surprised): He doesn't know you're here? What would he do? #534
Itsuki: Get off at the next port, and come and fetch me. #535
Noemi (smile): That pad looks dry to me. Have some of mine. #536
She had a bottle of ink in the coat. She poured until it stood in a dome. #537
Postmistress: It has to be legible. That's regulations. I've never had one queried in thirty-four years. #538
Itsuki: Please. It's the only thing I've ever done without asking him. #539
Postmistress: He ought to be told. I'd want to be, if it was my boy. #540
She inked it, and lined it up. But she had started reading the address again. #541
Postmistress: Care of the cable company. Is he keeping well, your father? I ask everybody. #542
Itsuki: I think so. He's gone grey. #543
Postmistress: Has he? Not all over? And who have you got at home, while he's away? #544
Itsuki: Nobody. It's all right. I do a big rice on Sundays, and it lasts until Thursday. #545
Postmistress: And what happens on Friday? #546
Itsuki: Crackers. #547
@sfx knock
The stamp came down. At the last moment she gave it a quarter turn, with her shoulder behind it. It could have been posted in a coal mine. #548
Postmistress: Too much ink. I'm surprised at you, Noemi. #549
Noemi (angry): You twisted. I saw you. You of all people, you know perfectly well he ought to— #550
Postmistress: Crackers, dear. I'll do the next one properly. Now, you'll want your strips for tomorrow. Pink, green, yellow or blue? #551
They were for the Star Festival: slips of paper with a loop of thread, to write a wish on and hang on the shrine's bamboo. #242
Noemi (neutral): Not for me. I had a wish once and it went septic. #243
Postmistress: You say that every year. #244
Noemi (neutral): I'll take some of that white, though. For labels. #245
Outside, Mr Tamura had seen us coming and was already turning the handle. #246
@if ice_lemon
  Tamura: Lemon, wasn't it? I've been practising thinking of you as lemon. #247
@elif ice_melon
  Tamura: Melon, up the one side. I've not had to think about it at all. From last week, I mean. #248
@elif ice_plain
  Tamura: Plain again? I can't answer for what's at the bottom. It's an old machine. #249
@else
  Tamura: I've done you a melon. It slipped. #250
@end
Itsuki: I'm paying for this one. It's Monday. #251
Tamura: It's Wednesday somewhere. #252
We ate on the tram stop bench. Noemi had hers with no syrup and a pinch of salt, and said that it was how the cormorants did it. #253
Across the road, Koharu Isobe came out of the ironmonger's just as Sayo Tokiwa was going in. There was a brief, correct dance. #254
Koharu (neutral): Tokiwa. #255
Sayo (neutral): Isobe. #256
@hide koharu
@hide sayo
Noemi had stopped with the spoon in her mouth. She watched one of them up the street and then the other down it. #257
Itsuki: Were you at school together? #258
Noemi (neutral): Same bench, six years. I'm told we were inseparable. #259
Itsuki: You're told? #260
Noemi (neutral): Well, it turned out we weren't. You know those long tables, at weddings? You take the cloth off, and it's three small tables. #261
Itsuki: What was the cloth? #262
@sfx spoon
@show pinch smile
A claw came up between the slats of the bench, and her spoon left her mouth with a pop. #263
Noemi (surprised): I was using that to not answer with. #264
Pinch (smile): Click. #265
@hide pinch
I got out my strip of paper and a pen, and tried it on my knee. It's hard to want something in a space four centimetres wide. #266
@choice #267
* [set c1_wish_whistle] Wish to be able to whistle. #268
  It seemed to matter to the management. I wrote it small, and she read it anyway, upside down. #269
  Noemi (sad): You don't want to waste it on that. #270
  Itsuki: It's in my contract. #271
  Noemi (neutral): The stars don't do mouths. It's mostly exams and fishing. #272
* [set c1_wish_listener] Wish for a forty-first listener. #273
  I put, in brackets, NOT A FRIDGE. #274
  Noemi (smile): Ambition. I knew it'd be like this. Next you'll want us to be audible in the rain. #275
  Itsuki: One more window. It isn't much. #276
  Noemi (neutral): I wouldn't know what to say to them. I've only just got used to the forty. #277
@end
She rode home facing backwards, so as to see where we'd been. At the foot of the hill she said something into the wind. #278
Itsuki: What? #279
Noemi (neutral): I said there's a two o'clock tomorrow. You'd be on the mainland by six. You'd miss the festival, but it's going to drizzle. #280
Itsuki: And I'd miss the dive. #281
Noemi (neutral): Oh, is that tomorrow? #282

== the-wish
@date 7 July
@bg shrine-hill festival
@weather drizzle
@music off
@ambience rain
She was right about the drizzle. It was the kind that doesn't fall so much as loiter. #283
Slack Water was recording the festival, and I'd been told to bring the cable at half past six. #284
I have a horror of being late with cable. I came at twenty-five past five. #285
The lanterns were lit already, against the gloom. The stalls were under tarpaulins. A dozen tall bamboos had been lashed along the path, still nearly bare. #286
I went round behind the water basin to look for a socket, and was on my knees there when I heard boots on the steps. #287
I'd have called out. But they were hurrying, and I had never known them to hurry, so I thought it must be someone else. #288
@music low-quarter
@cg wish #289
She picked the last bamboo, the one furthest from the lanterns. She looked left and right. She pushed her sleeves right back, which I had never seen her do. #290
Her hands were small, with bitten nails, and they were holding a strip of white paper. #291
It's a simple knot. Children do it. She had three tries. #292
I thought that it was the rain on her face, and then I remembered what kind of rain it was. #293
She cried without any noise at all. Her mouth was a little open, and she breathed carefully round it, well back, as you would near a live microphone. #294
There was nobody to tell about it. No listeners. It was the only time I had seen her do something without a commentary. #295
When the knot held, she flattened the paper between her palms and kept it there, and bent her head until it touched her thumbs. #296
Then she wiped her nose on seven years of oilskin, put her hood up, and went down the back way. #297
@cg off
I stayed where I was until my knees had soaked through. I'd like to say that I considered not reading it. #298
@sfx paper
It was in square capitals, ruled, like no one's writing on earth. #299
LET HIM GO HOME BEFORE THE TIDE. #300
@reveal wish
There was no name on it. There didn't need to be. Noemi had written it, and it had made her cry so hard that she couldn't tie a bow. #301
I've been not wanted before. I've been picked last for things, and once not picked, when the numbers were odd. I know what it looks like. #302
It doesn't look like that. People who don't want you can generally manage it dry-eyed. #303
She was afraid for me. She had known me for six days, and something was going to happen to me here, and she couldn't say what. #510
A sensible person would have gone and looked up the ferries. All I could think was that I wanted to see those hands do something easier. #511
I got out the notebook, and turned to Odd Things, and held the pen over it while the page went soft. #304
Then I put it away again, and went and found the socket. #305

== the-festival
@bg shrine-hill festival
@weather drizzle
@music okinose-morning
@ambience crowd
By seven the whole town had come up the hill under umbrellas, and the bamboos were bent double with what it wanted. #306
Noemi arrived at ten past, yawning, with a pillow crease on her cheek. I think she had made it with a ruler. #307
Noemi (neutral): I've just this minute woken up. Have I missed anything? Have you been here long? #308
Itsuki: I've been doing the cable. #309
Noemi (smile): It's beautiful, Caller. It goes all the way along. #310
I carried the recorder, on a strap. She went in front with the microphone, in a sock. #311
@sfx tape-click
Noemi (smile): Good evening from the Star Festival, where once a year two lovers cross the Milky Way to meet, weather permitting. It doesn't. #312
Noemi (neutral): That's nine years running. I think by now it's an arrangement. Here's a member of the public. What have you wished for, member? #313
Daigo (laugh): Well, Noemi, it's been a big week for the lad, he's got two dives tonight back to back, and he's simply asked to be spared. #314
Noemi (neutral): Any word on the keels? #315
Daigo (sad): One's given me a list of things not to touch. The other's given me a reading list. #316
@hide daigo
Noemi (neutral): Let's see what the town's after. "A bigger boat." "A smaller boat." Those two should meet. #317
Noemi (neutral): "To pass maths." "For Kenta to notice me." "For Yui to stop staring at me, Kenta." #318
Noemi (smile): "That the Board be visited with understanding." No name, but it's got a reference number. #319
Hatori (neutral): No comment. #320
@hide hatori
Oda (angry): Is that thing on? He's out in the wet with no hat. Put that on your wireless. #321
Noemi (neutral): What's your wish, Mrs Oda? #322
Oda (sad): I had it last Wednesday. I've come to ask for it to be taken back. #323
Oda (angry): It was about the boiler. #324
@hide oda
We worked our way along. I had been hoping the tape would run out before the last bamboo, and I'd been walking slower to help it. #325
But there was a knot of people there already, not talking. They opened up when they saw me, and then tried to close again. #326
@music the-quiet
Koharu (angry): Who puts a thing like that on a tree? If you've got a problem with someone you tell them. You throw something. #327
Sayo (neutral): Every stroke has been ruled. It must have taken a quarter of an hour. One does not generally go to such lengths out of dislike. #328
Koharu (neutral): It's you, Mainland, in case you're wondering. Say the word and I'll have the whole bamboo down. #329
@hide koharu
@hide sayo
Noemi leaned in and read it with her eyebrows up, moving her lips. It was a wonderful performance. She even got a word wrong and went back. #330
Noemi (surprised): Well! A poison pen, listeners. At our little festival. #331
Noemi (neutral): Square capitals. White paper. I'd say a tall man, with a limp, recently returned from the tropics. Let's get a reaction from the victim. #332
The sock came round and stopped under my chin. It was trembling very slightly, and the needle on the recorder was picking it up. #333
Noemi (neutral): Caller. Have you any message for whoever wrote this? #334
@choice #335
* [0] "No comment at this time." #336
  Noemi (neutral): He's been spending too long with the Director. #337
  Itsuki: There are no further items. #338
  Noemi (neutral): A dignified response. We'll put some sobbing on it afterwards. #339
* [+5] "It says 'home'. That was nicely put." #340
  Noemi (surprised): Nicely put? #341
  Itsuki: They could have said "away". It's shorter, when you're ruling every letter. I think the tall man's worried about me. #342
  Itsuki: So I'd like to tell him I'm sorry, I'm staying, and I hope his leg gets better. #343
  The needle lay down flat. It stayed there for four or five seconds. #344
  Noemi (sad): I'm sure he'll be very annoyed to hear that. #345
* [-2] "I think they should say it to my face." #346
  I looked straight at her while I said it. I'm not proud of that. #347
  Noemi (smile): Fighting talk! Come forward, tall man. Come and be looked at like that. #348
  Noemi (neutral): No? No. I don't suppose he would. #349
  She took the microphone back and held it in both sleeves. #350
@end
Priest: I can take it down, if it's giving offence. We do get the odd one. Last year somebody cursed a dentist. #351
Itsuki: What happens to them if they stay up? #352
Priest: They hang there until the ink runs. Then they've gone to heaven, and are dealt with in rotation. #353
Itsuki: Leave it. Somebody went to a lot of trouble over the knot. #354
I hadn't meant to say that. But she had turned away to record some rain, and I thought I'd got away with it. #355
@if c1_wish_whistle
  I hung mine on the same branch. If heaven could only manage one of them, I thought it might go for the whistling, as the smaller job. #356
@elif c1_wish_listener
  I hung mine on the same branch: one more listener, one less producer. Heaven could work out the staffing. #357
@end
@music slack-water
Afterwards we sat under the eaves of the shrine office and shared a grilled squid that had been forced on me. #358
Noemi (neutral): Do you know why it's called slack water? #359
Itsuki: Because of the presenter? #360
Noemi (smile): It's the bit between tides. It's finished coming in and it hasn't started going out. About twenty minutes. Nothing's being taken anywhere. #361
Noemi (neutral): Grandpa used to take his boots off for it. He said it was the only time the sea wasn't up to something. #362
Itsuki: What did he do, with his boots off? #512
Noemi (neutral): Nothing. I did it with him. We got very good. #513
Itsuki: Is it now? #514
Noemi (smile): Not for hours. But I don't suppose anyone's checking. #515
So we did nothing. The eaves dripped. Her eyelids were still a little pink, and I looked at the squid so that she could have them in private. #516
Itsuki: And after the twenty minutes, it turns. #363
Noemi (neutral): Well, yes, if you're going to read to the end of things. #364
Down in the town the Institute had all its lights on. At half past nine we saw a small orange figure march in at the door, and a tall one trail after it. #365
Noemi (sad): Caller, what's your best memory? From being little. Quick, don't choose. #366
Itsuki: There's one where I've got my head stuck in some railings. #367
Noemi (surprised): That's the best? #368
Itsuki: I look so interested. And there's one with a kite, and one where I'm asleep in a wheelbarrow. I've got fifty-seven. I go through them at night. #369
Noemi (neutral): Have you ever written them down? #370
Itsuki: I numbered them once. I never look at it. They're not going anywhere. #371
She gave me the rest of the squid. #372

== first-dive
@bg sounder-hall lit
@music the-quiet
@ambience hum
By eleven the floor of the hall was covered in wet footprints, and Daigo was lying on a bench with a biscuit on his chest, too tired to lift it. #373
Hatori (neutral): Third pair. The reading required is tomorrow's high water. You will take it and get off at once. #374
Hatori (neutral): Miss Urabe, the coat. #375
Noemi (neutral): It's waterproof. #376
Hatori (sad): So you have always said. #377
@hide hatori
She lay down in the next cradle, boots and all. The raincoat spread out round her on the water, with her face for the yolk. #378
The technician did my clip. The rings began to turn. Forty centimetres crept into my ears, and my heart started trying the doors. #379
Noemi (neutral): Caller. House rules. Stay in your seat. Don't talk to the driver. #380
Noemi (sad): And if you see anybody waiting at a stop, don't ring the bell. Whatever they look like. However wet they are. #381
Her voice was as sleepy as ever. But the water between the cradles was covered in tiny rings, and they were coming from her side. #382
@choice #383
* [-2] "There's nothing to be scared of. I'll be careful." #384
  Noemi (neutral): That's what it'll say on the bench they put up to you. #385
  Itsuki: I'm a very careful person. I've got a list. #386
  Noemi (sad): You don't know what to be careful of. It's like being reassured by an egg. #387
* [+5] "Could I have an advance on my wages?" #388
  Noemi (surprised): Now? #389
  Itsuki: I'm at about an eight. I could use something to think about. #390
  Noemi (neutral): The sea's only ankle deep. It's all done with perspective. Whales are the size of a loaf. #391
  Itsuki: Go on. #392
  Noemi (smile): Sailors know, but they like the sympathy. #393
  By the time she had got to how submarines were faked, the water had gone smooth on both sides. #394
* [0] "What if I need the toilet?" #395
  Noemi (neutral): You should have gone before you were a mind. #396
  Technician: Everyone asks. It's never come up. #397
  It didn't help either of us, but it passed four seconds. #398
@end
@hide all
@sfx dive
@bg black
@ambience underwater
@synchro
  I went down through the warm dark with my eyes shut, until something hard and slatted came up and met the backs of my legs. #399
  @sfx tram-bell
  It was a seat. Somebody rang a bell twice, and we moved off. #400
@depth 1
  @bg sea-tram shallows
  @music shallows
  It was the Okinose tram, with its lamps lit, running across the open sea at night. The rails lay just under the surface and threw up a neat wave on each side. #401
  Noemi (smile): Fares, please. Any more fares. Hello, you're new, have you come far? #402
  She had a conductor's cap on over the hood, and a ticket machine on a strap. #403
  Itsuki: I was told you were mostly corridors. #404
  Noemi (neutral): It's a corridor with wheels on. Single or single? #405
  Every seat was taken. There was a cormorant in a shawl. There was a girl in naval uniform with Noemi's face, and a man from Lisbon. #406
  Itsuki: These are your lies. #407
  Noemi (smile): They've got season tickets. Budge up, eels. #408
  The eels budged up, counting under their breath. #409
  It was warm, and it smelled of wet wool, and everybody was talking at once. I'd been underwater for two minutes and I was having a nice time. #410
  The advertisements over the windows were all for ferries. #411
  Itsuki: Where does it go? #412
  Noemi (neutral): Round. It's a very popular route. #413
  I noticed that the blinds were down on the left-hand side. Every so often the tram would begin to slow, by itself, as trams do. #414
  Then she'd reach up without looking and give the cord two tugs, and all the lies would burst out singing, and we would pick up speed again. #415
  Itsuki: Was that a stop? #416
  Noemi (smile): That was a buoy. #417
  Itsuki: It had a bench. #418
  Noemi (neutral): They get tired. #419
  The fourth time, she was a bit late with the cord. The doors sighed open a hand's width and shut again. Something small blew in, and stuck to her coat. #420
  She put her palm over it. All the passengers looked tactfully at their feet, or what they had. #421
  Noemi (sad): This is you, Caller. Mind the ocean. #422
  She wound the handle of the machine and tore me off a ticket. It was warm, and had tomorrow's tide on it. #423
@depth 2
  @bg sea-tram shelf
  @music shelf
  It was the Okinose tram, running over open sea, and the sea had got in. Green water slid up and down the aisle at the height of my shins. #424
  It was the last run of the night. There were sweet papers on the seats, and a cormorant's shawl, but everyone had gone home. #425
  Noemi was at the far end with her cap off and her boots up, counting the takings. They were all postcards. #426
  Noemi (surprised): You're not meant to be on this one. This is the one that goes back to the depot. #427
  Itsuki: I just sat down. #428
  Noemi (neutral): There was a lovely one in front, with singing. I'd laid on eels. #429
  She said it without any tune in it. I realised that this must be her voice, and that the other was something she put on to go out. #430
  Itsuki: Shall I get off? #431
  Noemi (sad): It's the middle of the sea. Stay there. Don't look left. #432
  I looked left. I think anyone would have. #433
  There was a tram stop standing in the water, with a lamp and a bench. A child was waiting at it, with his back to the rails. #434
  We went by without slowing. A minute later there was another stop, and another child. This one had a kite. #435
  Itsuki: Why do they face the wrong way? #436
  Noemi (neutral): It's just how they were taken. #437
  Itsuki: How many are there? #438
  Noemi (sad): They weren't there at all until you got in. It's been a lovely clear line for years. #439
  She had the bell cord wound twice round her fist. At each lamp the tram leaned toward the stop, and she hauled it on. #440
  The cord had cut a red line across her knuckles, and we had been going for three minutes. #441
  Itsuki: I could take a turn at that. #442
  Noemi (surprised): You? You're the last person. #443
  She'd looked round to say it. The brakes sighed, the doors opened a crack, and something small came in out of the night and went into her pocket. #444
  Noemi (tearful): Oh, you stupid, stupid tram. #445
  She tore off a ticket and held it out behind her, with her face to the glass. It had tomorrow's tide on it. #446
@depth 3
  @bg sea-tram trench
  @music trench
  The tram had no lights. It stood on the open sea with its pole off the wire, and the stars went down on every side, as far below as above. #447
  I had never heard such quiet. It took me a moment to work out what was missing from it. #448
  She was sitting on the floor between the seats. The raincoat came down past her feet. It was the same size as ever, so she must have been smaller. #449
  Itsuki: Noemi? #450
  @show noemi sad
  She shook her head, and pointed at her throat, and then all round, at the dark. There was nobody to say it to. Down here she didn't have any listeners. #451
  I sat on the floor across from her. The tram rocked a little. #452
  On the window above her someone had been writing with a finger, in square capitals, over and over. LET HIM GO HOME. LET HIM GO HOME. #453
  It was on every pane. She had been practising. #454
  But glass keeps what was there before. When I breathed out, the mist spread up the nearest window, and an older line came through underneath. #455
  It was in round, sloping, ordinary writing. It said, LET HIM COME BACK, WHOEVER HE IS. #456
  I breathed on the next one. It was there too, lower down. On the next it was lower still, at the height of a child of eleven. #457
  @show noemi surprised
  She was staring at it. I don't believe that she had known. #458
  Noemi (tearful): I didn't think they read them. #459
  It was barely a voice at all. #460
  Noemi (tearful): I only put it the once. It was years ago. They're supposed to be dealt with in rotation. #461
  Itsuki: I came because of a letter. It wasn't you. #462
  Noemi (sad): You won't keep this, will you? It's too far down. It'll go like a dream. #463
  Itsuki: I expect so. #464
  Noemi (sad): Then I'm glad. That's all. I dropped the cup because I was glad, and it's the worst thing I could possibly be. #465
  At the front, the door of the driver's cab was shut, with a line of yellow light beneath it. She saw me notice, and moved her foot a little, to be in the way. #466
  I stayed where I was. After a time a ticket came sliding down the aisle, with tomorrow's tide on it, and something small blew in behind it and hid in her coat. #467
@end
@sfx splash
@bg sounder-hall lit
@music off
@ambience hum
Itsuki: One point seven two metres at nine minutes past ten. #468
Technician: To the centimetre? Manabe gave us "quite high". #469
Somebody handed me a biscuit at last. Hatori shone a torch in both my eyes and asked me my father's name, and seemed hardly able to bear it when I knew. #470
Noemi was sitting up in her cradle, with water pouring out of her pockets. Keels wake up blank and hungry, I'd been told. The sea goes straight out of them. #471
She didn't look blank. She had one hand pressed flat to her chest, and she was trying with her whole face not to laugh. #472
Noemi (laugh): Butter. They had to use butter. #473
Itsuki: Who did? #474
@show noemi surprised
Then it went out of her, all at once, and I have never seen anybody look so frightened of having been happy. #475
Noemi (neutral): Nobody. It's a sea thing. Come on, we're on in half an hour. #476

== closedown
@bg radio-booth night
@music slack-water
@ambience rain
She did the show with her hair dripping on the faders. It was a good one. She played the festival tape, and left my bit in. #477
Noemi (neutral): And so to The Polite Town, where the ghost has taken a room. #478
Noemi (neutral): His landlady's gone round and turned all the mirrors to the wall. She's told him it's the fashion. #479
Noemi (neutral): And every night a girl goes round with a broom and sweeps up the buns, so that they can all start fresh. Take no notice of her. #509
Noemi (neutral): He's got a little job, too. He's very good at it. It's going through things. #480
Noemi (sad): Only, each time he goes through, a bit of him stays on the other side. Just a thread. Like a jumper on a fence. #481
Noemi (neutral): He doesn't feel it. And everybody thinks, somebody really ought to mention that. And they all look at each other, and say what a mild night it is. #482
Noemi (smile): Sleep well! Here's the shipping forecast. After that it's Really Though, our serious discussion programme. #483
She read the forecast so slowly that it ended on the stroke of one. #484
Noemi (neutral): And we're out of time. Apologies to Really Though. The Ring is holding. Good night. #485
The red light died. She did the log. We had our five minutes of small cold coins, and I blew a moth off the desk. #486
She had a stack of blank postcards by her elbow, and while I coiled the cable she wrote on one, for a good while, with her arm curled round it. #487
It went into a shoebox under the hammock. It made the sound of a thing landing in an empty box. #488
Itsuki: Who's that to? #489
Noemi (neutral): The gas board. Do you want paying or not? #490
I got out the notebook. #491
Noemi (neutral): One. I can hold my breath for a fortnight. #492
Noemi (neutral): Two. I've no idea who wrote that wish, but he sounds like a pig. #493
Itsuki: Two. #494
@music nineteen-minutes
Noemi (sad): Three. When you were seven you put your head through the railings outside a school, to see if it was the same on the other side. #495
Noemi (sad): You were there for two hours. You weren't upset. You asked people to bring you things to look at. #496
Noemi (smile): In the end the dinner lady did your ears with butter, and you came out like a cork, and a cat followed you about for the rest of the day. #497
Itsuki: That's much better than your usual ones. #498
Noemi (neutral): Do you like it? #499
Itsuki: It's got a cat. It's not very like me, though. I've never had my head stuck in anything. #500
She shut her eyes. #501
Noemi (sad): No. Well. It's a lie. #502
Noemi (neutral): Write it down properly, will you? Put in the butter. I'd like you to have it. #503
I put in the butter. #504
@hide noemi
@bg itsuki-room night
@ambience crickets
It had cleared by the time I got home. Somewhere over the boiler flue the two lovers were presumably looking at their watches. #505
I lay down, and went to pick a memory to fall asleep to. I had the kite, and the wheelbarrow. #506
I had a feeling that there'd been a third, the best of them. I had told it to someone only that evening, over a squid. #507
@music off
It would come to me. #508
