@ids 526
@title The Third Signal #1
@recap Sayo's mother is awake inside the Sounder, and spent a year of her strength to stop Gate Nine. She has about thirty days left, and the only record of how she went down is behind a steel door. #2

== questionnaire
@date 27 July
@bg chart-room day
@music significant-figures
@ambience cicadas
From the twenty-fifth the thermometer outside the chart room went up by a degree a day, like something being auctioned. #3
The Ring kept off every breath of wind. The ink dried on the way to the paper, and the charts rolled themselves up and had to be sat on. #4
Daigo had taken to lying in the corridor, where there was lino. The Director had undone a cuff. Sayo was still in the white coat, buttoned to the neck. #5
Itsuki: Aren't you boiling? #6
Sayo (neutral): Boiling is a hundred. Please do not lean on the tin, the pins have become one pin. #7
@sfx paper
She dropped something on the desk that made the pencils jump. It had a treasury tag through the corner. #8
Sayo (neutral): These are the questions. There are a hundred and forty. You will lower your head into the hole and read them out. #9
Itsuki: I've only got nine minutes. #10
Sayo (neutral): They are in order of importance. Section A establishes whether she is a person. #11
Itsuki: She told me to use iodine. #12
Sayo (neutral): So would a first-aid manual. A mind that has been in the Sounder leaves a dent, like a head in a pillow. The dent can keep a turn of phrase. #13
Sayo (sad): It is called an echo. That is what the professors said that it would be, if I ever heard anything. They said it in advance, to save a second visit. #14
Sayo (neutral): An echo does only what the person used to do. I need her to do something that she has never done. #15
I turned the pages. "A4. What is the square root of 1,369?" "B12. Are you in any discomfort, and if so, where would it be if you had a where?" #16
Section F was about the boiler at home, and where the stopcock was. Section H was all corrections that she'd made since, submitted for approval. #17
The very last one, a hundred and forty, was by itself on the back. It had been typed, and gone over with X's, and typed again underneath. #18
"Are you cross?" #19
Itsuki: This is in order of importance? #20
Sayo (neutral): Yes. #21
Itsuki: Which end do I start? #22
Sayo (angry): The front, Amagai. It is not a trick. #23
@sfx dive
@bg sea-library shallows
@hide all
@music shallows
@ambience underwater
At least it was cool. I'd begun to look forward to her mind from about Saturday. #24
I lay on my stomach by the hole, with the cone for company, and put my head in. #25
Voice: One point one metres, falling. #26
Itsuki: Good morning. It's me, the shoulders. I've got some questions from your, from Miss Tokiwa. There's no pass mark. #27
Itsuki: A1. Please state your name. #28
Voice: One point nought metres, falling. #29
I tried A2 and A3. I got nought point nine. #30
Itsuki: A4. What's the square root of one thousand, three hundred and ninety-six? #31
There was a long pause, with a grinding feeling in it, like someone pushing a wardrobe across a room on the floor below. #32
Voice: ...Sixty-nine. #33
I checked the sheet. I had got the last two digits the wrong way round. She wasn't answering the question, she was correcting it, and she couldn't even see it. #34
Itsuki: Sorry. Sixty-nine. How did you know that's what it said? #35
Voice: ...Hers. ...Come out. ...Whole. #36
After that there was nothing at all, not even tides, for most of a minute. When they started again they were very faint. #37
I looked at the back page. I had three minutes left, and it was the shortest question of the lot. #38
But I'd heard the wardrobe. I took my head out. #39
@sfx splash
@bg chart-room day
@music significant-figures
@ambience cicadas
Sayo (surprised): "Hers come out whole." #40
Itsuki: She meant you'd never set one with a remainder. #41
Sayo (tearful): I would not. It is bad manners. #42
Sayo (neutral): But it is a correction. She always did those. The professors would say that it was a very deep dent. #43
Sayo (angry): And you have done four. You had nine minutes. What became of the other hundred and thirty-six? #44
@choice #45
* [-2] "I ran out of time. I'm a slow reader, upside down." #46
  Sayo (neutral): You read a hundred and ninety words a minute in any position. I have tested you. #47
  Itsuki: It was dark. #48
  Sayo (angry): You stopped for a reason, and you have decided that I would not like it. I shall now have to find it out by myself, and dislike it later. #49
* [0] "I thought I'd save some for Thursday." #50
  Sayo (neutral): They are not biscuits. #51
  Itsuki: She went a bit quiet, that's all. #52
  Sayo (surprised): Quiet in what sense? You might have led with that. #53
* [+5] "It hurts her. I stopped." #54
  She had her mouth open for the next complaint. She shut it. #55
  Sayo (sad): How do you know? #56
  Itsuki: The tides went out for fifty seconds. By my minute, so call it fifty-eight. #57
  Sayo (sad): You applied your own correction. #58
  Sayo (neutral): I would have gone on to the end of Section C. I am glad that it was your head. #59
@end
She pulled the morning's trace out of the machine and ran it through her fingers to the place. Five spikes, close together, standing up out of the third line. #60
She looked at the fuzz before them, and the fuzz after. She got out a magnifying glass and a steel rule. #61
Sayo (surprised): It is thinner afterwards. It has not gone back. #62
Sayo (neutral): Amagai, where is the longest straight place on the island? #63

