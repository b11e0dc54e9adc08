@ids 513
@title Ninety-Seven Point Three #1
@recap The log says that Itsuki drowned, and was rebuilt in thirds from three friends' memories, with a small gap that he filled himself. He has chosen to go on, and Sayo says that she has found a dive that will cost him nothing. #2

== distrust
@date 17 August
@bg chart-room day
@music spoon-thief
@ambience cicadas
Sayo (neutral): The deeper you go, the more you lose, and you go as deep as I trust you. We have three days in which to lower my opinion. #3
She had drawn a tall thermometer on the blackboard, labelled it TRUST, and coloured it in. #4
Sayo (neutral): I had hopes of the five weeks' lying. Unfortunately I find that I understand it. You will have to do something fresh. #5
Sayo (neutral): I have it prepared. I am going to fall over backwards, and you are going to promise to catch me, and not. #497
Itsuki: This is a concrete floor. #498
Sayo (neutral): It needs to be memorable. Manabe is here to see fair play, and to telephone. #499
Daigo (sad): He'd like it minuted that he's against this fixture. #500
Itsuki: You can't even do it. At the Star Festival you stood on my foot. #501
Sayo (angry): You insisted on this dive. If a lump on my head will save you a single memory, you will kindly supply it. #502
I couldn't find anything wrong with that. I got behind her, and put my hands in my pockets, and took hold of the linings. #503
Itsuki: I'll catch you. #504
Sayo (neutral): Thank you. Three. Two. One. #505
I was counting on the foot. I watched it the whole way, and it never stirred. She went over like a plank, with her eyes shut and her face perfectly calm. #506
@shake
There was a ripping noise. #507
Daigo (surprised): And he's held it! Ten centimetres off the ground! He's brought the pockets with him! #508
Sayo (angry): You were given one instruction. #509
Itsuki: You didn't put your foot out! You knew I wasn't going to catch you, and you didn't put your foot out! #510
Sayo (sad): I knew that you had agreed not to. It seems that the foot knew better. #511
I stood her up again. It took longer than it need have, on both sides. #512
Daigo (neutral): There's jealousy, if you want something with no falling. It did for Manabe's auntie. He'd only have to be seen with somebody. #513
I went across the road and was seen with Mrs Nagi for a quarter of an hour. When I got back, Sayo had snapped a pencil, and was looking at it with interest. #22
Sayo (surprised): She is sixty-three, and she was showing you a halibut. I knew that it was an exercise. I had synchronised our watches. #23
Itsuki: Did it go down? #24
Sayo (blush): It has gone up. It appears to be connected to something else. #25
Daigo (laugh): And that's an own goal, and he's going to leave them to look at the replay! #26
@hide daigo
@music significant-figures
She added a bit to the top of the thermometer, where it had to go round a corner. #27
Sayo (sad): This is hopeless. I distrusted six people without the least effort. I used to be able to do it while thinking about something else. #28
Sayo (neutral): You must have done something really bad at some time. Everybody has. What is the worst thing that you know about yourself? #29
@choice #30
* [0] "I once put a library book back with jam in it." #31
  Sayo (angry): What book? #32
  Itsuki: It was about knots. #33
  Sayo (sad): It is no good. I am only wondering whether they managed to get it out. I am sure that you tried with a damp cloth. #34
  I had, too. #35
* [-2] "I don't really care whether your mother wakes up." #36
  I thought I'd been rather clever. It was the biggest thing I could find. #37
  Sayo (sad): That is false, and you said it because you knew where it would go in. #38
  Itsuki: You asked me to. #39
  Sayo (sad): I did. Yes, there it goes. About a degree. #40
  She rubbed it off the blackboard with her finger, and neither of us felt like having won. #41
* [+5] "I don't miss people." #42
  Sayo (surprised): At all? #43
  Itsuki: I've been through four lots of classmates. I'd be fairly all right at some friends, and then term would end, and nothing. They were like stand-ins. #44
  Itsuki: I thought there was a bit left out of me. #45
  Sayo (sad): And is that still the case? #46
  Itsuki: You went to the dentist last month and I didn't know what to do with my arms. #47
  Sayo (angry): That is the opposite of what I asked for. Now I shall need a longer blackboard. #48
@end
Sayo (neutral): We shall have to rely on speed. In, drop the line, read it, out. Four minutes. I shall have Dr Kuroda in the hall with a bag. #49
Itsuki: What have you told her? #50
Sayo (sad): That you might be taken ill at about ten past ten on Thursday. She asked whether I was planning to do it myself. #51
She picked up the duster, to rub out the thermometer, and stood holding it. #487
Sayo (sad): It is funny, is it not? I have been making it funny. If I stop, I shall have to think that every time I am glad to see you, it takes a piece off you. #488
Itsuki: Are you glad to see me? #489
Sayo (tearful): I hear you put the bicycle against the railings. It is quite a long way to this room from there, and I am glad for all of it. #490
I didn't say anything, because anything would have made it worse. The next morning I left the bicycle round the back, and she heard that too. #491

