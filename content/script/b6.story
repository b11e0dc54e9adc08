@ids 533
@title Residuals #1
@recap Sayo found out that the dives are taking Itsuki's memories, and stopped them. She told him that she pulled her mother's tether; what she told Koharu on the quay, to be slapped for it, she will not say. #2

== cancelled
@date 10 August
@bg sounder-hall lit
@music okinose-morning
@ambience hum
On Monday at ten I was sitting on the edge of the pool in my trunks, with twenty-one days to go, and the other cradle was empty. #3
She had never been late for anything. The technician and I kept looking at the clock, to see what was wrong with it. #4
@sfx pinch
At five past, Pinch came in with a memorandum. #5
"Today's dive is cancelled owing to the condition of the water." #6
Technician: What's the matter with it? #7
I put my foot in. It was in its usual condition. #8
@bg chart-room day
@music significant-figures
She was at her desk with her back to the door, ruling lines on a sheet of paper that had come with lines. #9
Itsuki: What's wrong with the water? #10
Sayo (neutral): It is wet. I do not say that that is new. I say only that the cancellation is owing to it. #11
Itsuki: We were going to drop a plumb line down the hole. You said it was the most important measurement of your life. #12
Sayo (neutral): Manabe can fetch the forecast out of Urabe. It will have a walrus in it, but the Board will take that off. #13
Itsuki: Are you ill? #14
Sayo (neutral): No. #15
Itsuki: Is it the watch? Or Saturday, under the shelves? Because if I did anything with my face— #16
Sayo (blush): Your face was within normal limits. #17
Sayo (neutral): I got up this morning with every intention. I walked to the hall. I got as far as the door, and I found that I had gone past it. #18
Sayo (neutral): I turned round and went past it again. I have been up and down that corridor six times. I thought it best to issue a memorandum. #19
Itsuki: Why? #20
Sayo (angry): I cannot account for it. #21
She meant that literally. The grey book was open beside her, and I could see that she'd been trying. #22
On the blotter were my fifty-seven cards, dealt out into two heaps. She put a chart over them, not very quickly. #23
Itsuki: This is the question. What are the two heaps? #24
Sayo (neutral): Ask another. I have not finished checking, and I hope to be wrong. #25
Itsuki: You've never hoped that before. #26
Sayo (sad): No. It is horrible. How do people stand it? #27
The watch ticked. She had taken to wearing it with the face on the inside, so that it couldn't see her. #28
Itsuki: Well, what shall I do? I'm paid until one. #29
Sayo (neutral): You might go and look at something. Go and look at it properly, from the front, so that you will have it. #30
Sayo (neutral): They say that there are roofs coming up in the Low Quarter. That would be a good one. Or have an ice. #31
@choice #32
* [0] "Fine. I'll go and have a day off, then." #33
  Sayo (neutral): Good. #34
  I got as far as the steps. When I looked round she was three paces behind me, with her hat on. #35
  Sayo (neutral): I am going that way. #36
* [+5] "I'll need an audible warning." #37
  Sayo (sad): I am not good company. I may not say it with any conviction. #38
  Itsuki: The by-law doesn't mention conviction. #39
  She looked at the chart with the two lumps under it. #40
  Sayo (neutral): It does not. It is a very humane by-law. I shall get my hat. #41
* [-2] "We haven't got time for moods. Think of your mother." #42
  The ruler stopped. #43
  Sayo (angry): I beg your pardon. Think of whom? #44
  Itsuki: I only meant that there's three weeks— #45
  Sayo (angry): Twenty-one days and fourteen hours. If you ever find a moment at which I am not thinking of her, Amagai, do let me know. I should like to see it. #46
  She came anyway, in the end. She held on to the rack instead of my shirt. #47
@end