== seven-years-of-paper
@date 28 July
@bg wall-walk noon
@music ferry-weather
@ambience sea
There isn't a straight place on the island, but the top of the Ring between Gates Eight and Nine will do if you don't look up. #64
We took one trace from every month since the restart, eighty-three of them, and laid them end to end along the path with a pebble on each corner. #65
Daigo (sad): Thirty-five degrees, and Manabe's on pebbles. He doesn't know what it's for. He's stopped asking, it's been very freeing. #66
Sayo (neutral): That is a March, Manabe. You have put it among the Augusts. #67
Daigo (neutral): He's had a week of it. Isobe's got him carrying pipes about in the dark. Urabe had him pedalling. He came here to dive, you know. #68
Daigo (laugh): Still, it's lovely to be wanted! He's going to go and lie under that bench. #69
@hide daigo
Close to, each sheet looked just like the next. She made me walk back to the foot of Gate Eight and crouch down with my cheek on the stone. #70
From there, the fuzz along the bottom of eighty-three sheets joined up into one grey stripe. It was as wide as my hand at the near end. #71
It went away along the wall, perfectly straight, getting narrower. #72
Itsuki: That's just perspective. #73
Sayo (neutral): Go and look from the other end. #74
From the other end it looked the same width all the way. So it really did get thinner: every month there was a little less of her. #75
@music low-quarter
Itsuki: She's wearing out. #76
Sayo (neutral): At a constant rate. It is a beautiful line. I have never had a better fit. #77
Sayo (neutral): The tides cost her nothing, she is only saying what she is. But each plain word takes about a day off the far end. I have had five days' worth this week. #78
Sayo (sad): I was going to ask her about the stopcock. #79
She had a ball of string. She pinned one end to the top edge of the stripe, seven years ago, and walked it along, and I did the same with the bottom edge. #80
We went past last month. We went off the end of the paper and on along the bare stone, stooping, with the two strings getting closer together. #81
Our knuckles met about four metres on. She chalked a cross there, and measured back, twice. #82
Sayo (neutral): The thirty-first of August, next year. Give or take a week. #83
I didn't know what to do with my face. I was getting it ready for the worst thing I'd ever had to be present at. #84
Sayo (smile): Thirteen months! #85
Itsuki: You're pleased? #86
@music significant-figures
Sayo (smile): I thought that it might be thirteen days. I have always thought that it might be tonight. Why do you suppose I blew up the town? #87
Sayo (smile): An application to unseal the deep tether takes ten months. With evidence, nine. It can be done properly, Amagai. There can be a committee. #88
Sayo (laugh): There can be a second tether built! There can be a rehearsal! Nobody need be at the bottom of anything! #89
I had never seen anyone made so happy by the prospect of a committee. She walked round the chalk cross with her hands clasped, admiring it from all sides. #90
Then she unbuttoned her coat, took it off, and hung it on the parapet. #91
Sayo (surprised): It is extremely hot. Has it been like this for long? #92
Itsuki: Since Saturday. #93
Sayo (neutral): You would have to come back next summer. I could not do it with the bee man. #94
She said it to the string, which she was winding up. #95
Sayo (blush): It would be the same terms. I realise that you may have plans. People of your age often go to a university. #96
Next summer. At two or three a week, I'd have lost all fifty-seven memories by New Year. I hadn't done that sum before. It did itself. #97
@choice #98
* [0] "I'll have to see how the pottery's going." #99
  Sayo (neutral): Naturally. I should not like to come between you and a jug. #100
  Itsuki: That was a joke. #101
  Sayo (neutral): I know. I have put it down as "undecided", which is what they generally mean. #102
* [+5] "I'd like to. I can't swear to it." #103
  Sayo (neutral): How much would you like to? #104
  Itsuki: Enough that I've already thought where I'd keep the bicycle. #105
  Sayo (smile): There is a dry corner behind the map chests. I happen to have measured it. #106
  Sayo (neutral): I am glad that you did not swear. People who swear have not thought about it. #107
* [-2] "Of course. I'll always be here, whatever happens." #108
  Sayo (neutral): You will not. You will be at the dentist, and so on. #109
  Itsuki: I mean that you can count on me. #110
  Sayo (sad): I was asking about one July. You have given me all of time, and I cannot tell if July is in it. #111
  She wound up the rest of the string very tight. #484
@end
She got out next year's diary, which she already had, and wrote my name across July. #485
Sayo (neutral): It is only pencil. #486
Itsuki: What grade? #487
Sayo (blush): 4H. It is very faint, but it dents the next three pages. #488
@sfx clank
We were picking up the pebbles when Koharu came out of the door of Gate Nine, walked across two years of paper without seeing it, and stopped. #112
Koharu (neutral): Drill's Saturday, two o'clock. You in the tank for it, Tokiwa? #113
Sayo (neutral): I am. Isobe, you have your goggles on upside down. #114
Koharu (neutral): They work both ways. #115
Her eyes were red right round. She'd been doing ceilings at five every morning, and whatever she did at night, she hadn't stopped that either. #116
Sayo (sad): When did you last sleep for four hours together? #117
Koharu (angry): When did you last mind your own business? I'm fine. I've only got the brake left to check, and I could do that in my sleep. #118
@hide koharu
She went off along the wall with a sheet from the third winter stuck to her boot. #119
Sayo (sad): As soon as the application is in, I shall tell her about the blackout. They cannot dismiss me once I am an agenda item. #120
Sayo (neutral): Monday. I shall tell her on Monday. It is only six more ceilings. #121