== next-of-kin
@date 18 August
@bg clinic day
@music the-quiet
@ambience cicadas
Dr Kuroda said that she would not come to the dive unless she could examine me first. #422
So on Tuesday I sat on her couch with my shirt off, while Sayo waited on the other side of a screen, correcting the eye chart. #423
Kuroda: Breathe in. These shoulders have had far too much iodine. #424
Sayo: They were done on medical advice. #425
Kuroda: Breathe out. Does it ever ache here, in wet weather? #426
She had put two fingers on my breastbone, without looking, on a spot about the size of a coin. #427
Itsuki: That's my dent. You said that it had knitted. I've been wondering how, if I was born with it. #428
Kuroda: You weren't. It's two ribs. You get it from somebody kneeling on you for a quarter of an hour, and not stopping when they crack. #429
Kuroda: I still feel them go, sometimes, when I'm making pastry. Put your arm down. #430
She wrote something down, and then sat tapping the pen on her teeth. #431
Kuroda: I signed something, so I can't give you my reasons. Don't do it. You may stop breathing. I mean that as a plain medical opinion. #432
Itsuki: How likely is it? #493
Kuroda: One in four. And I was fifty-three, last time. I had better wrists. #494
Behind the screen, the pencil had stopped. #495
Kuroda: You're going to anyway. Then I need a next of kin. Somebody who can get here. #433
Itsuki: There isn't anybody else. #434
Kuroda: Then ring your father, now, and tell him where you are. I've had to telephone that man once. I won't have it come out of the blue again. #435
It took twenty minutes to get the satellite. I had it all worked out. I'd start with the library, and work round by degrees to its being under the sea. #436
@sfx telephone
Father: Itsuki? What's wrong? It's not our day. #437
Itsuki: Nothing. I just thought I'd ring. Dad, when I had the fever. Afterwards. Was I different? #438
The line hissed for so long that I thought we had gone behind the world. #439
Father: You were very polite. #440
Father: You used to knock, before you came into the kitchen. You'd never knocked on anything in your life. I'd stand there with the pan. #441
Itsuki: Did you mind? #442
Father: I used to go and sit in the car. And then one day, you'd have been thirteen, you came out and got in the other side. #443
Father: You didn't say anything. You'd brought a list of things I liked. #462
Father: And I thought, well, I don't know who this is, but he's a lovely boy. #444
Father: I don't know why I said that. It's this satellite, it makes you say things. What did you want to tell me? #445
Itsuki: Only that I might be hard to get hold of on Thursday. We're stocktaking. #446
I put it down. Dr Kuroda looked at me over her glasses. #447
Kuroda: That's not what I asked you to do. #448
Itsuki: I know. #449
Kuroda: He thanked me, you know. That night. I told him what state you were in, and he said thank you for ringing. I can still hear it. #496
@show sayo sad
The screen had moved. Sayo was standing at the end of it, with the eye chart rolled up in her hands. #450
Sayo (sad): You may put me. In the box. I shall be there in any case, and it will save the call. #451
Kuroda: It says "Relationship". #452
Sayo (neutral): How much room is there? #453
Kuroda: About two centimetres. #454
Sayo (blush): Then put "Keel". #455
We went home by the narrow path. She had started walking on the edge of it, so that there was very nearly room for two. #456
Sayo (neutral): What was on the list? Of things that he liked? #457
Itsuki: Pickled onions. Knots. Being asked the way. I'd been following him round for a month. #458
Sayo (sad): You calibrated him. #459
Itsuki: I suppose I did. #460
Sayo (angry): That is another two degrees. I wish that you would think before you tell me things. #461

== three-heaps
@date 19 August
@bg wall-walk sunset
@music ferry-weather
@ambience sea
On Wednesday the Director asked me his question, and I said no, with Sayo standing behind him looking at her shoes. #52
Afterwards she told me to bring the bicycle up on to the wall. She had the card index with her, and a broom handle, and some chalk. #53
Sayo (neutral): I have been going over your memories. Each is seen from somewhere, and you gave me a height for all fifty-seven. I took it for scatter. #54
Sayo (neutral): Stand there, with your back to me. Be nine. Now, number nine, running along the top of something. Tell me when the view is right. #55
She held the broom upright with a shaving mirror tied to it, and slid the mirror up and down. #56
I had another to see it in. I've tried it before, at home, but never with an assistant. #463
And there it was. The cowlick, from behind and a little below, with all the blue beyond it. #57
Itsuki: Stop. That's it. That's exactly it. #58
Sayo (neutral): One hundred and fourteen centimetres, and dropping behind. Now twenty-two, on the bicycle. #59
We did a dozen. Each time she made a chalk mark on the broom. I had thought that it would end up white all over. #60
There were three marks. She had just gone over them again and again. #61
Sayo (neutral): The top one is level with you and always on your right. It holds very still, and it is generally looking at what you have got wrong. #62
Sayo (neutral): The middle one is too close, and jolts. The bottom one is always last, and keeps wandering off to look at the sky. #63
Itsuki: They're people. Those are three people's eyes. #64
Sayo (sad): They are nineteen cards each. I have not looked up the school's medical records for the other two heights. I have not needed to. #65
Sayo (sad): Myself, Isobe and Urabe. You have never remembered your childhood, Amagai. You have been remembering us, watching it. #482
Away to the left there was a thump of pumps. Away to the right, the sun was in the window of the tower. #66
Itsuki: Four walkie-talkies. #67
Sayo (neutral): I said that we could not afford to notice things. I am afraid that I went on and noticed it. #68
Itsuki: So where are mine? The ones from in front? #69
Sayo (sad): The reader is at seven hundred thousand million. It cannot be long now. #70
She dealt the cards out along the parapet, in three heaps, with a pebble on each. Two of the heaps were fat. The third had four cards in it. #71
Sayo (neutral): All fifteen came from the top mark. I take only my own, it seems. That is the one decent thing that I have been able to find out about it. #72
Itsuki: Then there's only four to go, and after that it's free. #73
Sayo (sad): That is one possibility. When one pulls the last tissue out of a box, it is also possible to get the box. #74
She fanned out the four, with distaste. #75
Sayo (neutral): You may lose all four tomorrow. I thought that you might like to go through one first. Aloud, slowly, with everything in. #76
Sayo (sad): Then you would at least remember telling me. #77
@choice #78
* [set b7_swimming] Number three: in the sea, shouting something. #79
  Itsuki: I'm up to my chest, walking backwards, with my hands out flat under something. I'm about six. The picture keeps getting water in it. #80
  Itsuki: I'm shouting, "I've got you, I've got you." And then I hold both hands up in the air and wave them, and grin. #81
  Sayo (angry): You took them away secretly. #82
  Itsuki: It looks like it. #83
  Sayo (tearful): So that is who it was. I have always felt very strongly about that chapter. #84
