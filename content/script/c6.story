@ids 533
@title A Lantern That Stays #1
@recap Noemi told Itsuki that she pulled the siren while the Ring was holding, and sent her grandfather down. Her lantern for him would not leave the shore, and she has given up the whistling lessons. #2

== sunday-call
@date 9 August
@bg itsuki-room day
@music okinose-morning
@ambience cicadas
@sfx paper
Postcard: Dear Slack Water. I looked over the embankment this morning and my chimney was looking back. What does one say? It has been so long. Widow of the Parish. #3
My father rings on Sundays at ten, from wherever the cable has got to. It goes up to a satellite and down again, and there's a gap of two seconds each way. #4
We have always found that it suits us. #5
I took it in the futon cupboard, as usual, with the door shut, because of the gulls. #6
@sfx telephone
Father: It's me. How's the library? #7
Itsuki: Quiet. #8
Father: Good. That's what you want. Been near anything? #9
Itsuki: Not really. #10
Father: You sound as if you're in a cupboard. #11
Itsuki: It's the local history section. #12
I had been lying to him for six weeks, and had got a good deal better at it lately, with tuition. #13
I'd given the library a leaking roof and a man who ate in Periodicals. #420
But I had never before done it with his signature on my knees. I'd brought the ledger home to look at. It was open at the last page. #14
Itsuki: Dad, I've been wondering about my elbow. #15
Two seconds up, two seconds down. And then two more, which were his own. #16
Father: Peaches. #17
Itsuki: I know. I just wondered where we were. Which kitchen. #18
Father: It was a tin of peaches, Itsuki. They're all much alike. Is it hurting? #19
Itsuki: No. #20
Father: Have you been having headaches? Losing things? You'd say, if you'd been losing things. #21
Itsuki: What sort of things? #22
Father: Gloves. #23
Behind him I could hear the big drum going round, paying out cable into the dark, three miles down. He mends the lines that other people talk on. #24
He'd had a boat of his own once. I had always known that, and never wondered where he kept it. He had sold it and gone to live behind a tyre warehouse. #25
I had always put it down to a lack of imagination. #26
Itsuki: Did you ever have any friends? Before I was, when I was small? You never mention anybody. #27
Father: One or two. #28
Itsuki: Do you miss them? #29
The drum went round. #30
Father: There was a woman who did a good aubergine. #31
Father: Well. This is costing the company money. Keep your feet dry. #32
Itsuki: You too. #33
Father: I'm on a ship. #34
It's our joke. We've only the one, so we look after it. #35
I stayed in the cupboard for a bit. It had come to me that I'd just kept something from him for his own good, and that it had been no trouble at all. #36
@sfx knock
Oda (angry): Come out of the bedding. The whole town's up on the embankment and I'm not going to be the last. #37
Itsuki: What's happened? #38
Oda (sad): The Isobe child's been found out. She's gone and got the roofs up. #39

== roofs
@date 10 August
@bg low-quarter roofs
@music low-quarter
@ambience pump
For a month the town had been saying what a dry summer it was. But you can't say that about a row of chimneys with the weed still on them. #40
By Monday it was official. The Director had been to look at the pump, and had said that it broke twenty-three regulations, and sent down six more. #41
The Music Appreciation Society had been astonished, one at a time, in a queue. Mr Tamura had overdone it and had to be given brandy. #42
Slack Water did a special, in daylight, from the embankment. #43
@sfx tape-click
Noemi (neutral): Good afternoon. I'm standing in front of what looks like a lot of hats, left out on a pond. #44
Noemi (neutral): They're coming up about a stair a night. If you think that one of them's yours, please don't wave, it only encourages them. #45
People had brought stools. They sat in rows, in the same order as their streets, and hardly spoke. Now and then somebody would point. #46
Nagi: That's mine. The one with the— that's my kitchen, under there. That's where I had the boys' heights. #47
The needle on the recorder hardly moved. I'd turned it right down for her, as usual, and for once I needn't have. #506
Nagi: I thought I'd want to shout. Isn't that funny? Go and ask somebody else, lovey. #507
Noemi (sad): That was Mrs Nagi, listeners, if you didn't know the voice. Mrs Oda, can you see yours? #48
Oda (neutral): Third along, with the ball in the gutter. #49
Noemi (neutral): And whose is the one next door, that's joined on? #50
She heard it as she said it, and lowered the microphone. It was the only time that I ever saw her sorry she'd asked a question. #500
Oda (sad): Some people. #51
It had a skylight. There was a sticker on the inside of the glass, bleached white, in the shape of a rocket or a carrot. #52
That was my house, then. I looked at it as hard as I could, and nothing looked back. #53
Itsuki: Were they good neighbours? #501
Oda (sad): They were noisy. I used to bang on the wall. #502
Oda (sad): It's very quiet, at the baths. I'd thought that I would like it. #503
She knew what I'd taken from the archive, and I knew that she knew. I stood as near to her stool as I could without its counting. #504
Oda (angry): And they never came for their ball. Get along, you're in my light. #54
@hide oda
We went along the rows. Noemi knew every roof before she was told. One old man had been weeping for an hour over the wrong one, and she stood behind him. #55
Itsuki: Aren't you going to tell him? #508
Noemi (neutral): His has fallen in. It's two along. That's the Usamis', and they've gone to Nagoya, so nobody's using it. #509
Man: It's stood up well, hasn't it? I did those tiles myself. #510
Noemi (smile): It's a credit to whoever did them. #511
She was in tremendous form. She had been up for two days mending the tape, and it had made her glitter. #56
But she did the whole broadcast walking sideways, and I worked out that it was so as to keep her hood between herself and the middle of the water. #57
The mast had grown. It had two metres of striped leg showing now. And beside it, a good way down, you could make out a small dark square: the crossing hut. #58
@sfx tape-click
Itsuki: That's the end of the reel. #59
Noemi (neutral): How long, do they think? Till it's all out? #60
Itsuki: Koharu says the twenty-seventh, with seven pumps. #61
Noemi (neutral): Right to the bottom. #62
Itsuki: She says you'll be able to eat off it. #63
Noemi (smile): Isn't that marvellous. Isn't she clever. And I got her the bearings. #64
She was picking the fluff off the microphone's sock, one bit at a time. #65
Noemi (sad): They went down with hooks, afterwards. The hut door was wide open. They said he'd have gone out through the gate on the ebb, and be halfway to Chile. #66
Noemi (sad): So he's not in there. I know that. It's not that I think there'll be anything. #67
Itsuki: It's that there won't. #68
Noemi (sad): It'll be a shed, Caller. With mud in. People will walk past it with wheelbarrows. #69
Noemi (neutral): You can't haunt a place with wheelbarrows. He needs a bit of cover. He's a shy man. #70
@choice #71
* [0] "He might move. There's always the reservoir." #72
  Noemi (neutral): He'd never go to the reservoir. It's fresh water, he thought it was for amateurs. #73
  Itsuki: The baths, then. #74
  Noemi (smile): With Mrs Oda? He's suffered enough. #75