== the-application
@date 29 July
@bg sounder-hall lit
@music the-quiet
@ambience hum
The application ran to ninety pages. She had written it in one night, or else she had been writing it for seven years and had only just typed it. #122
It needed the Director's signature. I came along as Exhibit C. #123
He read it standing by the glass case, every page, licking his finger. It took an hour and ten minutes. At the five spikes he took off his glasses. #124
Hatori (neutral): It is an echo. #125
Sayo (neutral): That is dealt with in Section Four. #126
Hatori (neutral): It corrects arithmetic and recommends iodine. I worked beside Dr Tokiwa for sixteen years, and I could have built you that out of a doorbell. #127
Sayo (angry): She said that he was taller. #128
Hatori (sad): Than what, Miss Tokiwa? #129
Neither of them looked at me, so hard that I felt it on both sides. #130
Sayo (neutral): That has not been determined. #131
Hatori (neutral): No. Item one. The deep tether has been used on two occasions. It brought up one person each time, and on the second occasion two had gone down. #132
Hatori (neutral): Item two. It would need a diver of an unheard-of rate, for an hour or more, at a depth where I cannot tell you what would be left of him. #133
Itsuki: I don't mind. #134
Hatori (angry): You are an exhibit. Item three. #135
He didn't seem to have item three ready. He squared the ninety pages against the glass. #136
Hatori (sad): If it is an echo, then she went out like a lamp, at ten past twelve, and knew nothing about it. #137
Hatori (sad): If you are right, she has been awake in there for two thousand, five hundred nights. By herself. While I went home and had my supper. #138
Hatori (sad): You will understand that I require a high standard of proof. #139
I'd taken him for a man who didn't believe it. It had never struck me that you could need something not to be true as badly as she needed it to be. #140
Sayo (sad): What would you accept? #141
Hatori (neutral): Something that Reiko Tokiwa never did in her life. #142
Sayo (neutral): Such as? #143
Hatori (sad): Something on impulse. Something wasteful. She once let a pan of milk boil over because she had not finished timing it. #144
Sayo (neutral): That is not a fair test. You are asking her to prove that she is herself by being somebody else. #145
Hatori (neutral): Yes. I have given it a good deal of thought. #146
He got out his pen, though. He held it over the box for a while, as I'd once seen her hold Mr Goto's. #147
Hatori (neutral): I shall sign it as "seen". It will go on Monday's boat, and the Board will take ten months to refuse. You will be twenty, and may have other interests. #148
Sayo (smile): Thank you, Director. #149
Hatori (surprised): You have no coat on. #150
Sayo (neutral): It is warm. #151
Hatori (sad): You have elbows. I had forgotten. Amagai, it is Wednesday. #152
Itsuki: No. #153
Sayo (neutral): No what? #154
Hatori (neutral): It is a private observance. #155
@hide hatori
He went away to his office by the corridor that goes past the steel door. I listened, and she was right. The footsteps speed up. #156

== the-afternoon
@date 30 July
@bg bathhouse day
@music bathhouse-rules
@ambience cicadas
On Thursday afternoon I was standing on Mrs Oda's low table, being pinned into her late husband's wedding shirt. #507
He had been a short man with an enormous neck, and I could turn round inside the collar. #476
Sayo (smile): Good afternoon. I wish to reserve the women's bath for the first of September next year. Two persons. One will need a stool with a back. #508
Oda (neutral): What two? #509
Sayo (neutral): Myself and my mother. #510
She had the exact money ready. She laid it on the counter in two piles, and Mrs Oda took the pins out of her mouth, one at a time. #511
Oda (sad): Has Dr Kuroda said something? #512
Sayo (neutral): No. I am not yet able to publish. #513
Oda (angry): Then I don't take bookings. Pick that up. #514
Sayo (surprised): You take them from the gate crews. The book is under the towels. #515
Oda (angry): I laid my husband's place for a year and a half, madam, and nobody had the kindness to tell me to stop. I'll not help you lay one. #516
Sayo (sad): He was dead, Mrs Oda. She has only been washed with a flannel for seven years, and she did so like it hot. #517
I'd have left the room, but I was attached to the pincushion. #518
Oda (sad): Forty-four degrees. She brought her own thermometer. In my house. #519
Oda (sad): And if it comes round, and it's only you? #520
Sayo (neutral): Then you may keep the deposit. #521
Oda (angry): Then you'll come anyway, and I'll do your back, and you'll not sit in that house. Those are my terms. #522
Sayo went over them for a catch, and nodded. The book stopped at December, so it had to go on the inside of the cover. #523
Oda (angry): Now you've gone grey. Running about in this heat, hoping. You'll have the first afternoon off of your life, and you'll have it on that floor. #524
Sayo lay down on the matting, parallel to the wall, with her arms by her sides. #413
The fan went to and fro. After a minute or two, without being told, she bent one knee. #525
Sayo (neutral): There is a stain on your ceiling in the shape of Tasmania. #417
Oda (neutral): It's been there since before you were born. Leave it alone. #526
Sayo (surprised): I have seen it before. I have seen it from exactly here. There was somebody's foot in my ribs, and I had been eating watermelon. #419
Mrs Oda put a pin into me. #420
Oda (neutral): All the children came here. It's a bathhouse. #421
Sayo (neutral): I do not remember coming. I remember only the ceiling, and the foot. I have the handle and no cup. #422
Sayo (sad): I have a great many of those. I used to think that I must have been a very dull child, to have kept so little. Other people seem to have been doing things. #423
Oda (angry): Dull! You were a holy terror. You ran a book on the tub race when you were eight. You had my husband's pension off him. #424
Sayo (surprised): Did I? By myself? #425
Oda (sad): I'll see if there's a watermelon. #426
@hide oda
She was gone a good deal longer than it takes to see. I got down off the table, minding the pins, and lay on the next mat. #427
Itsuki: How many have you got? From before twelve? #428
Sayo (neutral): Whole ones? Those with only my mother in them are perfect. Of the rest I have never made an inventory. I was afraid of its coming to less than yours. #429
Itsuki: We're a fine pair. I've got all boy and no scenery, and you've got all ceiling. #430
I'd only said it for something to say. #431
She turned her head on the mat and looked at me, and I saw her very nearly have an idea. #477
She let it go. It was too hot, and she had thirteen months. #432
Oda (neutral): Outside with it. I'll not have pips on my matting. #433
@hide oda
@bg high-street noon
@music okinose-morning
We ate it on the front step, with our feet in a bucket. She had asked for a knife and fork, and been given a look. #434
She began by removing the pips with a hairpin and lining them up on the step. I spat one of mine across the tram rails. #435
Sayo (angry): That is disgusting. #436
Sayo (neutral): It was also much too steep. You want about thirty-eight degrees, for a pip. #437
Itsuki: Go on, then. #438
Sayo (neutral): I was speaking theoretically. #439
She looked up the street, and down it. Everything was shut. Even the cat had gone in. #440
There was a small, dry, expert sound. On the far side of the road, a good nine metres off, the postbox rang. #441
Itsuki: Where did you learn that? #442
Sayo (surprised): I have no record of it. My tongue rolled itself up. #443
She did it again, and got it through the slot. #444
Sayo (surprised): That is interfering with the mails. Amagai, I am extremely good at this. What else do you suppose that I can do? #445
Itsuki: You'll have to try everything, and see what rings. #446
Sayo (smile): It would take years. #447
She said it as though she had been left a house. Juice was running down to her new elbows. #448
Sayo (neutral): What time is it? No, do not tell me. I am going to guess, and I am going to be wrong. #449
Sayo (sad): It is eight minutes past three. #450
It was. #451
Sayo (neutral): Well, it is only my first afternoon. #452
Behind us the curtain moved. Mrs Oda had been standing there with the rest of the melon, I don't know since when. #453
Oda (sad): Left a bit, you used to aim. For the wind. #454
Oda (angry): And you can go and get those out of that postbox, the pair of you. Rule twelve. #455