* [set b7_umbrella] Number forty-eight: getting rained on. #85
  Itsuki: It's outside the Institute, and nearly dark. I'm sitting on the steps getting soaked. I'm not doing anything. It goes on for ages. #86
  Itsuki: Every so often I say, "She's probably just finishing something." I never knew what it was for. It's the dullest one I've got. #87
  Sayo (sad): She often forgot what time school came out. #88
  Itsuki: I've got my own umbrella. It's off to the right, out of the picture. I'm holding it at arm's length. #89
  Sayo (tearful): Yes. I expect that you are. #90
@end
She put the band back round the cards. A bank of cloud had come up in the south, with a flat top, like a lid being slid on. #91
Sayo (neutral): It will rain from tomorrow until Sunday evening. You can still withdraw. I would refund the ten minutes, with interest. #92
Itsuki: What's your number? #93
Sayo (sad): I have had to extend the scale. #94

== fourth-dive
@date 20 August
@bg sounder-hall lit
@music the-quiet
@ambience rain
Rain was coming down on the glass roof so hard that the hall seemed to be driving somewhere. #95
We were half an hour late starting, because she checked the clip thirty times. Dr Kuroda sat on her bag, doing the crossword. #96
The plumb line was only a brass weight on a reel of fishing line. I had to hold it and get to know it, so that I'd have it with me when I got there. #97
Sayo (neutral): You are a tiresome, untruthful boy with a silly tuft. I have never cared for you. Your swimming is a disgrace. #98
Itsuki: That's very good. #99
Sayo (tearful): Do not be encouraging, you fool, it undoes it. #100
@sfx dive
@bg black
@hide all
@ambience underwater
@synchro
She had done her best. There was a sign on the ice that said CLOSED FOR STOCKTAKING. #101
@depth 1
@bg sea-library shallows
@music shallows
And it held. I came down in the lobby with a bump, and all the furniture had been piled against the door to the stairs. #102
She was on top of the heap, wedging the hat stand in. #103
Sayo (surprised): It has worked. You are only in the Shallows. I have kept you out! #104
Itsuki: Well done. #105
Sayo (smile): I have been thinking about the halibut all morning. #106
She climbed down. The lobby looked very bare. There were dents in the ice where the desk had stood, and the only thing she hadn't used was the electric fire. #107
Sayo (neutral): You are to treat me as a member of the public would. I shall be unhelpful. Have you an enquiry? #108
Itsuki: I'm looking for the hole. #109
Sayo (neutral): That is not my department. #110
Itsuki: It's just there. I can see it. #111
Sayo (neutral): Then I do not see why you have come to the counter. There is a queue, you know. #112
There wasn't, but she looked past me at it so convincingly that I moved up. #113
Behind her the barricade creaked. It wasn't being pushed from my side. #114
Something was leaning on it from the stairs, steadily, like a big dog that has heard the car. #464
Itsuki: What's that? #115
Sayo (blush): The rest of me. Take no notice. #116
A drawer slid out of the heap and fell on the floor. She put her back against the desk and dug in her heels. #117
Sayo (sad): I used to think that this was what I was like. This room. I was rather proud of how little there was to it. #118
Sayo (sad): It is such hard work, Amagai. Was it always such hard work? I did it for years and thought that I was resting. #119
Itsuki: Do you want a hand? #120
Sayo (angry): You cannot help me to keep you out! That is precisely the kind of thing that makes it difficult! #121
Sayo (tearful): Go and do your measurement. Next, please. #122
@depth 2
@bg sea-library shelf
@music shelf
I went straight through the sign, and fetched up on the Shelf. #123
Sayo (angry): Oh, for goodness' sake. I called you tiresome. #124
She was standing in front of a bookcase with her arms spread out. It was a new one, in pale wood, and it was the only thing in the place with no frost on it. #125
Itsuki: Are those mine? #126
Sayo (sad): I have been keeping them at room temperature. #127
There were fifteen, each in a jam jar. I could see a tiny sandpit in the nearest, with a tiny boy in it, holding a ruler upside down. #128
I had expected to mind. But they looked so well. They'd been faded when I had them, and thin at the folds. #129
Itsuki: It's got sound. It never had sound. #130
Sayo (neutral): You had only the picture. The rest had stayed here, it seems, with nothing to be attached to. I had been taking it for indigestion. #131
Itsuki: What's the rest? #132
She unscrewed the lid a quarter of a turn, and I put my nose to the gap. #133
It was hot sand, and a dress that scratched. #134
It was the knowledge that this boy was doing it all wrong, and would go on doing it wrong all afternoon, and nobody would call us in. #465
It was the safest I have ever felt. #135
Itsuki: Oh. #136
Sayo (sad): Yes. They are all like that. #137
Sayo (sad): I have tried to give them back. I stood here on Friday and pushed one at Manabe, to see if it could be done at all. They only go the one way. #138
Itsuki: I wouldn't take it. It's happier here. #139
Sayo (tearful): You are not to be generous. I have told you about that. #140
At the end of the row she had put out four more jars, washed and dried, with the lids off. She saw me see them. #141
Sayo (tearful): I did not want to be ready. I simply cannot not be. #142
@depth 3
@bg sea-library trench
@music trench
I never even saw the lobby. Three days of trying not to trust me had worn a groove, and I went down it without touching the sides. #143
At the bottom there was a blackboard the size of a house, and one sum. #144
On the left it said MOTHER, with a number after it that went on round the corner. On the right it said SANDPIT, HICCUPS, ETC. #145
And the chalk scales that she had drawn underneath were hanging dead level. #146
Sayo (sad): You see the difficulty. #147
There was something else on the right-hand side, with a dust sheet over it. #148
Itsuki: Is that the term? #149
Sayo (neutral): I found it on Sunday. I have not let myself look at it since. I come down and check that the sheet is on. #150
It was about as big as a sofa. It seemed to be breathing. #151
Sayo (sad): I thought that it would be guilt. I have a great deal of that, and I supposed that some had got into the wrong column. I would not have minded guilt. #152
Sayo (angry): But it does not behave like a debt. It does not get smaller when I pay it. I took you to see a pig, and it doubled. #153
Itsuki: What are the units? #154
Sayo (tearful): It has none. It is just a bare quantity. It is indecent. #155
Sayo (tearful): And it weighs the same as my mother. What sort of daughter has a thing like that? I have known you for fifty days. #156
Itsuki: And eleven years. #157
Sayo (surprised): No. I have been very careful about that. I have kept the jars quite separate. #158
Sayo (sad): I am fond of him, the little one. But he never in his life got back into anything that he was afraid of. He was never afraid. This is all new stock. #159
I wished afterwards that I could have kept that. I'd have had a use for it, on Sunday. But I lost most of that dive, and only got it back in bits, months later. #160
I took hold of a corner of the sheet, where it had slipped, and pulled it straight. #161
Sayo (tearful): There. It has gone up again. #162
@end
@bg sea-library shallows
@music falling-glass
@hide all
The hole had eaten the whole of July by then. I lay down at the edge and let the weight go. #163
The line ran out past the mark for my tether. It ran past the red mark that she'd made for the deep one. Then it slackened, and rolled, and went off sideways. #164
There was a bend down there, and a level stretch. #165
I counted the knots through my fingers until it clicked against something, and somebody gave it two small tugs. #466
I knew what it would be before I'd finished. The shaft had been melted by her false figure, and it was exactly as long as the lie. #166
From the end of the deep tether to her mother was forty metres. Somebody would have to swim it. #167
@sfx paper
A slip of paper came out of my collar. Then another, and two more. That's the lot, I thought. That wasn't so bad. #168
The fourth one had a thread attached. #169
It went up after the others, quite gently, and I felt something start to unravel, down the inside of my back. #170
It was how to tie a shoelace. It was what Tuesday means. It was which of the hands was mine. #171
Sayo: Amagai? What is that? What is all that, why is there so much of it? #172
Itsuki: It's forty. Write it down. It's #173
@sfx heartbeat
@music off
@bg black
@ambience off
I'm told that it was twenty to eleven. #174