== roofs
@bg low-quarter roofs
@music low-quarter
@ambience pump
It had all come out on Sunday. It wasn't the dry summer. #48
Koharu Isobe had been pumping out the Low Quarter at night, by herself, with a thing that she'd built out of a tram. #461
The Director had gone down to forbid it, and had come back having lent her six more. #49
So now there were roofs. They stood about in the brown water in rows, furred with weed, with crabs leaving by the gutters. #50
Half the town was along the embankment, not saying much. Now and then somebody would point, and somebody else would say no, that's the Satos', we're the next. #51
@show sayo neutral
Sayo (neutral): So that was the welder. Fourteen kilowatts. I was very close. #52
Sayo (sad): She has been trying to lift the sea out of a town with one pump. I cannot think why. She was eleven. It is not as if it were her fault. #53
Hirano: That's mine, with the cormorant on. Morning, Miss Tokiwa. Morning, young... man. #54
He was in a wheelchair with a net over his knees, still mending. #55
Sayo (neutral): How is the hip, Mr Hirano? #56
Hirano: Oh, I keep off the fourth step. It's in my stars. #57
Hirano: I left a kettle on, you know. I've been thinking about it for seven years. I'll be glad to get in and see to it. #58
We wheeled the bicycle along to where there weren't any people. From there you could see down what had been a street, with a mast at the end, and a bell on it. #59
Two roofs stood side by side, so close that their gutters touched. Mrs Oda was on the bank above them, in her apron, with her hands rolled up in it. #60
Itsuki: Which is hers? #61
Sayo (neutral): The left. The other belonged to a widower with a boat. He sold it and moved inland. I believe that he is on the cable ships now. #62
Itsuki: That's a coincidence. My dad's on the cable ships. #63
Sayo (sad): It is a large industry. #64
There was a skylight in the right-hand roof. I thought, that sticks, you have to thump the corner. Then I thought, they probably all do. #65
Sayo (neutral): Are you looking properly? #66
Itsuki: Yes. #67
Sayo (neutral): From where? #68
Itsuki: From here. From inside my head. All the ones since the fever are like that, I told you. #69
Sayo (neutral): And those are all sound? The ferry, the jars? You have the tub? #70
Itsuki: I've got every second of the tub. #71
Sayo (sad): Good. That is something. It is only the old stock, then. #72
Itsuki: What is? #73
Sayo (neutral): I was thinking of the chemist's. Let us go and look at something else. #74
She took me round the whole island that day. We looked at the lighthouse. We looked at a tree that had been struck by lightning, and a pig. #75
At each one she stood me in front of it and waited, and said, "Have you got that?" #76
@date 11 August
@bg quay sunset
@music nineteen-minutes
@ambience sea
On Tuesday we did the inside of the tram depot. Then she marched me to the end of the quay, where two fish boxes had been set out, facing west. #77
Sayo (neutral): It begins in three minutes. I have chosen this evening because of the dust in the upper air. This is a peach. You are to eat it during. #491
It was a very good sunset. The whole harbour went the colour of the peach, and the boats lay in it without moving. #492
Sayo (neutral): Describe it back, please. #493
Itsuki: Orange. Some boats. A person on my right with the sun coming through her ear. #494
Sayo (angry): I am not part of it. I shall move. #495
Itsuki: Leave it. I've never had one with somebody else in. #496
She had half got up. She lowered herself on to the fish box again, and held extremely still until the sun had gone, so as to come out clearly. #497
Sayo (sad): Have you got that? #498
Itsuki: I've got it. #499
I had, too. I'd have enjoyed it more if it hadn't been so much like watching someone fill sandbags. #78
@choice #79
* [set b6_pig] Tell her the pig was the best. #80
  Sayo (surprised): Better than the sunset? The sunset took a great deal of arranging. #81
  Itsuki: You scratched it with your slide rule. #82
  Sayo (blush): You were supposed to be looking at the pig. #83
* [set b6_peach] Tell her the peach was the best. #84
  Sayo (neutral): It came from the mainland. I had it sent, in a box with its own straw. #85
  Itsuki: You had juice on your cuff, and you hadn't even had any. #86
  Sayo (blush): I had tested a second peach. You were supposed to be attending to your own. #87
@end

== inquiry
@date 12 August
@bg sounder-hall lit
@music three-burglars
@ambience hum
On Wednesday the Director held his inquiry into the burglary, at a card table by the pool. Exhibit A was on a saucer. #512
Hatori (neutral): One bar of soap, of ninety grams, with the corners chamfered. Four items missing. Before I proceed, Mr Abe has asked to make a statement. #513
Mr Abe stood up. He put his cap on the table, and his torch in the cap. #514
Guard: I was on the roof, sir. Nobody put it in my head. I went up because I wanted to, and it was lovely, and I think I'd better go now. #515
Guard: The torch sticks. You have to give it a little shake. If you'd tell the next man. #516
He didn't look at Sayo. He had clearly been practising not looking at her all morning. #517
I knew this bit. I'd stood beside her for it in the bathhouse, and again at Gate Nine. I looked at the floor, to give her somewhere private to fail. #518
Sayo (angry): Director, it was I who— #519
Hatori (angry): The inquiry is not taking questions. #520
Sayo (surprised): It is not a question. I chamfered that— #521
@sfx clank
He had pushed the saucer off the table. He did it quite slowly, with one finger, looking straight at her. #522
Hatori (neutral): The exhibit has fallen, and I missed your remark. Note: any employee heard to admit entering the archive is barred from this building. #523
Sayo (tearful): I know that. He is not to give you his torch. I have let it happen once, and I will go on saying this until you run out of crockery. #524
@music the-quiet
There was only the cup left. The Director looked at it, and drew his papers toward him. #525
Hatori (neutral): I find that Mr Abe was on the roof by my order, watching for sparks. I find that the shelves fell owing to a firework. I have some experience of findings. #526
Guard: Was I, sir? Shall I be next year? #527
Hatori (neutral): Annually. Take your hat. #528
When he had gone, Sayo was still standing there with the rest of her sentence. #529
Sayo (angry): I had got it out. I had got as far as the verb. #530
Hatori (sad): You had. I was very proud not to hear it. #531
Hatori (neutral): If a person had taken a certain cartridge, she would find it enciphered. She might get it open in time. I would ask her not to read it alone. #397
Sayo (sad): Is it as bad as that? #398
Hatori (sad): It is the finest thing that I ever saw anyone do. I have not been able to look at a wheelbarrow since. #399
Hatori (neutral): A separate matter. You did not dive on Monday. I have had a memorandum about the water. #400
Sayo (sad): I cannot add to it. #532
Hatori (neutral): I do not ask you to. I have had it framed. Amagai, it is Wednesday. #533
I'd said it five times by then, and it had got quite smooth. But I had never had to say it with her standing next to me, not breathing. #408
Itsuki: No. #409
Hatori (sad): No. Mind the step. #410
@hide hatori
In the corridor she walked along beside me with her hands behind her back. #411
Sayo (neutral): That is a curious observance. He says that it is Wednesday, and you deny it. #412
Itsuki: It's a sort of joke we have. #413
Sayo (sad): You say it in just the way that you say "Present". #414