== night-swim
@date 31 July
@bg wall-walk moon
@music nineteen-minutes
@ambience sea
By Friday the men's bath had got too small for me. I was spending more of each length turning round than swimming. #157
So that night, when it was cool enough to touch the handrails, she took me over the wall and down the outer steps to the actual sea. #158
The moon was a day off full. The water lay there, quite smooth, breathing in and out. #159
Sayo (neutral): It is slack for the next twenty minutes. It is one metre twenty deep along the whole of this ledge. I have been over it with a stick. #160
Itsuki: What's past the ledge? #161
Sayo (neutral): Chile. Do not go past the ledge. #162
She had tied knots in a washing line, one to a metre, and she walked along the bottom step paying it out, with her shoes round her neck. #163
Sayo (neutral): Number? #164
Itsuki: Seven. It's bigger than the bath. #165
Sayo (neutral): You will be using the same amount of it. #166
@sfx splash
I won't describe my stroke. Daigo says it's like watching a man climb out of a sleeping bag. But there was a stretch in the middle where I forgot to be dying. #167
The water was full of those specks that light up when you hit them. Every time I put out an arm it came up in green sparks to the shoulder. #168
I put my feet down when I ran out of air, and looked back, and she was a surprisingly long way off. #169
Sayo (surprised): Sixteen. #170
Itsuki: Sixteen! #171
Sayo (smile): And a bit. I am not going to tell you the bit, you would only become excited. #172
We sat on the steps. I had been fairly all right at a number of things by then, and none of them had ever felt like being this bad at swimming. #173
Sayo (neutral): I have revised you to one in three. #174
Itsuki: There's no hurry now, though. If there's next summer. #175
Sayo (neutral): The card says this summer. I should like one thing to come true on time. #176
@if b3_duck
  She had put the duck in the sea on a length of cotton. It bobbed about at the end, exaggerating. #177
@elif b3_rosette
  Having no coat to hide it in, she had GOOD EFFORT pinned to her shoe bag. She moved it to my towel, on loan. #178
@else
  She coiled the washing line, and tied a bit of red wool on at the sixteenth knot. #179
@end
Sayo (neutral): I have been having an odd symptom. Since Tuesday I keep thinking of things that are after it. #180
Itsuki: After what? #181
Sayo (neutral): After I have got her out. There has never been anything there before. It was like the edge of the chart, where they put the price. #182
Sayo (blush): And this morning I caught myself wondering if I should like to see a mountain. #183
Itsuki: You've never seen one? #184
Sayo (neutral): Only the one in the men's bath. I understand that they stay the same height all day. It sounds very restful. #185
Itsuki: Why wasn't there anything after it? You'd have been there. You'd have had to have lunch. #186
Sayo (neutral): Is that the question? #187
Itsuki: All right. #188
Sayo (sad): Ask another. #189
I put it down as a decoy. We hadn't had one since Monday, and I'd got so that I thought I could feel them coming. #190
Itsuki: What's your favourite colour? #191
Sayo (neutral): Ask another. You try that every week. #192
Itsuki: I'm hoping to catch it off guard. #193
@choice #194
* [set b4_mountain] "Which mountain would you start with?" #195
  Sayo (neutral): There is one near you that is exactly a thousand metres. It was nine hundred and ninety-eight, and the village carried up the rest in buckets. #196
  Itsuki: Isn't that a false figure? #197
  Sayo (smile): Not any more. That is what I admire about it. #198