* [+5] "That's two more Fridays. Let's not be late." #76
  She counted on her fingers, inside the sleeve. I saw it move. #77
  Noemi (sad): The fourteenth, and the twenty-first. If there's enough left to float in. #78
  Itsuki: I'll bring the deckchairs. #79
  Noemi (smile): You didn't say it'd be all right. I was all braced. #80
  She turned round, and had a quick look at the dark square, from behind my shoulder, and then a slightly longer one. #81
* [-2] "It might do you good to see it empty." #82
  Noemi (neutral): I expect it would. So would a cold bath and a career in banking. #83
  Itsuki: You can't go on talking to a bell for ever. #84
  Noemi (angry): Four hundred people are getting their houses back. I'm being glad as hard as I can. You might let me have the one shed. #85
@end
Down at the water's edge a small orange figure was kicking a hose. #86
Behind her, at a distance, her father stood holding a spare clamp in case it should be wanted. #421
Noemi (neutral): They still haven't told her, you know. They've just gone from not telling her in the dark to not telling her in the daytime. #87

== splicing
@date 12 August
@bg radio-booth day
@music the-quiet
@ambience hum
We did the tape in the afternoons, with the blinds down. She cut and I labelled. #88
It's a jigsaw in which all the pieces are the same shape, and you have to put each one in your ear. Most were wind. We had a whole thread just for wind. #89
The rest I wrote on bits of stamp paper. I still have some. "Crab, distant." "Boots on stairs." "Girl says forty turns." "Me (?), bagpipes." #90
Noemi (neutral): A hundred and six. Ready? #91
@sfx tape-click
Girl: —hundred and twelve, I told you, it was in the census, and that is not counting— #92
Noemi (surprised): That's the Almanac. Listen to her. She's got a lisp. #93
Itsuki: She had a brace. It's in the barber's photograph. #94
Noemi (smile): Oh, I'd give anything to play that on the air. A hundred and seven. #95
@sfx tape-click
Girl: —hate you, I hate you, I'll never speak to you again, please— #96
Neither of us said who that was. I put "K., cross", and pegged it up. #97
We had made it a rule not to guess. You could put those scraps together to mean nearly anything, and we had each been doing it privately, at night. #98
So we matched them by the cut ends, and by the wind, and didn't play the joins. When it was whole, we would hear it once, from the beginning. #99
Noemi (neutral): Eyelid. #100
Itsuki: Mrs Ando. #101
It was her test of whether I still had my memories: the name of my first teacher. We did it so often that it had become a sort of cooing. #102
The truth is that since Monday's dive I had only had the name. I knew there was a thing on her eyelid because I'd said so, so often. #103
I had gone to have a look at her on Monday night, and there had been a classroom-shaped place, swept. #104
I'd then done something that I had been putting off, and counted my childhood. There had always been fifty-seven memories. I went through them with a pencil. #105
There were forty-five. #106
@if c5_kept_photo
  I'd got out the throat-sweet tin, and looked at the elbow until it was light. It knew what the plaster was for, and I didn't. #107
@elif c5_returned_photo
  Pinch had watched me do it. In the morning there was a spoon on my pillow, one of his best, with a cathedral on the handle. #108
@else
  Of course, I might have turned over two at once. #109