== residuals
@date 13 August
@bg chart-room night
@music off
@ambience crickets
Thursday's dive was cancelled owing to Thursday. #88
That evening Pinch brought another note. "Roll call has been brought forward. Please do not revise." #89
She had put the lamp on the floor, so that the room was mostly ceiling. The chair was cleared. There was no tin. #90
Sayo (neutral): Do you know what a residual is? #91
Itsuki: Something left in a pan. #92
Sayo (neutral): It is the difference between what one expected and what one got. There always is one. It is how one knows that the world is really there. #93
Sayo (neutral): A man once grew peas, and published how many came up wrinkled. He was found out seventy years afterwards. His figures were too good. #94
@sfx paper
@music the-quiet
She laid a sheet of graph paper on my knee. #95
Sayo (neutral): This is number two, the radish. Six Fridays. A metre and a half, two metres, a metre, "about from here to the sink". You wander like a cow. It is lovely. #96
Sayo (neutral): This is number six. #97
It was six dots in a dead straight line. #98
Sayo (neutral): "One metre, level, from the right." Not a word different, since the tenth of July. You even breathe in the same place. #99
Sayo (sad): I told you myself that a real memory is never the same twice. I said it that very morning. I then listened to you prove it, and gave you a caramel. #100
Sayo (sad): You have not got number six. You have lost it, and you have been reciting my own card back to me. #500
She put down another sheet, and another. She had done them all. #101
Each line wobbled along for a week or two, or four, and then went flat. #462
Sayo (neutral): I make it fourteen gone. #102
Itsuki: Fifteen. There's one I never could do the same way twice, even off the card. #103
Sayo (sad): Fifteen. #104
I had thought that being found out would be a relief. You do think that, beforehand. #105
Itsuki: What made you look? #106
She took the tin out of the drawer after all, and put it down with the label toward me. #107
Sayo (neutral): Number thirty-one. You are under a table, writing, and you cannot see what, because your hand is in the way. #108
Sayo (sad): On Sunday I saw you move your hand. #109
I looked at the label. Every stroke had been smeared by the hand that wrote the next. I've had ink on the side of that hand all my life. #110
Sayo (sad): It is our kitchen table. You say that she will never look in there, as she cannot even do buttons. You have a tooth out. #111
Sayo (sad): They are not being destroyed, Amagai. Each one that you lose comes to me, and I remember being there. #508
Sayo (sad): I have all fifteen. I thought that I had simply been over the cards too often. I was so pleased with my imagination. I had not known that I had one. #112
Itsuki: I grew up inland. #113
Sayo (neutral): I do not think that you can have. #114
Itsuki: Why would I remember it from where you were sitting? #115
Sayo (sad): That has not been determined. The answer is in the log, and the log is in your cupboard, being knitted at. #116
Sayo (angry): Five weeks. I asked you for one thing. I stood under a street lamp and asked to be told if you forgot anything, however small. #117
Sayo (angry): I believed those figures. I went home on Fridays and slept. Why did you do it? #118
@choice #119
* [-2] "I did it for you. I didn't want you to worry." #120
  Sayo (angry): Do not dare to put it on my page. #121
  Itsuki: It's true. #122
  Sayo (angry): I told you on the first day not to give me figures to make me comfortable. Well, I was comfortable, Amagai. I was comfortable while I ate you. #123
  She had to go and stand by the map chests. #124
* [0] "Regulation Nineteen. They'd have sent me home." #125
  Sayo (neutral): That is why you did not tell the Director. I am not the Director. #126
  Itsuki: You'd have had to tell him. #127
  Sayo (sad): Would I? You have seen me with an envelope. I think that you were afraid that I would not. #128
  I hadn't known that I was, until then. #129
* [+5] "I wanted to stay. It was shabby." #130
  She had a whole page of reply ready, I could see the corner of it. She looked at it, and it didn't fit. #131
  Sayo (sad): It was. #132
  Itsuki: I liked being the one who reports his errors. So I didn't report it. #133
  Sayo (tearful): I am angry. It is about a nine. #134
  Itsuki: When will it be six? #135
  Sayo (tearful): I shall let you know. I will see you on Monday regardless. That is how it goes, is it not? Both. #136
@end
She gathered up the sheets and knocked them straight. #137
Sayo (neutral): They go when you dive. Two or three each time, and more as you go deeper. So there will be no more dives. #138
Itsuki: There's eighteen days. #139
Sayo (neutral): I know how many days there are. #140
Itsuki: It's a sandpit and some hiccups! She's a whole person! #141
Sayo (angry): I know! I have done it as a sum! It is not even close, my mother wins by about four thousand to one! #142
Sayo (tearful): And I get to the door of the hall and I go past it. So there is a term missing, on your side. It must be enormous, and I cannot find it anywhere. #143
Sayo (tearful): I have been through the whole book. Please go home, Amagai. I cannot look for it with you sitting there. #144