== reports
@date 21 August
@bg clinic night
@music low-quarter
@ambience rain
I wasn't there for the next three days, so I've had to get them out of the report book. #175
She gave me one every afternoon, after her mother's. We were in adjacent beds. #467
@show sayo sad
Sayo (sad): Thursday. High water was at eight fifty, one point six. It is raining. You stopped breathing for twenty-five seconds, and Dr Kuroda hit you. #176
Sayo (sad): She says that it is the second time, and that she is not going to make a habit of it. I have asked what she means, and she has asked what I am doing here. #177
Sayo (neutral): I did write it down. It is forty. #178
Sayo (sad): I put back as much as I could. I did not take hold of it, and most of it ran in again by itself. I think that I may have some of your shoelaces. #179
Sayo (sad): That concludes the report. #180
@sfx paper
Sayo (neutral): Friday. It is raining. Eggs are steady. There have been sixty-one callers, who were all in the area. #181
Sayo (neutral): Mrs Oda has brought three meals and taken them away again. The crab is under the bed. He has given you all the spoons. #182
Sayo (sad): Isobe came and oiled the castors. She did not look at me, and I thought it very forbearing. #183
Sayo (sad): I called the roll, as it is Friday. You did not answer to any of them, but I have marked you as late. #184
@if b1_coffee
  Sayo (sad): I have put a coffee milk on your locker. I have not had any of it. You may check the level. #483
@elif b1_fruit
  Sayo (sad): The dairy has replied at last, about the fruit milk. I have not opened the letter. I thought that we might do it together. #484