@end
I had thought it must be the ledger, or the elbow: all that finding out. If I told her, she would shut the box. #110
So I said "Mrs Ando", and she said "Good", and bent over the razor again. That was two people I had been kind to since Sunday. #111
Noemi (neutral): A hundred and eight. It's a long one. #112
@sfx tape-click
@ambience static
A door. A child's breath, sawing in and out. And then a man's voice, slow and furry with sleep, not at all close. #113
Tatsuo: Now then. #114
Tatsuo: Where's it broken, Noemi? Which gate? #115
The breath went in, and stayed there. #116
@sfx tape-click
@ambience hum
@music off
She had stopped it with her thumb. There was a good half metre still to go. #117
Noemi (neutral): Wind. #118
Itsuki: Noemi. #119
Noemi (neutral): Put "wind". It's mostly wind. #120
She hadn't heard him speak for seven years, apart from the cough. I'd thought that when we came to him she would play it until it wore through. #121
She pegged it on the furthest thread, behind the ladder, and came back and sat on her hands. #122
Noemi (smile): He sounds old, doesn't he? I'd been doing him younger. I'll have to adjust. #123
Itsuki: Shall we stop for today? #124
Noemi (neutral): I think I've got a bit of a razor headache. I might go and not touch the lever for a while. #125
I heard her overhead, walking round and round on the path. #126
She had been down to four millimetres. That night it was fifteen. #127

== paper-and-paste
@date 13 August
@bg bathhouse night
@music bathhouse-rules
@ambience crickets
On Okinose the dead come home on the thirteenth of August, and stay three nights. #128
Then they are seen off from the quay, with a lantern each, so that they don't hang about. #422
You make your own. Mrs Oda had the tables pushed together, and a pot of rice paste on the ring, and half the street was in there getting it in their hair. #129
Daigo (sad): It's his fourth attempt, and it's come out as a sort of hat. It's for a hamster, so there's no great pressure. #130
Oda (angry): Wet the bamboo first. Were you brought up in a cave? You, who's yours for? #131
Itsuki: My mother, I suppose. I was two. I don't know what she would like on it. #132
Oda (neutral): Morning glories. #133
Oda (angry): People do. It's a popular flower. Blue ones, and not so big. #134
I made them blue, and not so big. She stood behind me and breathed until I'd got the leaves right. #135
@hide daigo
@hide oda
Noemi had come for the massage chair, and for no other reason. She had never made a lantern. It would have been rude, she'd always said, with him only out. #136
But there was a frame on the arm of the chair that hadn't been there before. Every time I looked round it had one more side. #137
Noemi (neutral): It's a meat safe. #138
Itsuki: It's nice. #139
Noemi (neutral): It's only that I've told the government he's dead. They may check. #140
It was the worst-made thing I have ever seen. No two corners were the same. She'd been using the splicing tape. #141
The curtain of the men's side went back, and Koharu came out with her bucket. She got three steps past the chair, and stopped as though she had been shot. #142
Koharu (angry): What's that? #143
Noemi (neutral): Good evening, Spanner. #144
Koharu (angry): That'll go over in the first ripple. It's got no keel. You're a keel, and you've made a thing with no— Give it here. #145
Noemi (sad): It's for Grandpa. #146
Koharu's glove was already out. It stayed out. I remembered whose hands had been on the crank, and looked hard at my morning glories. #147
Koharu (sad): Then you'd better do it. I'll just hold it. I'll just hold it at the right angles. #148
@sfx door
Sayo (neutral): Mrs Oda, the Institute's boiler has failed, and I am told that you sell hot water by the— Oh. I shall come back. #149
Oda: YOU'LL SHUT THAT DOOR WITH YOURSELF ON THIS SIDE OF IT. #150
So she stood on the mat with her sponge bag. She looked at the ceiling, and the milk fridge. She lasted about twenty seconds. #151
Sayo (neutral): The candle is too high. The centre of mass should be below the waterline. #152
Koharu (angry): I know where the centre of mass should be. #153
Sayo (neutral): I was addressing the room. #154
Noemi (neutral): The room's got no scissors. #155
Sayo had scissors. She had them in the sponge bag, in a case. #156
It took them a quarter of an hour. Nobody said anything but "There" and "Not there". One held, one measured, and one stuck her tongue out. #157
They passed things without asking for them. At one point Koharu leaned back, and Sayo moved the paste pot before her elbow got there, not looking. #158
All round the room the talk had died away. Thirty people were staring at their own lanterns with their eyes swimming. #159
The three of them were on three sides of the low table. They'd left the fourth side clear, and kept putting the scissors down there, for nobody. #160
@choice #161
* [-2] Go and sit in the gap. #162
  It was just my size. I picked up the scissors. #163
  Koharu (surprised): What do you want, Mainland? You're in the light. #164
  Sayo (sad): I had not noticed the time. #165
  Behind me somebody dropped a jar. Noemi was staring at me in horror, and mouthing "Eyelid". In ten seconds there was nobody at the table at all. #166
* [0] Offer everybody a milk. #167
  I got them out of the fridge, and put the money in the saucer, and brought them over. #168
  Koharu (neutral): Who's the fourth one for? #169
  Itsuki: Me, I think. #170
  It had never come out even before. They drank them standing up, and remembered that they had things to do. #171
* [+5] Stay where I am, and keep Daigo talking. #172
  He'd been drawing breath to describe it. I asked him about the hamster's career, season by season, in a whisper. #173
  It bought them another ten minutes. Near the end Noemi said something, and there was a snort, and a small dry click that I think was Sayo. #174
  Noemi (smile): Thank you for the hamster. #175
  She said that later, on the stairs, out of nowhere. #176