== manabe
@date 14 August
@bg sounder-hall lit
@music spoon-thief
@ambience hum
On Friday I came in to find Daigo on the edge of the pool, in three towels, with frost in his eyebrows. #145
Daigo (sad): He was told it was a routine substitution. He was told to bring a scarf. #146
Itsuki: She dived with you? #147
Daigo (sad): Four times since six o'clock. She's gone to be sick, and then we're going again. #148
Daigo (neutral): It's a lovely lobby. He's seen a good deal of it. She keeps saying, "Go toward the hole, Manabe," and he keeps bouncing off the umbrella stand. #149
Daigo (surprised): She's tried trusting him, you know. She had a card with his good points on. She was reading it out as they went under. #150
Itsuki: What were they? #151
Daigo (neutral): "Punctual" and "Floats". #152
I sat down next to him. I was jealous, of Daigo, who had frost in his eyebrows and had never done anybody any harm. #153
Daigo (neutral): Can I say something off the record? Not as Manabe. #154
He took off one of the towels, to show that he meant it. #155
Daigo (neutral): I don't know what's going on. I never do. But I've been in all three of them now, and you notice things. #156
Daigo (sad): They've all got a gap. Isobe's got a table laid for one more than there's fish. Urabe's tram stops where there isn't a stop, and waits. #157
Daigo (neutral): And hers has got a little electric fire. I went to warm my hands, and she said, "That is reserved." #158
Daigo (neutral): She's scared stiff, mate. She keeps looking at the door. She'd sooner make herself ill with me than hurt you a bit. #502
Daigo (sad): I wouldn't mind somebody being that stupid about me. That's all. Don't waste it being sorry for yourself. #503
Daigo (laugh): So he doesn't think your place in the side's under threat! And that's all from him, back to the studio! #159
@sfx door
@music falling-glass
She came in holding on to the wall. Her lips were blue. #160
Sayo (neutral): Amagai, you are not on the roster. Manabe, I have thought of a third good point. We shall go again. #161
Daigo (sad): Is it "Doesn't complain"? Because he was about to. #162
Itsuki: What's the limit for a keel? In a day? #163
Technician: One. #164
Sayo (angry): That is advisory. He reached the rope last time. If I can gain two metres a dive, and do six a day— #165
Itsuki: He's thirty-one per cent. You told me that it'd take ninety to get through the floor. #166
Sayo (angry): Then I shall use him three times! #167
She heard it. I've never seen anyone look so frightened by a piece of arithmetic. #168
Sayo (surprised): That is not how percentages work. #169
Itsuki: No. #170
Sayo (surprised): I said it quite confidently. #171
Daigo (neutral): He's going to go and see if there's any soup. #172
@hide daigo
@music low-quarter
She let herself down the wall until she was sitting on the tiles. I got the sandwich out of the locker and took the paper off. #173
Sayo (sad): I thought that if it did not have to be you, I need not find the term. #174
Itsuki: You could just ask me. I'd say yes. #175
Sayo (sad): I know that you would. You would say it before I had finished. You said it to a letter. #176
Sayo (sad): You would go on saying it until there was nothing left of you to say it with. One cannot call that asking. #177
Itsuki: They're my memories. #178
Sayo (neutral): I have been wondering about that. They seem so very much at home. #179
She ate a corner of the sandwich. #180
Sayo (sad): I had number fourteen last night. You are asleep on the protractor, and I have finished the test, and I have twenty minutes with nothing to do. #181
Sayo (tearful): And I spend them all on that. I do not even check my answers. Nobody told me that I had ever been so idle, or so well. #182
Sayo (tearful): That is what is so disgusting. You lose them, and I enjoy them. #183

== the-lesson
@date 15 August
@bg wall-walk noon
@music ferry-weather
@ambience sea
Saturday was a swimming day. I didn't suppose that it still was, with her at nine and the dives stopped, but I went down the outer steps at six in case. #415
She was there with the washing line, standing a good deal further off than it required. #416
@show sayo neutral
Sayo (neutral): I am not speaking to you, except in metres. #417
Itsuki: All right. #418
Sayo (neutral): Twenty-one, last time. #419
@sfx splash
I did twenty-three, and swallowed a good part of the last one. #420
When I had waded back she was sitting on the bottom step, with the red wool in her lap, not tying it on. #463
Itsuki: Why are we still doing this? If I'm not diving, it doesn't matter what the card says. #421
Sayo (neutral): Twenty-three. #422
Itsuki: That's not an answer. #423
Sayo (angry): It is extremely difficult to convey anything in metres. I am suspending it. #424
Sayo (sad): I have been through everything that I have done to you, looking for one item that was not for my own purposes. I thought that this might be it. #425
Sayo (sad): But it was so that I could sleep. It was for the nought. Even the peach was so that I should feel less like a tapeworm. #426
Sayo (neutral): So I have come to see whether I would still turn up when there was nothing in it for me at all. #427
Itsuki: And you have. #428
Sayo (angry): Yes, and it is ruined, because I wanted to. I was awake at four, looking forward to it. I cannot get a clean sample. #429
A small crab, a real one, came up the step and had a look at the wool. #430
Sayo (sad): I have him in my head now, you know. Fifteen afternoons of him. He swims like an otter. He goes off the top of Gate Two, with his arms out, shouting. #431
Itsuki: He sounds all right. #432
Sayo (sad): He is marvellous. And then I come here, and there is you, thrashing along with your eyes shut. #433
Sayo (neutral): And I think, that is what has been done to him, and I am helping myself to what is left. #434
I had never had a rival before, and this one was ten years old and couldn't be hit. I sat down in the shallows, where it was warmer. #435
@choice #436
* [+5] "How far could he swim?" #437
  Sayo (neutral): I do not think that anybody measured. It was no trouble to him, so there was nothing to find out. #438
  Itsuki: So he hasn't got a bit of wool. #439
  Sayo (surprised): No. #440
  She looked along the line. There were nine bits on it by then, getting further apart, each with the date on a tag. #441
  Sayo (sad): No, he has not. I would not cross the road to watch him do twenty-three metres. #442
  She tied it on, and pulled it tight with her teeth. #443