* [set b4_cartwheel] "Can you do a cartwheel? Really?" #199
  Sayo (blush): I have already declined that. #200
  Itsuki: It was a different month. Nearly. #201
  Sayo (blush): I could once. I remember being upside down on this wall, and very angry, and that I had been dared. I cannot think who would have had the nerve. #202
* [set b4_breakfast] "What'll you give her for breakfast?" #203
  Sayo (surprised): Toast. She has some outstanding. #204
  Sayo (neutral): She has it burnt on one side, and reads the marmalade. I have kept a jar in date. I replace it every March. #205
  Sayo (smile): I do not like marmalade. I have eaten six jars, in Februaries. #206
@end
A swell came in from Chile, about as high as a book, and lifted the weed on the bottom step and put it back. #207
Her hand was on the stone between us. So was mine. I'd estimate the gap at four centimetres, and I'm certain that she had it to the millimetre. #208
Neither of us did anything about it. It was a very good gap. I've had whole holidays that were less eventful. #209
I lay awake over it afterwards. I had a list of things that I liked about Okinose, and I saw that she'd got into all of them, even the squid. #489
Sayo (neutral): Tomorrow, after the drill. I have got used to the idea. #210
Itsuki: Mrs Oda's found me a collar. It's got a shirt attached, but it's mainly collar. #211
Sayo (neutral): You need not bring anything. She has no use for grapes. #212
Sayo (smile): It has been a good week. I do not think that I have had one before, not all in a row. #213

== the-checklist
@date 1 August
@bg high-street noon
@music okinose-morning
@ambience cicadas
There's one more thing to put in before the drill. It didn't seem like anything, and she has asked me not to leave it out. #456
At noon on Saturday we were coming back from the postbox, and Koharu Isobe was asleep at the tram stop. #457
She was sitting on the kerb in the full sun, with her cheek against the pole and a rice ball halfway to her mouth. There was a clipboard sliding off her knee. #458
Sayo said "Bell" very quietly, and I stopped. #459
@show sayo sad
She got down and caught the clipboard just as it went. It was the list for Gate Nine, twelve lines long, with a tick on every line but the last. #460
Sayo (neutral): "Twelve, brake pin." She said on Tuesday that she had only that to do. #461
Itsuki: Should we wake her? #462
Sayo (neutral): There are two hours. It is a ten-minute job, and she has never missed a check in her life. #463
Sayo (sad): It is the first time that I have seen her with her eyes shut since the seventeenth. Look, she has scouring powder in her ear. #464
A fly landed on the rice ball. Sayo moved it on. #465
Sayo (sad): If I wake her, she will say, "What, Tokiwa?" and I shall have to be the person who has taken away her sleep and then come back for the rest. #466
Itsuki: She'd want to be woken. You would. #467
Sayo (sad): I would. I should be furious with anybody who decided otherwise. I know that, Amagai. Let me not be right for a moment. #502
She crouched down until her face was level with the goggles. Her hand went out as far as the shoulder, and stayed over it. #503
Down on the kerb, one of Koharu's gloves was going round and round, in small circles. She was doing the baths. #504
The hand went back. #505
Sayo (neutral): A week ago I should not have hesitated. I should have read it out to her, with the line number. #468
Sayo (smile): But I have been having such good results from leaving things alone. #469
She put the clipboard back, and tucked it under the glove so that it wouldn't slip. Then she got her umbrella off the handlebars and opened it. #470
She lashed it to the pole at the proper angle, allowing for the movement of the sun. #471
The shade came down over Koharu as far as her boots. #478
Koharu sighed, and slid a bit lower. She slept there, beautifully cool, until the foreman came and shouted at eight minutes to two. #472
Sayo (smile): There. I believe that that was kind. Was it? I have not much to compare it with. #473
Itsuki: It was very kind. #474
It was, too. She has had it out and looked at it most nights since, and that is the part that she can't forgive. #475