@end
@hide koharu
@hide sayo
When they had gone, the lantern stood on the table by itself. It was perfectly square. You could have gone to Chile in it. #177
Noemi (sad): It's awfully good. It's going to go like anything. #178
Oda (neutral): You've to write on it. His name on the one side, and on the other what you want to say. #179
Noemi (neutral): How much room is there? #180
Oda (sad): Most people put "Thank you" or "Mind how you go". #181
Noemi did the name. Then she turned it round, and held the brush over the clean side until a drop fell off. #182
She said that she would take it home and do it there, where the light was worse. #183

== really-though
@date 14 August
@bg wall-walk night
@music off
@ambience pump
On Friday there was no moon and hardly any water. What was left lay in the streets, between the roofs. #184
We had the deckchairs out by half past eleven. It was too dark to see the mast. #185
Five to twelve came, and went. Far off there was a sucking noise, and a scrape, and another scrape. #186
@sfx crossing-bell
He was two minutes late. He did the nine, slowly, with a rest after the fifth. #187
Then, when we had already begun to fold the chairs, there was one more. It was very soft, hardly more than a pat. #188
Noemi (sad): Ten. #189
Itsuki: He might have lost count. #190
Noemi (sad): He never lost count of anything. That's him giving notice. #191
@echo bell koharu
  @bg low-quarter night
  @show koharu tearful
  She had dragged the boat the last sixty metres, up to her thighs in Dairy Street. Next week there'd be nothing but mud, and mud takes footprints. #192
  It was her own pump that had done it. She had mended the one thing so well that she'd broken the other. #193
  Nine was the signal. She hung there on the ladder, and thought that you couldn't just stop, not without saying. #194
  She did the tenth with the flat of her glove. #195
@end
@bg radio-booth night
@ambience hum
@music slack-water
She took the show very fast. She did the ghost story in four minutes, and cut the dredger off in its prime. #196
At ten to one she began the shipping forecast, and I sat back, as I always did. She could make "moderate or good" last as long as a toffee. #197
She read it without taking a breath. It was over at seven minutes to. #198
@music off
We both looked at the clock. #199
Noemi (surprised): Well, this has never happened. We seem to have got to Really Though. #200
Noemi (neutral): I'm afraid that it's not suitable for listeners. Here's the accordion. The Ring is holding. Good night, each of you. #201
The red light went out. She left her headphones on, and pulled the dead microphone a bit closer. #202
Noemi (neutral): I can only do it into this. Do you mind? You can be overhearing. #203
I turned my chair to face the egg boxes. #204
@music lanterns
Noemi (neutral): Good evening, and welcome to Really Though. My guest tonight is me. #205
Noemi (neutral): It says on the plaque that the siren tripped by itself. A lucky fault. It's been in a magazine. #206
Noemi (sad): There's only one rule about that lever. It's for when the Ring has broken. #207
Noemi (sad): It's not for if you think it might, or you're frightened. He made me say it every birthday. #423
Noemi (sad): I remember coming up the ladder. I had one boot. I remember looking all the way round, because he'd taught me to, at every gate, one to twelve. #208
Noemi (sad): And it was holding. It was the biggest sea I ever saw, and it was holding beautifully. There wasn't a cupful coming over. #209
Noemi (sad): I saw that. I'd like to be able to say that I made a mistake. And I got hold of the lever, and took my feet off the floor. #210
The accordion had run out, and the needle was going round and round in the last groove. #211
Noemi (sad): He came up in his vest. That's number a hundred and eight. "Where's it broken, Noemi? Which gate?" #212
Noemi (sad): And I told him something. I can see my mouth going. There's no sound on that bit, it's been taken out, like a page. #213
Noemi (tearful): But I know what I was like. I'd had a wolf that week already. It'll have been something really good. #214
Noemi (tearful): And he looked out of the window. He could see that it was holding as well as I could. And he got his torch. #215
Noemi (tearful): Because a keeper goes and looks. #216
Noemi (sad): I watched it all the way down the hill. He stopped at the water tank, and it swung round toward me. He was giving me a chance to own up. #493
Noemi (sad): Or he was changing hands. I do them on alternate nights. #494
Noemi (sad): He went down into the lowest place on the island, in the worst storm for nineteen years, and got everybody out of bed, sooner than tell me I was a liar. #217
Noemi (sad): And then the Spanner opened the gate. I've only known that since April. I suppose she heard the siren, and lost her head. So that's mine too. #218
Noemi (sad): And somewhere in all that water there was a boy, who ended up in a barrow. So I expect that's mine. #219
Noemi (tearful): Everybody says, what a mercy about the siren. They bring me aubergine. #220
Noemi (tearful): I did it for fun, Caller. I must have. I've been through every other reason, and there's nothing there. I wanted to hear him go down the stairs. #221
She blew her nose, off microphone. #222
Noemi (neutral): So I thought I'd better go on telling them. Lots and lots. Then if it ever slipped out, it'd just be one more. #223
Noemi (neutral): I've said it on the air, you know. Twice. Between the twin and the cormorants. "I killed my grandfather." I had a card to say it wasn't up to my usual standard. #224
Noemi (sad): That's all we have time for. The lines are open. #225
I had thought that she lied because she enjoyed it. She had been hiding one sentence for seven years, and had grown a whole forest to put it in. #495
There was a telephone on the desk by my elbow, and an extension on the wall by the door, for when she was making toast. #226
@choice #227
* [+5] Go to the extension, and ring in. #228
  @sfx telephone
  She let it ring three times. #229
  Noemi (tearful): Really Though, you're on the air. #230
  Itsuki: Long-time listener. I just wanted to say that I heard that, and I believe that you pulled it. I don't believe the fun. #231
  Noemi (sad): You weren't there. Well. You weren't taking notes. #232
  Itsuki: You'd lost a boot and not gone back for it. I've seen you go back for half a biscuit. #233
  There was a long crackle on the line, all four metres of it. #234
  Noemi (tearful): It was a good biscuit. Stay on, Caller. You don't have to say anything. Just don't hang up. #235