* [0] "I could try going off Gate Two, if it would help." #444
  Sayo (angry): It is fourteen metres. You would arrive like a bag of shopping. #445
  Itsuki: I could do the shouting. #446
  Sayo (neutral): You already do the shouting. It is only that it is under water. #447
  She tied on the wool, with a granny knot, which wasn't like her. #448
* [-2] "Maybe I'll turn back into him, if we keep at it." #449
  Sayo (surprised): Is that what you think that I am doing? #450
  Itsuki: You said he was marvellous. #451
  Sayo (sad): So is Saturn. I had not asked for you to be replaced by it. #452
  She put the wool back in her pocket. That's why there's no tag for the fifteenth. #453
@end
Itsuki: What are you down to? #454
Sayo (neutral): Eight and a half. It would have been eight, but you have just been nice, and I resent it. #455
She coiled up the line, over the hand and under the elbow, and stood looking at the coil. #456
Sayo (sad): You think that you have been keeping something dreadful from a person who has been straight with you. I can see you thinking so. It is very hard to watch. #457
Itsuki: Haven't I? #458
Sayo (sad): You have hidden a sandpit, Amagai. You are an amateur. #459
Sayo (neutral): I must go and do the eggs. Tomorrow at six. I shall expect twenty-five, and I shall not be speaking to you. #460

== ten-past-twelve
@date 15 August
@bg clinic night
@music off
@ambience crickets
@sfx telephone
The telephone went at half past eleven on Saturday night. #184
It was Dr Kuroda, to say that she had a visitor who wouldn't leave, and did I want it or should she get the goose. #464
The end room was dark except for the little green light on the pump. #185
@show sayo sad
She was in the chair, with the report book shut on her knee. #186
Sayo (sad): I could not give it. I got as far as the eggs. I should have had to tell her that I have done nothing for nine days, and she would want to know why. #187
I sat on the floor, against the locker. #188
Sayo (neutral): You have not had today's. #189
Itsuki: I wasn't sure we were still doing it. #190
Sayo (neutral): It lapses in nineteen minutes. I should like you to ask me how it happened. You did once, and I referred you to a plaque. #191
Itsuki: You can say "Ask another". #192
Sayo (sad): I know that I can. That is why I am able to ask you to ask. #193
Itsuki: This is the question. How did her tether come loose? #194
@music lanterns
Sayo (neutral): It has a double catch. One presses both sides and turns it a quarter to the left. It was tested to four hundred kilos. She designed it herself. #195
Sayo (neutral): It cannot come loose. Anybody at the inquiry could have found that out by picking one up. #196
Sayo (sad): I pressed both sides and turned it a quarter to the left. #197
Sayo (sad): I pulled my mother's tether, Amagai. That is why she is in that bed. #504
The pump went tick, and sigh. #198
Sayo (sad): There was a storm. She was under, by herself, holding it. I was in the hall. I was wet through, so I must have been outside, but I have nothing about that. #199
Sayo (sad): I walked down the steps into the pool. I moved her hair. I remember that it was warm behind her ear. #200
Sayo (sad): I knew what it was for. I had helped her to solder it. I knew exactly what would happen, and I looked at the time, and I took it off. #201
Itsuki: Why? #202
Sayo (tearful): There is no why. #203
Sayo (tearful): I have the steps, and the hair, and the catch. I have it in such detail that I could give you the temperature. #204
Sayo (tearful): And where the reason goes there is nothing at all. #465
Sayo (sad): It is a page of working with the first line left off. Every step follows, and there is nothing that it follows from. #205
Sayo (neutral): I have tried supplying one. That I was angry with her. That I wanted her to come home and finish her toast. That I wished to see what would happen. #206
Sayo (sad): That is the likeliest. I have always liked to see what would happen. #207
Sayo (sad): So I am a thing that did that once, with no warning, for nothing. And I have been watching it ever since, and writing down what it costs people. #208
Itsuki: That's what the book's for. #209
She opened it at the first page, and turned it to the green light. There was no name at the top. #210
There was just one figure, rubbed out and rewritten so often that the paper had gone soft. #466
Sayo (neutral): Three million, six hundred and fifty-nine thousand minutes. I bring it up to date on Saturdays. #211
Itsuki: Does the Director know? #212
Sayo (sad): He was there. He took it out of my hand. He believes that I have forgotten, and he has been so careful, for so long, that I have not liked to say. #213
Sayo (neutral): That is all. That is the one with parts. You may take as long as you need, and if you would like to go, the side door is on the latch. #214
She folded her hands on the book. She'd got herself quite ready. #215
@if b1_asked_wish
  I thought of her in the drizzle, with the rain gauge, wishing to be told that it was an accident. She had warned me even then that it would be no use. #505
@end
The side door was four steps away. I stayed where I was, and thought about what to say. #506
@choice #216
* [-2] "You were a child. It must have been an accident." #217
  Sayo (angry): Both sides, and a quarter to the left. #218
  Itsuki: But you can't have understood— #219
  Sayo (tearful): I have never told anybody. I have just handed you the only thing that I own, and you have said that it is probably something else. #220
  Itsuki: I'm sorry. You did it. I believe you. #221
  Sayo (sad): Thank you. It is rather late, but I shall count it. #222