== the-drill
@date 1 August
@bg sounder-hall lit
@music okinose-morning
@ambience hum
Once a month, at low water on the full moon, they wind all twelve gates open, cut the power, and prove that the brakes will hold them. #214
The keel lies in the Sounder throughout, to feel whether anything leaks. The diver goes along to ask her. #215
It was thirty-six degrees. The Director was at the console with a microphone and a wet handkerchief on his head, knotted at the corners in a regulation manner. #216
Hatori (neutral): All gates report open. Gate Four is reminded that this is a public channel. Stand by. Diver down, please. #217
Sayo (smile): Number? #218
Itsuki: Three. It's the only cold water in town. #219
Sayo (neutral): Baths were four when you came. I shall have to redraw the axis. #220
@sfx dive
@hide all
@bg sea-library shallows
@music shallows
@ambience underwater
She'd been redecorating. There was a travel poster behind the enquiries desk, and the ice overhead had gone thin and bright, with a drip here and there. #221
Along one wall were twelve tall doors that I hadn't seen before, with brass numbers. #222
Sayo (neutral): Those are the twelve gates. I have them in on drill days, and feel them as you do your teeth. Eight has a little weed in it. #223
The hall's loudspeaker comes through in there, small and far up. #224
Hatori: Fourteen hundred. Brakes on. Power off. #225
Sayo (smile): Nine is always a pleasure. Isobe keeps it so beautifully. You will see, it hardly makes a— #226
@sfx clank
@music off
Sayo (surprised): That is not the brake. #227
@sfx gate-groan
@shake
Every book in the library moved a centimetre to the left. #228
@music falling-glass
Hatori: Nine is loose. Clear the track. #229
The ninth door had started to slide. It was only a door, in there, but the ice sagged under it as it came. It weighed forty tonnes. #230
Sayo (surprised): There is somebody on the track. There is a weight on the sill plate, it is fifty-one kilos. It has lost two kilos since May. #231
Itsuki: That's Koharu. Tell them! #232
Sayo (tearful): I cannot tell anyone, I am the sea! She has caught her foot. She is pulling at it. Six seconds. #233
I ran at the door. I actually got my hands on it. It took me along with it and didn't notice. #234
Sayo (tearful): It is the ceilings. She did not check it. It is my ceilings, I was going to tell her on Monday— #235
Itsuki: Isn't there a motor? Anything? #236
Sayo (tearful): It is off! It is a drill! There is nothing there but sensors, they only listen. Three. #237
@music off
The tides stopped. #238
I hadn't known that I could hear the voice from the lobby. It had been under everything, all month. #239
@sfx heartbeat
The cone went past my head. #240
@flash
Something came up out of the hole. I didn't see it. It was a tallness, in a hurry, smelling of ink and burnt toast, and the shelves bent away on both sides. #241
It went between us. It was in too much of a hurry to stop, and it didn't stop. But Sayo's hair, on that side, was tucked suddenly behind her ear. #242
Then it hit the ninth door, and went into it, and every lamp in the place burned down to a red thread. #243
@sfx gate-groan
@shake
I've been told since how it was done. A sensor is a crystal. Squeeze it and it gives a little current, and if you give it a little current, it squeezes. #244
There are three thousand in the track of Gate Nine. Each can push about as hard as a hand. #245
You would have to know where every one of them was. You would have to work them all separately, and with the power off, the current would have to be you. #246
The door screamed, and slowed, and screamed, and stood still. #247
Nothing happened for a bit. Loose pages were coming down all round us. #248
Hatori: Nine, report. Nine. Foreman, will you please... Say again? How far? #249
Hatori: Thank you. No. I have no idea. #250
Sayo (surprised): Fifty-one kilos. It is moving. It has come out of its boot. It is off the sill. #251
The door let go, and shut with a boom that brought down the travel poster. #506
Sayo (tearful): It has kicked the gate. #252
She had put her hand up to the side of her head, and was holding it just off the hair, so as not to disturb it. #253
Something went back past our ankles, toward the hole. It was about as much as the draught under a door. #254
I crawled after it and hung my head over the edge, and listened until my ears rang. #255
It was four minutes by the hall clock. #256
Voice: ...nought point two metres. Rising. #257

== the-cost
@bg chart-room day
@music the-quiet
@ambience cicadas
It had stopped a hand's breadth from her, and waited twenty seconds. The foreman had measured the marks with the hand. #258
By three o'clock there were nine theories going round the quay, of which the favourite was rust. Koharu had been sick, refused a blanket and gone home. #259
Sayo hadn't had her sandwich. She had walked from the pool to the chart room, leaving a wet stripe, and torn off the trace. #260
Sayo (neutral): I remember it. I do not usually. Is my hair still the way that it was? #261
Itsuki: Yes. #262
Sayo (neutral): Please tell me if it begins to slip. #263
The third line went straight up off the top of the paper. The pen had torn the margin. It stayed up there for the width of two fingers, and came down. #264
After that, I thought at first that the pen had run dry. #265
@sfx door
Hatori (surprised): There was no power to that gate. There was a piece of dowel where the brake pin should be. And the sensors are all burnt out, from the inside. #266
Hatori (surprised): Forty tonnes, Miss Tokiwa. I should like to be told that it was rust. #491
She held up the paper. She didn't say anything. He came across the room, holding on to the furniture, and looked. #267
Sayo (neutral): Something on impulse, you said. Something wasteful. #268
Hatori (sad): She used to give the Isobe child the crusts. #269
Sayo (neutral): Is it sufficient? #270
He took the handkerchief off his head. He undid the four knots, one at a time, and folded it, and found that he needed it. #271
Hatori (sad): Excuse me. I am wanted at Gate... I am wanted at one of the gates. #272
@hide hatori
We heard him get as far as the stationery cupboard. #273
She laid the trace on the desk and got out the glass and the steel rule. She measured the fuzz before. Then she changed to a stronger glass. #274
She did the sum on the blotter. She did it again on a clean sheet, by a different method. Then she took down a book of logarithms and did it a third way. #275
@reveal gate
Sayo (sad): So she is awake. That is proved. My mother is awake in the Sounder, and she stopped Gate Nine, and it has cost her a year. #276
Itsuki: A year off thirteen months. #277
Sayo (neutral): Yes. You are getting quicker. #278
Sayo (neutral): It is three hundred and sixty-five days to within the thickness of the line. She will have known that. She will have worked it out on the way up. #279
The application was in the out tray, in a big brown envelope, with "Seen" on it. She took it out, and looked for somewhere else to put it. #280
In the end she used it to level the desk. #281
Sayo (neutral): If I had put up my hand in the bathhouse, Isobe would have slept. If she had slept, she would have checked the brake. It is a very short calculation. #282
Sayo (neutral): I kept quiet so as not to lose my mother, and the price was my mother. One has to admire it. There is nothing left over. #283
Her voice was perfectly level. A drop ran down beside her nose and hung there, and it wasn't from the pool. #284
Itsuki: Tokiwa. #285
Sayo (tearful): I am not upset. I am rounding. #286
@choice #287
* [+5] "Your hair's slipping." #288
  She froze. #289
  Sayo (tearful): I cannot do it. If I do it, it will be me that did it. #290
  I got a paper clip off the desk, and bent it open, and pinned the lock where it was. I managed not to touch the part that her mother had. #291
  Sayo (tearful): Is it the same? #292
  Itsuki: To within the thickness of the line. #293
  She cried for about two minutes then, bolt upright, keeping her head very still. #294