* [0] "You don't blame Koharu. Why is it different?" #236
  Noemi (sad): Because I wasn't in her at the time. It's much easier to be fair from outside. #237
  Itsuki: You renumbered three hundred records for her. #238
  Noemi (sad): She'd have had a reason. Her father says so. Nobody's ever said that I had one, they just say what a mercy. #239
  But she reached behind her, and I wheeled my chair back until it was within range. #240
* [-2] "It wasn't your fault. None of it." #241
  Noemi (neutral): That was quick. #242
  Itsuki: It's true. #243
  Noemi (angry): I've spent seven years on that, and you've marked it in a second and a half. You might at least have turned over. #244
  She took the headphones off, and hung them up, and straightened them. #245
@end
At one o'clock the grey set cleared its throat, and the voice gave the heights for Sunday and Monday. She took them down, with her face running. #246
It said that there was a disturbance a long way to the south, which was not yet anything. #247
I didn't get any wages that night. She said she was sorry, but she seemed to be out. #248

== the-melon
@date 15 August
@bg radio-booth day
@music off
@ambience cicadas
On Saturday there was a new notice at the foot of the tower. It said CLOSED, and didn't say what for. #424
I went up, with a melon. #425
The door was shut, and had something against it. From the sound when I pushed, it was the whole of the record library. #426
Noemi: There's nobody here. This is a recording. #427
Itsuki: I've brought a melon. #428
Noemi: Please leave it after the tone. #429
She didn't do a tone. #430
I sat down on the eighty-eighth stair, with my back to the door, and after a while I felt it give a little, as someone sat down against the other side. #431
@music nineteen-minutes
Noemi: I've been through it, and I don't think that I can see you again. It's nothing you've done. It's just that you've heard it. #432
Noemi: You'll be going about with it in your head. I'll be saying something about eels, and I'll look up, and there it'll be, looking out of your face. #433
Itsuki: What's it look like? #434
Noemi: Understanding. #435
Itsuki: I could wear a bag. #436
Noemi: It'd be an understanding bag. #437
I had got out the spanner, and was trying to open the melon with it. It isn't the right tool. #438
Noemi: I always thought that if I ever said it, there'd be a bang. I thought somebody would come. I'd a little case packed. #439
Noemi: And I woke up, and it was just Saturday. It's still true, and now it's not even private. #440
Itsuki: I've been making a list. #441
Noemi: Of course you have. #442
Itsuki: It's things that don't fit. One, the boot. Two, you were wet. #443
Itsuki: You said that he put the coat on you because you were wet, but you lived here. You'd have been in bed. #444
Noemi: I might have gone out to get in the mood. #445
Itsuki: Three. Mr Isobe said that the bell went, and then she turned the crank. She didn't lose her head at the siren. That was half an hour before. #446
The door said nothing. #447
Itsuki: Four. If he knew that it was a wolf, why did he take the bell key? You don't need a signal for nothing. Somebody was waiting for it. #448
Noemi: Stop it. #449
Itsuki: There's only one more. #450
Noemi: I said stop. I know what you're doing, and it's very well laid out. You think that I haven't had lists? I had one when I was thirteen that went up to twenty. #451
Noemi: You get to where it nearly all fits, and you think, perhaps I was good. And you have about an afternoon of that. #452
Noemi: And then you go to the place where the reason would be, and it's still empty, and you've got to climb all the way back down. #453
Noemi: I can't do the stairs any more, Caller. #454
Noemi: It's warmer just to have done it. #455
I looked at number five. It was that I had known her for six weeks. I crossed it out; it wasn't evidence. #456
Itsuki: All right. #457
Noemi: All right what? #458
Itsuki: You did it for fun. You're a monster. Do you want some of this melon or not? I've got it open, more or less. #459
There was a pause. #460
Noemi: What sort of monster? #461
Itsuki: I hadn't got as far as the sort. #462
Noemi: I've always seen it as having a lot of little legs. #463
Itsuki: It can have legs. It's still got a show to do at midnight, and there's sixty-odd bits of tape to go. #464
Noemi: You'd go on working for it? Knowing what it is? #465
Itsuki: I've asked around, and there's only the goats. #466
Something scraped. Records began to be moved, a few at a time, in order. #467
@sfx door
The door opened as far as one eye. It was swollen nearly shut, and it went over my face very thoroughly, looking for understanding. #468
I thought as hard as I could about gaskets. #469
Noemi (sad): That's not bad. Keep it like that. #470
Noemi (surprised): What have you done to that melon? #471
Itsuki: It's a nineteen millimetre. It needed a twenty-two. #472
We ate it on the floor, out of the wreckage, with two of Pinch's spoons. She spat the pips into the horn of an old gramophone, and hardly ever missed. #473
The lantern was on the desk, with its back to us. There was a brush beside it, still wet. #474
Noemi (neutral): I've done his other side. It took all night, and it's one line. #475
Itsuki: Is it the right one? #476
Noemi (sad): It's the one I owe him. He can take it off to Chile tomorrow, and then we'll both know where we are. #477
Noemi (neutral): What was number five? #478
Itsuki: It was just the boot again. #479
Noemi (smile): You're coming on, you know. That was very nearly invisible. #480