* [0] "It doesn't change anything. Not for me." #223
  Sayo (neutral): It ought to. It is a very large piece of information. #224
  Itsuki: Well, I'm not going out of the side door. #225
  Sayo (sad): No. I see that. I am glad, but I should have liked to think that you had read it. #226
* [+5] "What did you do with the clip?" #227
  Sayo (surprised): What? #228
  Itsuki: After. You said he took it out of your hand. Where were you standing? #229
  Sayo (surprised): By the other cradle. I was holding it against, I had my arm out. I was pressing it on to... #230
  Her arm had come up by itself. It was holding something small, very carefully, against nothing, at about the height of a barrow. #231
  Sayo (tearful): Seven years, and I have always stopped at the part where I did it. Nobody has ever asked me a supplementary. #232
@end
Itsuki: I'll tell you what I think, if you like. As your instrument. #233
Sayo (sad): Go on. #234
Itsuki: I've watched you for six weeks, and I've never seen you do anything for no reason. You've got a reason for which sock goes on first. #235
Sayo (neutral): The left foot is colder. #236
Itsuki: So either it's the one time in your life, or there's a term missing. #237
Itsuki: And that makes two missing terms. And I'm no good at algebra, but when I got two unknowns it usually turned out I'd copied the same one down twice. #238
Itsuki: I think you had a reason, and it's been taken out. And I think it's the same thing that won't let you through the door of the hall. #507
She didn't say anything. She looked at me, and at the tall shape in the bed, and at me. #239
Sayo (sad): That is not a proof. #240
Itsuki: No. #241
Sayo (tearful): It is not even a conjecture. It is the sort of thing that one would like to be so. I have to be particularly careful of those. #242
@sfx watch-tick
She turned her wrist over. We both watched it come up to ten past twelve. #243
It went straight through without slowing down. #244
@echo watch koharu
  @show koharu neutral
  Across the island, Koharu lay under Pump Three and worked out that it would have gained about four seconds by now. #245
  It needed regulating after the first week. They always did. She couldn't think how you'd get it off Tokiwa's arm without her noticing, short of another shelf. #246
  She hoped the idiot was winding it. She hoped it was some use, having it be a different time. #247
@end
Sayo (sad): It does that every night. I have been staying up for it. #248
Sayo (neutral): If you are right, I shall have to stop thinking that I am capable of anything, and look at what I have actually done. #249
Sayo (sad): I am not sure that I come out of that any better. There are things that I did have reasons for. #250

== lantern-making
@date 16 August
@bg bathhouse day
@music bathhouse-rules
@ambience cicadas
On the last night of Bon, Okinose sends its dead home by water. All Sunday the front room was full of split bamboo and the smell of paste. #251
Oda (angry): That's not a corner, that's a knee. He'll go round in circles in that. He went round in circles all his life, I'd like him to have a change. #252
I was doing Mr Oda's. It seemed the least I could do, when I'd had his bicycle and both his shirts. #253
I'd done twenty-six metres that morning, off the outer steps. Sayo had tied on the wool, and said "Good", and gone away without telling me the odds. #254
Itsuki: Mrs Oda, who lived next door to you? In the Low Quarter? #255
Oda (neutral): People. #256
Itsuki: Did their skylight stick? #257
The paste brush went on for two more strokes. #258
Oda (sad): You had to thump the corner. #259
Oda (angry): Rule thirty. No questions on a Sunday. I put my name to something, and I've never gone back on my name, and you're not to look at me with that hair. #260
Itsuki: All right. #261
Oda (sad): Is it hurting you? That machine? That's not a question, it's laundry. I need to know what to air. #262
Itsuki: We've stopped. She won't do it any more. #263
Oda (neutral): Won't she? With her mother lying there? #264
Oda (smile): Well, well. And has she worked out why? #265
Itsuki: She thinks there's a term missing. #266
Oda (neutral): Nineteen years old, and the best brain on the island. I've a good mind to write it on her forehead. Backwards, so she'd get it in the mirror. #267
Itsuki: Write what? #268
Oda (angry): Two of you! Give me that lantern. #269
@sfx door
@outfit sayo festival
Sayo came at six, to be put into the blue kimono. It had been mended since the shelves. She stood with her arms out, being wound, and looked at the wall. #270
@hide oda
@show sayo neutral
@music significant-figures
Itsuki: Do you float one? #271
Sayo (neutral): Every year the priest brings one to the house with her name on, and every year I explain. I have six in the cupboard. They are quite useful for string. #272
Sayo (neutral): I am going tonight because everybody will be there, and I have to see somebody. #273
She had the grey book in her sash. There was a marker in it, and it wasn't at my page. #274
Sayo (neutral): I found last night that one can say a thing aloud and the room stays where it is. I should like to do another while I have the knack. #275
Itsuki: Can I help? #276
Sayo (sad): No. You least of all. I am going to try it first on someone who will not be kind. #277
Sayo (neutral): When we get to the quay I shall ask you to go and buy two bottles of lemonade from the far stall. It is ninety metres off, and there will be a queue. #278
Itsuki: Is this an evening off? #279
Sayo (smile): It is about six minutes off. I shall not shake your hand. #280