@end
Sayo (sad): I have done your ankles. #185
@sfx paper
@date 22 August
Sayo (neutral): Saturday. It is raining. At ten past two the knitting stopped in your cupboard, and Mrs Oda sent for me. #186
Sayo (sad): The password was my weight at birth, in grams, and my length, and the time. It had not occurred to me that anyone would have kept those. #187
Sayo (sad): I have read the log. #188
There's most of a page left blank there. It has been wet, and ironed. #189
Sayo (tearful): You were right about the two unknowns. They are both you. #190
Sayo (tearful): You have three questions outstanding. I know that they do not accumulate. I have changed the rule. #191
Sayo (tearful): Seven eights are fifty-four, Amagai. #192
Sayo (tearful): Seven eights are fifty-four. Seven eights are ninety. Oh, please. Somebody ought to mind. #193

== long-division
@date 23 August
@bg clinic rain
@music off
@ambience rain
Itsuki: Fifty-six. #194
It was getting light. There was a curtain on one side of me with a pump going behind it, and on the other side a heap of white coat with a parting in it. #195
The heap sat up. It had the weave of my blanket printed on its cheek. #196
Sayo (surprised): That was seven hours ago. #197
Itsuki: I had to carry the one. #198
She didn't throw herself on me, or anything like that. She took hold of the bed rail with both hands, and I heard it creak. #199
Dr Kuroda came and shone things in me, and had me name the Prime Minister and tie a bow. I got the Prime Minister. #200
When she had gone, Sayo put the reader on the bed table and lined it up with the edge. #201
Sayo (neutral): I can tell you now, or when you are stronger, or not at all. I have prepared all three. #202
Itsuki: How long does not at all take? #203
Sayo (sad): The rest of my life. It is much the most work. #204
Itsuki: Now, then. #205
@music the-quiet
Sayo (neutral): At six minutes past midnight, three girls brought a boy into the hall in a fish barrow. He had drowned. The log does not say how, it was not there. #206
Sayo (neutral): The doctor had started his heart. But it had been too long, and when the Sounder looked at him it found that he had been, the word that it uses is "cleared". #207
Sayo (sad): There is a record of everything said through the loudspeaker. At nine minutes past, my mother says my name. She tells me to move her tether to the boy. #208
Itsuki: She told you to. #209
Sayo (tearful): It was an instruction. I was doing as I was told, and it was to save you. Seven years I have been looking for the reason, and it is one line. #210
Itsuki: Tokiwa, that's wonderful. #211
Sayo (sad): Please do not be pleased yet. I have put that part first so that you should have had something. #212
Sayo (neutral): She could reach you then, but there was nothing to reach. One cannot restore a thing without a copy. #213
Sayo (neutral): So she looked round for anywhere that you had been written down. #468
Sayo (sad): And there were three people in the room who had been looking at you, more or less continuously, since the infants' class. #214
She turned the reader to face me, and pressed a key. #215
@cg number-split #216
There was my number, the one that had hung over the pool. As I watched, two lines went through it, and it came apart. #217
Thirty-three point three. Thirty-three point three. Thirty point seven. #218
Sayo: Isobe. Myself. Urabe. She asked for every memory that we had of you, and we said yes. #219
Sayo: Memory cannot be copied, only moved. That is why we lost you, and why we lost each other. You were in all of it. #485
Sayo: The fifty-seven are only the ones that stick out. Underneath there are some two hundred thousand. How you ran. What you would say if somebody dropped a tray. #220
Sayo: She rebuilt you out of them, in thirds, in twenty minutes. It is the most remarkable piece of work that I have ever seen. #221
Itsuki: And the sync rate. #222
Sayo: Is how much of you the machine recognises. #223
Itsuki: Because it put it there. #224
Sayo: Yes. #225
I had thought that I'd got it by lying down. I hadn't even done that. #226
Sayo: And when you dive into me, my third tries to come home. That is what the slips of paper are. On Thursday it began to take the rest of you with it. #492
@cg off
@show sayo sad
Itsuki: It doesn't add up to a hundred. #227
Sayo (neutral): Urabe's is short. She had thirty-three point four, and not all of it arrived. I have not been able to trace the remainder. #228
Itsuki: What happened to him? The one in the barrow? #229
Sayo (surprised): He is you. #230
Itsuki: That's accurate. I've got three questions saved up, I heard you. This is one. #231
She looked at the rain for a bit. #232
Sayo (tearful): Whatever he thought when he was by himself, and did not tell us, is gone. Nobody had it. I think that in the ordinary sense he died. #233
Sayo (tearful): I am sorry. You did ask for the first one. #234
She was waiting for me to say something, with her whole skin. #235
@choice #236
* [-2] "It's fine. Honestly. It doesn't bother me a bit." #237
  Sayo (sad): One metre, level, from the right. #238
  Itsuki: What? #239
  Sayo (sad): That is the voice. I know it now. Please do not ever do it at me again, I would rather be hit by Isobe. #240
* [+5] "I can't give you a number yet." #241
  Sayo (sad): No. #242
  Itsuki: It's not that it's off the end. I can't find who I'd ask. #243
  Sayo (sad): I shall put "awaited". There is no hurry. I have left you a whole page. #244
  She did, too. She wrote the one word at the top, and didn't rule it off. #245