== the-quay
@date 16 August
@bg quay lanterns
@outfit noemi festival
@music lanterns
@ambience crowd
Sunday evening was so still that the harbour looked as if it had been poured and left to set. #249
Mr Hirano was minding the coat again. Noemi carried the lantern in front of her in both hands, with the written side turned in against her sash. #250
She had been shy with me since the melon, and very polite. She had twice asked me if I'd had a pleasant journey, meaning the stairs. #251
She wanted to get to the water without being seen. But the crowd had spotted the lantern, and was making a lane for it, so she went round behind the bins. #512
Somebody was there already. He was about six, in a stiff new sash, and was sitting on a crate with a lantern of his own, kicking it. #513
Boy: This is my place. #514
Noemi (neutral): We're from the council. We're inspecting the lids. #515
Boy: You're not, you're the wireless. Is that one for your grandad? Then do I still have to? #516
He turned his round. It said TATSUO, in crayon. #517
Boy: It's my name as well. I was in Mum when he knocked. Every year I've got to write it on and watch it go in the sea. #518
She knew every cat on that island. It came to me that I had never heard her mention this child, or seen her go down his row of prefabs. #519
Noemi (sad): No, I shouldn't care for that. #520
Boy: And I've got to say thank you for the siren. Mum says it went off all by itself, specially, so I could be born. #521
Noemi (sad): Does she? #522
Boy: Was he asleep? #523
Noemi (sad): Yes. He'd just gone off. #524
Boy: Was he cross? #525
Itsuki: I think I can hear your mother calling. #526
Boy: No, you can't. My dad's cross if you get him up for nothing. #527
I waited for the cormorants. The bamboo creaked a little, where she was holding it. #528
Noemi (sad): I don't know. I'm writing to him about it. #529
Boy: Yours is better than mine. Swap? #530
Noemi (neutral): You wouldn't like what it says. Give me your crayon. There, I've put "Old" in front, and now it's nothing to do with you. #531
He checked her spelling, and went off with it under his arm, without saying thank you for anything. #532
Noemi (sad): What a horrible child. I wish I'd met him sooner. #533
We were working our way along by the ice house, at about twenty to eight, when there was a crack from the direction of the harbour steps. #255
@sfx slap
Over the heads I saw Sayo Tokiwa, with her face turned sideways, and Koharu walking away from her very fast. It was too far to hear anything else. #256
Sayo stood a moment. Then she put her feet together, and looked down the steps, where her comb had gone. #257
Noemi (sad): Oh, no. And they'd been doing so well with the scissors. #258
Itsuki: What was that about? #259
Noemi (sad): I don't know. Nobody's written in. #260
She took half a step that way. But there were two directions to go in by then, and she stood with her foot out until both had closed up. #261
At eight the priest rang a small bell, and everybody crouched down. #262
I had expected it to be sad, and it was more like the end of a party. People were telling their dead to wrap up. Somebody's was being reminded about a key. #263
I put my mother in off the bottom step. I said that it had been nice to meet her. #264
I had no picture of her at all, from any side. But somebody had remembered that she liked blue ones, and had broken a rule to tell me. #505
She went straight out, with her morning glories, and I watched until I couldn't tell which she was. #481
The ebb had just begun. It took them all the same way, hundreds and hundreds, in a long gold crowd toward the harbour mouth. #265
A great many said Tatsuo Urabe. Every family from the Low Quarter makes two, one for their own and one for him. They've always done it. #266
Noemi (neutral): He'll be mortified. He'll think he has to write back. #267
She had gone to the very end of the slipway, away from everybody. She tucked up her hem, and lit the candle at the third match. #268
Noemi (sad): Well. Mind how you go. #269
She set it on the water and opened her hands. #270
@cg lantern #271
It went out about the length of an arm, and stopped. #272
It turned round once, as if it had forgotten something. Then it came back, and bumped against the stone by her foot. #273
Noemi: No, that way. With the others. #274
She gave it a push. It went a little further, and thought about it, and came back. #275
On both sides of it other people's lanterns were sailing past. A sort of hat went by, for a hamster. There wasn't a breath of wind. #276
Noemi: Go on. You've given notice. You can't do the tenth one and then hang about. #277
She tried it from the other side of the slip. She tried making waves with her hand. She took off a sandal and fanned it. #278
Bump. #279
Noemi: He won't take it. #280
Itsuki: It's an eddy. It's the shape of the slipway. #281
Noemi: He's read it, and he won't take it. #282
It had come round with the written side toward me. She'd had three days, and a whole square of paper, and it was very small, down in one corner. #283
It said, "There wasn't a wolf." #284
It was her confession. She had cried wolf, and he had gone and looked, and she was owning up at last. #496
People had begun to notice, and to look away, all together, as only Okinose can. #285
@choice #286
* [-2] Wade in and carry it out to the current. #287
  I got in up to the waist. It was a nine. I set it down among the others, and gave it a shove, and stood there shaking. #288
  It was back at the slip before I was. #289
  Noemi: Get out of the water. Get out, get out, what do you think you're doing? I can't have both of you in it. #290
  She had torn Mrs Oda's hem, coming after me. #291