== six-lanterns
@bg high-street sunset
@music low-quarter
@ambience cicadas
The priest caught us at the tram stop. He's a shy man, and he'd been lying in wait behind the timetable with it held behind his back. #467
Priest: Ah. Miss Tokiwa. I did go to the house, but you weren't, so I. It's the usual, I'm afraid. #468
It was a nice one, with a cedar base. Her mother's name went down the side in wet-looking black. #469
@show sayo neutral
Sayo (neutral): She is not dead, thank you. #470
Priest: No. No, of course. Shall I just leave it on the, where I generally? #471
Sayo (neutral): I have always meant to ask. Who pays for them? #472
Priest: Oh, I do. It isn't much. It's just that the first year, you came to the door in an apron. You had to stand on something to reach the chain. #473
Priest: And you told me all about her. Why she wasn't dead. Her pulse and so on. It took forty minutes, and I don't think anyone else had, had asked. #509
Priest: So I thought that if I brought another. I couldn't think how else to get you to. I'm not very good at visiting. #474
She stood there with her mouth a little open. She had been through it with him six times, with diagrams. #475
Sayo (surprised): I thought that you were being obtuse. #476
Priest: Yes. I'm sorry. How is she? #477
Sayo (sad): She is very tired. She has about a fortnight. She did my hair, on the first. #478
Priest: Did she? Oh, I am glad. Which side? #479
Sayo showed him. He put on his other glasses, and looked at it properly, and said that it was beautifully done. #510
It had been washed several times since. She had been putting it back each morning from a diagram. #511
Sayo (sad): May I take it this year? I shall not float it. I only think that I ought to have one ready, and the others have got string in. #480
He gave it to her. She carried it as far as the postbox, at arm's length, with the name turned away. #481
Sayo (sad): That is the first time that I have made provision for failing. I thought that it would feel more prudent. #482
Itsuki: I can carry it. #483
Sayo (neutral): You will need both hands for the lemonade. #484
In the end we left it with the Postmistress, who put it under the counter with the parcels that are waiting for people to come home. #485
Sayo (neutral): That is seven visits, of about a quarter of an hour. I have had him down all this time as owing me. #486
Sayo (sad): I am beginning to think that I have been keeping the entire book with the wrong sign. #487


== the-slap
@bg quay lanterns
@music lanterns
@ambience crowd
It was dead still, and warm. People stood along the edge of the harbour with their lanterns lit, waiting for eight, each with a gold chin. #281
I went and queued for the lemonade. #282
I didn't try to watch. But the queue faced that way, and she was the only person on the whole quay who wasn't holding a light. #283
She went along behind the crowd as far as the harbour steps. There was someone there in an orange sash, standing a bit apart, with gloves on. #284
I saw Sayo stop at the correct distance. I saw her put her heels together. #285
She spoke for about a minute. She didn't use her hands. Koharu had been half turned away, and she came round slowly, all of a piece. #286
Koharu said something short. Sayo answered it with something shorter. #287
Koharu looked up the quay then, straight at me, across ninety metres and all those heads. I'd just got to the front. I lifted a bottle at her. #288
@music off
@sfx slap
@near invitation
I saw it a quarter of a second before I heard it. It was twenty to eight. Sayo's head went right round, and a comb flew out of her hair. #289
@farside invitation sayo
  @show sayo sad
  She had expected it to be like the bathhouse, and to stick. It had come out as smoothly as a drawer. #290
  "I wrote his invitation. I took the Director's stamp while he was at Gate Six. I had read in April what diving might do to him, and I posted it in May." #291
  "You'd read it," Isobe said. "Twice," said Sayo. #292
  She had not mentioned the drafts. There had been nine. The first eight had offered him money, or science, and she had felt that he would not come. #293
  In the ninth she had put, "You have been particularly asked for." She had never met him. She had simply thought of what would have fetched her. #294
  It was the only sentence in the letter that was true, and he kept it in his trousers. She had seen him take it out and read it when he thought he was alone. #295
  @show sayo tearful
  He had been a name and a percentage then. She had entered him in the book that same night, first line, in advance: "Everything, probably." #296
  And there he was, at the far end of all those lights, waving a lemonade. #297
  The glove was coming. It was a good, square, well-maintained blow, and there was ample time to step back. #298
  She leaned in two centimetres, so that none of it should be wasted. #299
@end
Nobody near them moved. Koharu stood looking at her own glove. Then she went off up the steps, through the crowd, not round it. #300
You can't run through people who are holding fire. I said "Excuse me" for ninety metres. #301
@music low-quarter
@show sayo neutral
She was just where she'd been left. There were four fingers and a seam coming up on her cheek, and the print of a buckle. #302
Sayo (neutral): Thank you. Is this one mine? #303
Itsuki: What happened? What did you say to her? #304
Sayo (neutral): I made a statement, and she replied. #305
Itsuki: She hit you! #306
Sayo (neutral): It was accurate. #307
Itsuki: Was it the blackout? #308
Sayo (surprised): Oh. No. I did not get as far as the blackout. I shall have to go back another day. #309
Itsuki: There's something worse than the blackout? #310
She held the lemonade against her face. The marble rattled in the neck of it, and that was how I knew about her hand. #311
I hadn't had Sunday's. She knew that I hadn't. #312
She stood there with her eyes on my collarbone, and I was sure that if I asked, she wouldn't say "Ask another". #488
She hadn't the strength left to. It would just fall out of her, here, in front of the fish shop and everybody. #313
@choice #314
* [+5] "This is the question. Does it hurt?" #315
  Sayo (surprised): That is not the one. #316
  Itsuki: It's the one I've asked. It's gone now. #317
  Sayo (tearful): You know that it is not. You had only to put out your hand. #318
  Itsuki: Whole answer, please. #319
  Sayo (tearful): Yes. It hurts a great deal. It is ringing in my teeth, and it is not nearly enough, and you have just made it worse. #320