* [-2] "It's not your fault. Nobody could have seen it coming." #295
  Sayo (angry): I saw it on Tuesday. She had her goggles on upside down. I remarked on it. #296
  Itsuki: That's not the same as— #297
  Sayo (angry): Seeing things coming is my profession. Kindly do not tell me that I am bad at it in order to cheer me up. #298
  She wiped her nose on the logarithms. #299
* [0] "She'd have done it anyway, whoever's fault it was." #300
  Sayo (sad): Yes. That is her column. I am speaking of mine. #301
  Itsuki: Koharu's alive. #302
  Sayo (sad): She is. I would not have it back, you know. I have looked to see if I would, and I would not. It is a horrible thing to have had to look. #303
@end
The clock over the door said twenty to four. #304
Itsuki: We don't have to go today. #305
Sayo (neutral): I owe you an answer, and she has had a tiring afternoon. She will want to know that it was noticed. Go and put on your collar. #306

== visiting-hours
@bg clinic day
@music off
@ambience cicadas
We went by the narrow path, round three sides of the lawn. It was only wide enough for one, so I walked behind her, in Mr Oda's wedding shirt. #307
Kuroda: You're two minutes early. I'll alert the newspapers. Who's that in the collar? #308
Sayo (neutral): A visitor. #309
Kuroda: She doesn't have visitors. She has you. #310
Dr Kuroda had folded her arms. She glanced at the middle of my chest, as she does whenever we meet, before going on up to see who it was. #311
Kuroda: Her pulse went to a hundred and sixty at two o'clock. First time it's been over fifty since I've had her. I don't suppose either of you knows why. #312
Sayo (neutral): She was running. #313
Kuroda: I'll put "heat". #314
It was the end room. There was a chair, a window and a curtain, and behind the curtain a small pump, going tick and then sigh. #315
Sayo stood with her hand on the edge of the cloth. #316
Sayo (neutral): You asked me who she is. That was on the twenty-fifth, at six minutes past midnight. I apologise for the delay. #317
@music lanterns
@cg bedside #318
She was very long. Her feet came right to the end of the bed. She had Sayo's eyebrows, and Sayo's hair with frost in it, cut against the same set square. #319
I understood who did the cutting, and who had been practised on. #320
Sayo: This is Dr Reiko Tokiwa. She designed the Sounder and a kind of hinge. She is forty-nine. She can wiggle one ear. #321
Sayo: She does not like sugar, or the word "approximately", or being helped with her coat. She has read to me in four languages, all of it tide tables. #322
Sayo: She is my mother. That is the whole answer. It is the one that I thought of first. #323
Sayo: Mother, this is Amagai. You have met his head. #324
On the blanket lay a hand with a pale band round the wrist. Seven years indoors, and you could still see where the watch had been. #325
There was a green pen on the locker, with the cap off, within easy reach. #326
It was my turn. Nothing I'd been taught covered it. #327
@choice #328
* [0] Bow, and keep quiet. #329
  I bowed as far as the collar allowed, and stayed there until it seemed enough. #330
  Sayo: He is generally more talkative. I think that he is being respectful. #331
  Sayo: You may come up now, Amagai. She cannot see it, and you are going purple. #332
* [-2] "She looks so peaceful. Just as if she's asleep." #333
  Sayo: She has been doing continuous arithmetic for seven years, and has just stopped a gate. #334
  Itsuki: I only meant— #335
  Sayo: I know. The bishop said it too. And it is "you", please, in here. It is rude to say "she" in front of people. #336
* [+5] "It's thirty-seven, Dr Tokiwa." #337
  Sayo: What is? #338
  Itsuki: A4. We never finished it. I didn't want her left hanging. #339
  Sayo: No. She would hate that. She would have been lying there all week. #340
  Sayo: He did it by himself, Mother. I found the working in the bin. It took him both sides. #341
@end
Then she sat down, opened a notebook, and gave her report. #342
She does it every day. High and low water, with errors. The state of the house. Prices. Who has died, and whether it was expected. #343
Sayo: The gutter has been seen to. Eggs are up. At fourteen hundred there was an incident at Gate Nine, of which you are aware. #344
Sayo: Isobe is unhurt. She has a bruise on her toe, from afterwards. #345
Sayo: It was very well done. I do not think that anyone else could have thought of the crystals. #346
Sayo: I wish that you had not had to. That was owing to an error of mine, and I shall be putting it right. #347
Sayo: Thank you for seeing to my hair. #348
The pump went tick, and sigh. #349
Sayo: That concludes the report. #350
@cg off
@show sayo sad
There were still forty-five minutes of the hour. #351
She spent them doing her mother's nails, and then bending each of the long fingers ten times, and then the knees. #479
She showed me how to do an ankle. It weighed almost nothing, and it was warm, which I hadn't been ready for. #352
Sayo (neutral): They have to be kept in working order. She will want to go straight to the office. #353
Itsuki: Every day? #354
Sayo (neutral): I missed one, for my appendix. Dr Kuroda put me in the next bed, so that I could at least supervise. #355
Itsuki: How did it happen? The plaque just says that her tether came loose. #356
Sayo (sad): Yes. That is what it says. #357
Sayo (neutral): Ten more on that side, please. You are favouring the left. #358
On the way out, Dr Kuroda stopped me with one finger. #359
Kuroda: You. Collar. Sleeping all right? Dropping off easily? #360
Itsuki: It takes a bit longer than it did. #361
Kuroda: Mm. Running short of sheep? #362
She held my eye until I had to look at the goose. #363