* [0] "Give it time. The ebb's hardly started." #292
  We gave it time. The ebb got up to a good walking pace, and took away a crate, a cabbage leaf and the last of the other lanterns. #293
  Noemi: Any more science? #294
  Itsuki: No. That was it. #295
* [+5] "He never could let an error stand." #296
  She turned her head. #297
  Noemi: What error? #298
  Itsuki: I don't know. I'm only saying that the last time you handed in something he disagreed with, he rang a bell. #299
  Noemi: You think he's sending it back. For corrections. #300
  Itsuki: I think it's an eddy. But it's a very firm one. #301
  She made a noise that had a bit of everything in it. #302
@end
In the end the harbour was dark again, all but that one small square. Far out, beyond the mouth, there was a faint gold stain on the sea. #303
She crouched there with her arms round her knees, and the light coming up under her chin, and the lantern nudging and nudging at the stone. #304
Noemi: All right. All right, you stubborn old man. You can stay till the end of the month. #305
@cg off
@show noemi sad
She lifted it out, and it dripped all down her front. #306
@choice #307
* [set c6_lantern_window] "We could put him in the tower window." #308
  Noemi (sad): Facing the Ring. He'd want to keep an eye on it. #309
  Itsuki: He can have the cormorant's chair. #310
  Noemi (smile): There'll be words about that. #311
* [set c6_lantern_nail] "We could hang him on the empty nail." #312
  Noemi (surprised): That's for the key. #313
  Itsuki: He's got the key. #314
  Noemi (sad): So he has. Then it's only like hanging up the whole man. #315
@end

== the-last-lesson
@bg wall-walk night
@music nineteen-minutes
@ambience sea
We went home by the wall, the long way, with the lantern for a torch. She had forgotten to collect the coat. I didn't tell her. #316
It made a small, swinging room, and the moths came along in it with us. #317
Noemi (neutral): You didn't get a ferry. After Friday. I did wonder. #318
Itsuki: I looked at one. #319
Noemi (neutral): I thought that might be what did it. I thought, well, I've tried wasps, I'll try the truth. And you turned up next day with a melon. #320
Itsuki: It was going cheap. #321
Noemi (smile): It was free, Caller. Everything's free, you're the dead boy. #322
Somewhere about Gate Five she took my arm, by the elbow. I don't think she noticed which. #323
I've thought since that it was the best quarter of an hour of the summer. She had told me the worst thing she knew, and the sky was still up. #324
I thought that I had got to the bottom of her. I was actually pleased with myself. #325
Where the wall meets the tower's rock there are some outside steps, worn in the middle, before the real stairs begin. She slowed down. #326
Noemi (neutral): Let's do your lesson here. #327
Itsuki: We haven't done the show yet. #328
Noemi (neutral): I know. I've just got a feeling about here. We've never tried it in the right, in the open air, facing this way. #329
Noemi (neutral): You sit there. No, one higher, as if you'd come back down. #482
She arranged me. She moved my knee. She put the lantern down between us, and then moved that too, so that it lit my face from where a low sun would. #330
She sat on the step below, and had to slump, to be looking up at me. #331
Noemi (smile): That's it. That's exactly it. Now, it's a good night for it. Everything's open, with the dead going out. Things can get back to where they belong. #332
Itsuki: Small cold coin? #333
Noemi (neutral): Never mind the coin. Don't try. Just listen, and when it gets to the fifth bar, come in, as if you were showing me. #334
@music off
@sfx whistle
I had heard it every night for six weeks, and never until then had it been addressed to me. She did it quite softly, holding it out. #335
She got to the hitch in the fifth bar, and left a space. #336
And I did feel something. I felt how much she wanted it. I thought, if a person could whistle from that alone. #337
I wet my lips. I didn't try. I let it out. #338
@sfx whistle-fail
The candle leaned over, and stood up again. #339
Itsuki: Sorry. Hang on. That was nearly it. #340
@sfx whistle-fail
Itsuki: It's this kimono. Let me stand up. #341
Noemi (sad): No. #342
Itsuki: One more. I think if I— #343
Noemi (sad): It isn't there. #344
She said it quite calmly. She was looking at my face, all over, one part at a time. #345
Noemi (sad): It's not gone down the back. I've been telling myself that it would take, like a cutting, if I just kept on putting it in. But it doesn't go that way round. #346
Itsuki: It's only whistling. I've managed for eighteen years. I can always shout for a taxi. #347
@near whistle
Noemi (tearful): I'm sorry. #348
I waited for the rest. There was always a rest; she'd never in her life left a sentence out without its hat on. #349
Noemi (tearful): I'm so sorry. I'm sorry. I'm sorry. #350
Itsuki: If it's the siren, you've told me. It's all right. #351
Noemi (tearful): It isn't the siren. #352
Itsuki: Then what for? #353
She shook her head. She had told me that she'd killed her grandfather, and had made jokes in it. This she couldn't get as far as her teeth. #354
@farside whistle noemi
  @bg wall-walk sunset
  @show noemi sad
  It was one afternoon long. It was this step, and a low sun, and a boy of eight with a scab on his chin, saying, "No, look. Look at me. Like this." #355
  All the others had been of his back. He was always running on ahead. It was the only time that he had ever turned round and stayed. #356
  The hitch in the fifth bar was a hiccup. He'd had fizzy lemonade. She had been reproducing it faithfully for ten years. #357
  Everything, the voice in the wall had said. The other two had turned out their pockets on the spot. #358
  And she had thought: not that one. He's got so many. He'll never miss it. #483
  Then it had hung over the pool in figures a metre high, and she had sat down on the floor and taken it away from a hundred. #359
  Two point seven. She had looked it up. Out of a whole person, it came to about an arm below the elbow. #360
  @show noemi tearful
  Who knew what else had been in it? It might have been where he kept being brave in water. It might have been why he stood at the edges of playgrounds. #361
  So she had tried to pay it back by the only road there was, five minutes a night, in at the ear. #362
  And here was the part that she was sorry for. Just now, in the space in the fifth bar, when she had thought that it might really go across and leave her. #363
  She had held on. She had felt her fist close, in a sleeve she wasn't even wearing. She would do it again. #364
  @bg wall-walk night