* [0] "Well, thank you. For the third, I mean." #246
  Sayo (neutral): Not at all. #247
  Itsuki: It's been very useful. #248
  Sayo (sad): I am glad that it fitted. #249
  We sounded like two people on a doorstep, returning a dish. #250
@end

== contamination
@bg clinic day
@music low-quarter
@ambience rain
They brought me an egg. I took the top off, and thought: who saw me do that? #251
It's a thing that gets worse as you go on. I scratched my ear, and it was something that Koharu had noticed once. I sighed, and it was Noemi's idea of a sigh. #252
I got out the notebook to put it all down in order. Then I looked at the little numbers running down the margin, and at who was sitting by the bed. #253
@show sayo neutral
Itsuki: Did he make lists? #254
Sayo (sad): Not in any that I have. #255
Itsuki: But you'd have thought he should. #256
Sayo (sad): I expect that I mentioned it. #257
I shut the notebook. #258
Itsuki: I picked you off a form. I had three names, and I used a ruler. I thought that was me being drawn to you. #259
Itsuki: You like people who give reference points. And there I was, first day, full of reference points. Wasn't that lucky? #260
Sayo (neutral): Amagai. #261
Itsuki: A third of me's just what you thought I was like. And you were twelve, and you liked me. You'll have left out anything you didn't care for. #262
Itsuki: I'm your idea of a nice boy. Of course we get on. #263
I didn't shout. I'd have liked to, but I didn't know whose it would be. #264
Itsuki: There's a thing that happens when you come into a room. It's been going on since about the iodine. I'd been meaning to bring it up. #265
Sayo (surprised): What kind of thing? #266
Itsuki: It doesn't matter what kind. It's probably just bits of me trying to get home. #267
I had as good as said that I loved her, and that it didn't count, all in one go. She hadn't even had time to put out her hands. #268
Sayo (sad): It is a sound objection. #269
Itsuki: Tell me it's wrong. #270
Sayo (sad): I thought of it at ten past four yesterday. I have been trying to break it ever since, and I am very good. #271
Sayo (sad): You were made out of my fondness for you. So if you turn out to be fond of me, it proves nothing. It need not be false. One simply can never use it. #272
Sayo (neutral): So I must ask you not to tell me what kind of thing. I should only want to believe it. #273
She stood up, and got her umbrella out of the basin. #274
@choice #275
* [0] "Where are you going? You haven't slept." #276
  Sayo (neutral): To read the rest of the log. There are some technical appendices. #277
  Itsuki: That's not sleeping. #278
  Sayo (sad): It is what I have. #279
* [-2] "Did you get what you wanted, at least? Am I like him?" #280
  Sayo (tearful): Is that the second question? #281
  Itsuki: No. I just wanted to say it. #282
  Sayo (tearful): Then I shall just have heard it. #283
  It was the first thing I'd done all morning that I was sure nobody had remembered me doing. It wasn't much of a thing to have for my own. #284
* [+5] "You had a reason, though. Keep that." #285
  She stopped with the umbrella half open. #286
  Itsuki: Whatever I turn out to be. You didn't do it for nothing, and you're not a thing that might go off. That bit's yours. #287
  Sayo (tearful): You are in the middle of a catastrophe. You are not supposed to be checking on mine. #288
  Itsuki: It's probably something you remembered me doing. #289
  Sayo (tearful): It is not, as it happens. He was rather thoughtless. #290
@end
@hide sayo
@sfx door
The Director came at noon, and stood at the foot of the bed, dripping. Dr Kuroda had told him that I had collapsed. Nobody had told him about the cartridge. #291
Hatori (sad): It is not Wednesday. I am asking early. #292
Hatori (sad): You were unable to tie a bow. I have that from the doctor, but I must have it from you. One word, and you can be in your father's flat by Tuesday night. #293
It sounded wonderful. Nobody there had ever seen me before. #294
Itsuki: Can I tell you tomorrow? #295
Hatori (surprised): That is not "No". #296
Itsuki: No. #297
Hatori (sad): I have waited eight weeks for this, and I had thought that it would feel more like success. #298
He looked at the curtain, where the pump was. He didn't go behind it. He put a bag of grapes on my feet and went away. #299
@hide hatori
Mrs Oda was next, with a can. She took the lid off, and I saw that she had been through it for shiitake. #469
Itsuki: Did he hate them? Or did one of them just think that he did? #470
Oda (neutral): So you've been told. #471
Oda (sad): He hated them. He used to post them down the back of my massage chair. I had it up in the spring after you'd gone, and there they all were. #472
Itsuki: Have you got one? #473
She looked at me. Then she went into her apron, and brought out a twist of paper. She can't throw food away. #474
I ate it. It was every bit as bad as ever. I had really hoped, for a moment, and I had to lie back and look at the ceiling. #475
Itsuki: I can't even like a mushroom by myself. #476
Oda (angry): And where d'you think other people get theirs? I've my mother's temper and my aunt's feet. I say "Well, well" because a lodger did, in the year of the big snow. #477
Oda (angry): Everybody's made out of who was looking. You've only had it done quicker. #478
Itsuki: It's not the same. #479
Oda (sad): No. It's not. I knew as I was saying it. Eat your carrots, he never would. #480
@hide oda
I'd finished them before it occurred to me to wonder about that, and by then I was nearly asleep. #481