* [-2] "This is the question. What did you tell her?" #321
  Her mouth opened. I saw it get all the way up to the back of her teeth, and I saw what it took to stop it. #322
  Sayo (tearful): Ask another. #323
  Sayo (tearful): Please. I will, one day, I have it scheduled. But not when I cannot help it. It would not be telling you, it would only be leaking. #324
  I said that I was sorry. I asked what flavour she thought the lemonade was, and she said, "Clear." #325
* [0] "I'm going after her. She can't just do that." #326
  Sayo (angry): You are to do nothing of the kind. She has been of great service. #327
  Itsuki: Your lip's bleeding. #328
  Sayo (neutral): That was the buckle. I do not think that she meant the buckle. I shall not charge for it. #329
* [+5 far invitation] "However I got here, I'm glad I came." #330
  I don't know where it came from. It had nothing to do with anything. #331
  Sayo (surprised): Why do you say that? Why do you say that now? #332
  Itsuki: It's a nice evening. Apart from you being hit. #333
  Sayo (tearful): You are not in possession of the facts. #334
  Itsuki: No. You can hang on to it until I am. #335
@end
At eight the priest rang a little bell, and everybody crouched down. #336
They went out from the wall in one sheet, hundreds of them, and the ebb took them toward the harbour mouth. #337
Mr Oda went round in a circle twice and then got the idea. #489
Down by the steps, one had stayed behind. It kept nosing back against the stones. There was a figure in a big raincoat squatting over it, not pushing. #338
Sayo (sad): There is an eddy there. I could tell her where to stand. #339
Itsuki: Will you? #340
Sayo (sad): I have done enough for the others this evening. #341

== the-term
@bg wall-walk night
@music nineteen-minutes
@ambience sea
We went up on the wall to see the lanterns out. There was no moon. They had got well out to sea by then, and strung themselves along the current. #342
@show sayo sad
The cheek had come up nicely. She kept touching it, to be sure that it was still there. #343
Sayo (neutral): Fifteen days. I have written to the bee man. #344
Itsuki: He's got twenty-two per cent. #345
Sayo (neutral): I have also written to the man who had forty-four. He has replied with a signed photograph. #346
Sayo (sad): And on Wednesday, when the Director asks you his question, I should like you to answer it. Yes, I have worked out what the observance is. #347
Itsuki: He'd have me on the two o'clock boat. #348
Sayo (neutral): You would have forty-two left. It is a respectable childhood. Many people manage on less. #349
Itsuki: And your mother? #350
Sayo (sad): I shall think of something. #351
Itsuki: You've been thinking for seven years, and what you thought of was me. #352
She flinched as if the other glove had arrived. #353
Sayo (sad): Yes. #354
@if b6_pig
  Sayo (sad): You will have the pig. I did try to put some back. #355
@elif b6_peach
  Sayo (sad): You will have the peach. I did try to put some back. #356
@end
I'd been doing some accounts of my own, that week, lying awake with fewer and fewer things to count. #357
I had been a boy under her kitchen table. I had lived on this island, next door to Mrs Oda, under a skylight that stuck. #358
Somebody had taken all that and folded it out of sight, and I was the only one not in on it. #490
And the one person who knew why was at the bottom of a hole, with a postcard's worth of words left. #359
Itsuki: You said that asking me isn't really asking. Because I'd say yes before I'd thought. #360
Sayo (neutral): You are known for it. #361
Itsuki: Well, I've thought. It took since Thursday and I didn't enjoy it. So I'm asking you. #362
Sayo (surprised): Asking me what? #363
Itsuki: For one dive. We drop the plumb line, we find out how deep it is. If we don't know that, the cartridge is no use even when it opens. #364
Sayo (angry): No. #365
Itsuki: I'd like to collect. #366
She went quite still. #367
Itsuki: My minutes. You said nobody ever had. How many have I got? #368
Sayo (sad): Nineteen thousand, four hundred and six. Excluding the first line. #369
Itsuki: I want ten. #370
Sayo (tearful): That is not what they are for. #371
Itsuki: What are they for? #372
Sayo (tearful): They are for feeling dreadful about. Nobody is supposed to come and ask for them. #373
Itsuki: Is the book good, or isn't it? #374
It was a rotten thing to do. It's the only time I have ever beaten her in an argument, and I did it by standing on the one thing she had. #375
She took it out of her sash. She found the page, holding her thumb over the top line, and wrote with the book pressed against the parapet. #376
Sayo (sad): Thursday. I need three days, to make it as safe as it can be made. You will go straight to the hole, and drop the line, and touch nothing. #377
Sayo (sad): And I shall try as hard as I can not to trust you, so that you stay near the top. #378
Itsuki: Can you do that? #379
Sayo (tearful): I have been trying since the tub. #380
@echo invitation sayo
  @show sayo sad
  Under her thumb the first line said what it had said since May. #381
  He thought that he was choosing. He had thought about it since Thursday, and he was so proud of that, and every road that he had to choose from she had laid. #382
  She would tell him when it could no longer be mistaken for asking to be forgiven. She had an idea, now, of when that would be. #383
@end
Far out, the lanterns had begun to go, one at a time, as the paper got wet. She counted them under her breath. I don't think she can help it. #384
Sayo (neutral): I have found the term, by the way. It came to me when she hit me. #385
Itsuki: What was it? #386
Sayo (blush): You have had today's. #387