@end
The moths went round. I had never been so close to somebody and had so little idea. #365
@choice #366
* [0] "Whatever it is, I forgive you." #367
  Noemi (sad): You can't. It's like signing a cheque with the amount left out. I could put anything. #368
  Itsuki: Put anything. #369
  Noemi (tearful): That's just the sort of thing that he'd— Put it away, Caller, before somebody takes it. #370
* [-2] "After Friday? What could be worse than that?" #371
  Noemi (surprised): Worse than that. #372
  Itsuki: That came out wrong. You can tell me, that's all. #373
  Noemi (sad): No, you're right. You'd think that would be the bottom, wouldn't you? With most people it would. #374
  She moved the lantern, so that it wasn't on either of us. #375
* [+5] "You can keep that one." #376
  She flinched as if I had thrown it. #377
  Itsuki: Whatever it is. You've given me nearly everything else. A person ought to have a spare room. #378
  Noemi (tearful): You don't know what you're saying. You have no idea what you've just said. #379
  Itsuki: No. I hardly ever have. #380
  She put her forehead down on my knee, and I held the key in her hair so that it wouldn't fall out. #381
* [+5 far whistle] "I like it better when it's yours. Do it again." #382
  Noemi (surprised): It isn't mine. #383
  Itsuki: You've had it longest. And I don't feel as if there's a hole there, you know. It's more like where I keep the lists. #384
  Noemi (tearful): You would have been so good at it. #385
  Itsuki: Then I'd never have got to listen. #386
  It took her three goes to get her mouth to hold the shape. She left out the hitch, for the first time, and then went back and put it in. #387
@end
@music low-quarter
After a while she sat up, and felt in her sash, and pulled out something on a string. She must have moved it from the coat on purpose, before we set out. #388
It was Mrs Oda's whistle, with the pea. #389
Noemi (sad): You'd better have this back. You've passed. It's an honorary degree. #390
Itsuki: What about my contract? #391
Noemi (neutral): I'm letting you off. No more lessons. #392
She hung it round my neck, and tucked it in, and patted the place. #393
Noemi (sad): If you're ever in any water, blow it, and I'll come and be no use. #394

== coat
@bg radio-booth night
@outfit noemi everyday
@music slack-water
@ambience hum
Mr Hirano had sent the coat up by the tram driver, with a bill. She got into it and pulled it up to her chin. #395
@if c6_lantern_window
  We put the lantern in the window, with a new candle. From the town it must have looked as if the tower had finally got a listener of its own. #396
@elif c6_lantern_nail
  We hung the lantern on the nail beside the logbooks. It was the first time that I had seen her look at that part of the wall without getting ready first. #397
@end
It was a gentle sort of show. People had written in to say who they'd seen off. Nobody mentioned the slipway, at great length. #399
There was nothing from Decimal Point about the harbour steps. The card just said that the writer had been given some feedback. #400
At the end she did the log. I saw her get as far as "Nothing to", and stop, and look at the lantern. #401
She put, "One lantern returned." #402
Noemi (neutral): I owe you for three nights. I'll do you the third ones, and you can have the others in stamps. #403
She told me about a boy in a paper crown, and a boy who was sick on a school trip. She told me about a teacher who let him touch her eyelid, for a dare. #404
I wrote them down. I had got to "eyelid" before my hand understood, and slowed, and I had to make it go on. #405
She didn't know that I had lost Mrs Ando. I had been so careful. #406
So how had she known to give her back? And how did she come to have her? #407
Noemi (sad): Have you got all that? #408
Itsuki: Yes. It's a good one. #409
Noemi (neutral): Eyelid. #410
She was looking right at me. She had been asking me every two minutes for six days, and she'd had it in her pocket the whole time. #411
Itsuki: Mrs Ando. #412
Noemi (sad): Good. #413
@hide noemi
@bg itsuki-room night
@music the-quiet
@ambience crickets
At home I got out the notebook, and turned to the page with no heading. It had run on to thirty pages by then. #414
I went down it with a ruler, reading only every third line. #415
The railings. The kite. The goldfish, the wheelbarrow, the bead. Page after page about a boy I'd wished I had been. #416
They weren't lies. They were mine. Each one had gone out of my head, and a night or two later she had sat there and told it back to me. #497
Then I got out my pay slips, and put the dates of the dives beside them. #417
It wasn't the ledger that was doing it, or the elbow. It was the dives. Every time I went into her mind, some of my childhood stayed there. #418
That was what the wasps had been for, and the goats, and all those ferries. That was why her hands bled. #498
I ought to have been frightened, and I did get round to it. But first I read the railings again, and thought: she put in the butter. #499
The next dive was in eight hours. I set the alarm. #419