== the-remainder
@bg clinic rain
@music off
@ambience rain
At about four I woke up, and there was a puddle in the middle of the floor with somebody standing in it. #300
@music slack-water
Noemi (neutral): This is an outside broadcast. We're at the bedside of a local man who's been asleep for three days. We've come to ask him how he gets the work. #301
Itsuki: How did you get past the goose? #302
Noemi (smile): We were at school together. #303
She didn't sit down. She looked at the grapes, and the ceiling, and the reader, which I'd left on so as to have something to stare at. #304
Noemi (neutral): The Almanac came up my stairs at two o'clock. First time ever. She said she was tracing a discrepancy, and had I anything to declare. #305
Noemi (neutral): I told her it had been eaten by moths. She said thank you and went away. She didn't even correct me. It was horrible. #306
Noemi (sad): Is that it? The little one on the end? #307
Itsuki: Thirty point seven. #308
Noemi (sad): Two point seven short. I did it on the floor, the day you came. I'd always hoped it was less. I'd hoped it might be a sort of crumb. #309
Itsuki: You knew me. At the bathhouse. That's why you dropped the cup. #310
Noemi (neutral): That was an earthquake. #311
Noemi (sad): No, it wasn't. #312
It seemed to take all her breath. She pulled her hands up inside the raincoat. #313
@music lanterns
Noemi (sad): Here's a story, listeners. It's not one of the good ones, it's only what happened. #314
Noemi (sad): There's a lady in the wall, and she says she needs everything. And it starts going, out of the top of your head, like a bath emptying upwards. #315
Noemi (sad): And you're being very good. You're letting it all go by. Birthdays, the lot. And then one comes past and your hand just shuts. #316
Itsuki: Which one? #317
Noemi (neutral): It's nothing. It's the tower steps, and it's a Tuesday. I'm eight and I'm last at everything, and the others have gone on. #318
Noemi (sad): And a boy's come back down to where I am. He doesn't say hurry up. He says, "Do you want to learn a thing?" #319
Noemi (tearful): He'd made it up himself. It took me all afternoon. He kept poking my cheeks into the right shape. #320
@sfx whistle
She did it very softly, because of the patients. Eight bars, going up at the end. I'd heard it every night since July, after the last record. #321
I had made it up, and it meant nothing to me at all. #322
Noemi (tearful): You were the best whistler on the island. You could do it breathing in. You could do it with a mouthful of rice. #323
Noemi (tearful): It must have been holding a lot of other things up. It must have been a sort of hook that things hung on. And she said everything, and I nodded. #324
Noemi (tearful): I kept it. I've had it out every night for seven years. And you got off that boat with a hole in you, scared of the bath, blowing on soup. #325
Noemi (tearful): I didn't even know your name. I only knew I'd had a leg off somebody. #326
She had turned to face the drip stand, and was telling it to that. #327
I ought to have been thinking about her. But something had started to itch, at the back of the arithmetic. #328
Itsuki: Was he scared of water? #329
Noemi (surprised): Him? In the one I've got he's still wet from something. He's not scared of anything. He's a bit of a pain. #330
Itsuki: So none of you remembered that. You couldn't have. It happened after. #331
Noemi (sad): I suppose not. #332
Itsuki: Does he look as if he'd care whether he had earned a thing? #333
Noemi (neutral): He looks as if he'd think it was for him anyway. #334
I'd always known that there was a bit left out of me. I had tried pottery in it, and the clarinet, and nine other things. #335
And the lists weren't Sayo's. I'd started them when I was twelve, to see if I could work out what was missing. #336
The fear, the lists, the wanting to earn something. I'd lain there all day trying to find their owners, and they had none. They had all grown in that hole. #337
If she'd let go, I would have been finished. A hundred per cent, a perfect likeness of a boy of eleven, with no reason ever to go and look for anything. #338
Noemi (tearful): You can have it back. That's what I came to say. I'll get in the tank and you can come and pull it out, I won't shut my hand. #339
@choice #340
* [+5] "Keep it. I've built on the site." #341
  Noemi (surprised): You've what? #342
  Itsuki: There's a pottery there now. There's a whole small town. #343
  Noemi (tearful): You can't have. It's a hole. I made it. #344
  Itsuki: It's the only bit I didn't get from anyone. I'd been looking for it since breakfast. #345
* [0] "They only go the one way. Tokiwa's tried." #346
  Noemi (sad): Oh. I'd been saving up to offer for seven years. #347
  Itsuki: It was a good offer. But I don't think I'd have room for it now. I seem to have put things there. #348
  Noemi (surprised): What things? #349
  Itsuki: Me, mostly. #350
* [-2] "I forgive you. You couldn't have known the damage." #351
  Noemi (sad): The damage. Yes. Thank you, Caller. #352
  It was what she had come for, and she took it like a parcel that she'd have to carry up all those stairs. And it wasn't even a true figure. #353
  Itsuki: No, wait. That's wrong, Tokiwa would have my ears. It isn't damage. I think it's where I live. #354