== thirty-days
@bg wall-walk moon
@music low-quarter
@ambience sea
She didn't go home, and she didn't say not to come, so at ten that night we were on top of the wall again, between Eight and Nine. #364
They'd hung lamps round the gate, and chained it. There was a long bright scar in the track where it had stood still, and people had been leaving it oranges. #365
Tuesday's chalk cross was still there. She scuffed it out with her shoe, paced back toward where the paper had been, and crouched, and made another. #366
It was about one shoe from the last pebble. #367
Somebody had been along since Tuesday and drawn a hopscotch in the part that she'd just rubbed out. It went from about November to the following June. #480
She walked round it on her way back, and then stopped, and returned, and put a missing tail on the nine. #481
Itsuki: What does it come to? #482
Sayo (neutral): The thirty-first of August. This one. #368
Itsuki: Give or take a week? #369
Sayo (sad): Give or take an evening. It is easier to be accurate, close to. #370
Sayo (neutral): It is also the highest tide of the year, and the anniversary. She has always liked things to line up. #371
Itsuki: The Director believes you now. He'll open the case. #372
Sayo (neutral): I asked him at six, through the door of the stationery cupboard. He said that he had lost one person in that pool and would not go in after her with another. #373
Sayo (sad): He said it with no items. I have never heard him do that. He will not change his mind. #374
Sayo (sad): Then he pushed a biscuit out underneath, and I was so taken aback that I ate it. #483
The moon was so bright that the oranges had shadows. She had put the coat back on, and done it up to the neck. She still hadn't touched her hair. #375
Sayo (sad): She had thirteen months of words, and I was saving them so carefully. She had only to keep still. #492
Itsuki: Are you angry with her? #493
Sayo (angry): One cannot be angry with a person for saving somebody's life. #494
Itsuki: I'm not writing it down. You can just say. #495
Sayo (tearful): She went past me. She was in the room, for the first time in seven years, and it was for somebody else, and she did not stop. #496
Itsuki: She had three seconds and forty tonnes. And she still went round by your side. #497
Sayo (surprised): It was not on the way? #498
Itsuki: The door was on mine. It was a good two metres out. #499
She made me pace it for her, there on the wall, with an orange for the hole. Then she stood where she'd been standing, and had me pace it again. #500
@if b4_mountain
  Sayo (neutral): I have cancelled the mountain. It was only an enquiry. #376
@elif b4_cartwheel
  Sayo (neutral): It was about here that I did the cartwheel. I had been thinking of looking into whether it was still there. That will not be necessary now. #377
@elif b4_breakfast
  Sayo (neutral): The marmalade is good until March. Somebody will have to show her which cupboard. I have moved things. #378
@end
Sayo (neutral): The symptom has cleared up, by the way. I have stopped thinking of things that are after it. #379
Itsuki: There's still an after. It's just sooner. #380
Sayo (neutral): That is a nice way to look at it. #381
I should have noticed that. She'd never in her life called anything a nice way to look at it. #382
Sayo (neutral): There will be no committee and no second tether. I must fetch her with the one that there is, so I must know exactly what happened to her. #383
Sayo (sad): I am going to have to use you very hard, Amagai. I had hoped to be able to stop. I had been looking forward to finding out what else you were for. #384
@choice #385
* [-2] "Put it in the book. Triple time." #386
  It would have got a smile on any other night of the summer. #387
  Sayo (sad): Yes. I shall. Is that what you think that I was asking? #388
  She got it out and wrote it down, there, in the moonlight, with her mother's month chalked at her feet. I'd have given a lot to have it back. #389
* [+5] "Thirty days. What's first?" #390
  She looked at me, and then at the cross, and I saw her get her feet under her. #391
  Sayo (neutral): Twenty-nine and two hours. #392
  Itsuki: Then we're behind already. #393
  Sayo (smile): Yes. Yes, we are. Thank you. I was about to have a feeling, and there is really no room in the schedule. #394
* [0] "I don't mind being used. It's what I came for." #395
  Sayo (sad): Somebody ought to mind. I had been hoping that it would be you, as I have so much on. #396
  Itsuki: I could mind later. #397
  Sayo (neutral): See that you do. #398
@end
@music three-burglars
Sayo (neutral): The Sounder keeps a log. Everything that it did on that night, to the hundredth of a second. It is a grey cartridge, the size of a bar of soap. #399
Sayo (neutral): The inquiry was told that it had been spoiled by water. It is in Box 114, on the top shelf of the sealed archive. The Director mutters in his naps. #400
Itsuki: Behind the steel door. #401
Sayo (neutral): To which I have no key, and which has a guard who never leaves it. Except on one evening in the year, when he goes up on the roof with a deckchair. #402
Down on the quay, somebody was pasting up a poster by torchlight. It had a big red chrysanthemum on it, bursting. #403
Itsuki: You said that you hadn't got a taste for breaking rules. #404
Sayo (neutral): I have not. I intend to do it so well that it will hardly count. #405
Sayo (neutral): Do you own a pair of quiet shoes? #406