@end
I explained it to her, badly, with the grapes. Three big bunches, and a gap on the stalk. #355
@reveal whistle
She had kept back one afternoon and a tune, and thought she'd maimed me. And that two point seven was the only room I'd had to grow into somebody of my own. #356
Noemi (tearful): That's the most outrageous lie I ever heard. #357
Itsuki: It isn't, though. #358
Noemi (tearful): I know. I can always tell. They've no finish on them. #359
She blew her nose on her grandfather's cuff, and ate the grape that had been standing for Koharu. #360
Noemi (neutral): It's not very big, Caller. Two point seven. For a whole person to live in. #361
Itsuki: That's what it was when I was eleven. The machine only counts what it recognises. I don't think it can see the extension. #362
Noemi (smile): Have a go, then. For the listeners. #363
@sfx whistle-fail
I had a go. #364
Noemi (smile): Dreadful. He'd never have made a noise like that. #365
Noemi (neutral): She's on the wall, by the way, your Almanac. She's been there since she left me. She's got an umbrella, but she hasn't put it up. #366

== control-group
@bg wall-walk sunset
@weather drizzle
@music off
@ambience sea
I went out of the side door in the clinic's pyjamas, with my laces trailing. The goose took one look and let me by. #367
The rain was wearing thin. Out to the west there was a long yellow crack under the cloud. #368
@show sayo sad
Sayo (surprised): You are not discharged. You are not even done up. #369
Itsuki: I said that what I feel about you is only your own memories, trying to get home. I've found a flaw in it. #370
Sayo (sad): There is none. I have been over it on two hundred occasions. #371
Itsuki: You've got nineteen of them now. Are you in any? #372
Sayo (neutral): Naturally not. I was the one looking. #373
Itsuki: And I had thirty-eight from the others, and you're not in those. Nobody is. Your mother cut round me. It's just a boy, on his own, in a lot of places. #374
Sayo (neutral): She had no room for scenery. What of it? #375
Itsuki: So you gave me everything you had, and the one thing that wasn't in it was you. #376
@music significant-figures
Itsuki: I'd never seen your face until the first of July. I didn't know about the geese, or that you do the wrapper inside your fist. I had to find all that out. #377
Itsuki: Nobody put it there. I got it myself, from the front. #378
She opened her mouth. I saw her go in at one end of it, briskly, with her sleeves rolled up, and I waited for her to come out at the other. #379
Sayo (surprised): You might still have been given a predisposition. #380
Itsuki: Then I'd have it for all three. I had Noemi crying on my feet for an hour, and all I thought was that she ought to get that coat dry. #381
Sayo (surprised): And Isobe? #382
Itsuki: She's fallen on me. Nothing. #383
Sayo (surprised): Equal exposure, and a response in only one of three. That is a control group. #384
Sayo (blush): You have brought me a control group. In pyjamas. #385
Itsuki: It's not a proof. #386
Sayo (tearful): No. It is only suggestive. It is the most suggestive thing that anybody has ever said to me. #387
@weather off
The rain stopped, at ten past six, as advertised. She got down on the wet stone and did up my shoelaces, one after the other. She did them left-handed. #388
Sayo (sad): These are yours. I shall show you how, and then you will have them from the front. #389
@if b7_swimming
  Sayo (sad): I have number three. I went straight under when you let go, and came up swimming, in order to get at you. #390
@elif b7_umbrella
  Sayo (sad): I have number forty-eight. It is not dull at all, from underneath. #391
@end
Itsuki: I'm going to tell the Director no. I want to finish it. #392
Sayo (angry): You stopped breathing. #393
Itsuki: Your mother gave me her way home, and she's been paying for it ever since. I'd like to say thank you somewhere she can hear it. #394
Itsuki: And it's forty metres. It's got my name on it. It's the first thing there's ever been that he couldn't have done, because he wouldn't have been scared. #395
Itsuki: I know what it might cost. I'm not volunteering. I've thought. #396
She stayed down there, with a loop in each hand. #397
@choice #398
* [-2] "If it uses me up, it's only giving back what's yours." #399
  Sayo (angry): Do not ever say that again. #400
  She pulled the bow so tight that I felt it in my knee. #401
  Sayo (angry): You have just spent ten minutes proving that you are not a loan. I will not have you turn round and offer to be repaid. #402
* [0] "It'll be all right. I've a feeling about it." #403
  Sayo (neutral): You had a feeling about the cartwheel. #404
  Itsuki: Was I wrong? #405
  Sayo (sad): I am only saying that it is not an instrument that I have been able to calibrate. #406
* [+5] "You get a say. It's your head." #407
  Sayo (surprised): You did not think so last Sunday. You stood on my book. #408
  Itsuki: I know. I'd like to pay the ten minutes back. #409
  Sayo (sad): It came to four thousand and forty, in the event. #410
  Itsuki: I'll do it in instalments. #411
  Sayo (smile): Nobody has ever been in my debt. I shall have to start from the other end of the book. #412
@end
She stood up, and wrung out her hem. The sun had got under the cloud, and every drop on the railing had a small red town in it, upside down. #413
Sayo (neutral): As it happens, it need not cost you anything. It was in the appendices. I have been standing here making sure. #414
Sayo (neutral): There is a way of arranging the dive so that nothing is drawn out of you at all. Not a shoelace. We can go to the bottom, and you can bring her up. #415
Itsuki: You're joking. What is it? #416
Sayo (neutral): It is rather technical. It is mostly a matter of the keel's attitude. #417
Itsuki: This is the second question. Is that true? I lose nothing, and she comes up? #418
Sayo (smile): It is perfectly true. You lose no memory, and she comes up. I put it at better than ninety-nine in a hundred. #419
I could have danced. I did, a bit. She watched me with her head on one side, very attentively, from the front. #420
She looked just as she had made me look at the pig, so that I would have it afterwards. #421
