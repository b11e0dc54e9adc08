@ids 580
@title Unscheduled Load #1
@recap Sayo dived alone, put out every light in town, and let Koharu take the blame. She is looking for someone under her floor, and Itsuki has not told her that his memories are going missing. #2

== regulation-nineteen
@date 8 July
@bg sounder-hall lit
@music the-quiet
@ambience hum
The dive had taken one of my fifty-seven memories, and I did mean to tell her. I want that on the record, since so much else is. #3
I came in early with the sentence ready. "Number six has gone." It had a number in it and no adjectives, and I thought she'd be rather proud of me. #4
The way to the chart room goes through the hall. The Director was there already, with his trousers rolled, skimming the pool with a net. #5
Hatori (neutral): Amagai. A word. It will take the form of several. #6
Hatori (neutral): Following last night's exercise, I am required to ask whether you have experienced headache, nausea or a taste of coins. #7
Itsuki: No. #8
Hatori (neutral): Ringing in the ears. A sense of being followed by the moon. #9
Itsuki: Does that happen? #10
Hatori (neutral): To one man, once. It has been on the form ever since. Any lapse of memory. #11
He said it in the same voice as the others, but the net had stopped moving. #12
Itsuki: What sort of lapse? #13
Hatori (neutral): Any. A name. An afternoon. Something from childhood that you had thought was put away safely. #14
Itsuki: What would happen if I had? #15
Hatori (neutral): Regulation Nineteen. A diver who reports a lapse is discharged on medical grounds the same day. It is the one decision that the Board cannot reverse. #16
Hatori (neutral): He must report it himself. I have looked into that very thoroughly. #17
Itsuki: And his keel? #18
Hatori (neutral): Is allotted another. I have a man in mind. He has twenty-two per cent and keeps bees. #19
I thought about the man who kept bees, standing in her lobby. He'd be perfectly nice. He would never even hear the drip. #20
And it was only a sandpit. I had fifty-six others. Most people couldn't tell you what they'd done in a sandpit if you paid them. #21
Itsuki: No. Nothing like that. #22
Hatori (sad): You are certain. #23
Itsuki: I'd remember. #24
He didn't laugh. He turned the net over and tapped out a dead moth. #25
Hatori (sad): I shall ask again on Wednesdays. #26
Hatori (neutral): A further item, not for the minutes. Miss Tokiwa is my ward. I have signed her school reports, and I once attempted a birthday cake. #27
Hatori (sad): She has never asked me for anything. She has now acquired something, and I do not know what she wants it for. #28
Itsuki: Do you mean me? #29
Hatori (neutral): If she should ever give you an evening off, Amagai, I would be obliged if you would not take it. #30
On the wall behind him was a glass case that I'd taken for a fire hose. It held a coil of black cord as thick as my thumb, and it had a wax seal on the door. #31
Itsuki: What's that one? #32
Hatori (neutral): That is the deep tether. It reaches where the others do not, and there is only the one. It is not going to be used. Mind the step. #33

== roll-call
@date 10 July
@bg chart-room day
@music significant-figures
@ambience hum
By the second Friday, True Answers had reached the bottom of its page. #34
I'd learned that she lived alone in a house with five rooms and used two. That she was afraid of geese. That she'd read the dictionary and found it uneven. #35
Ask Another was shorter. It had her favourite colour, the first line of my page, what was under the floor, and whether she could do a cartwheel. #36
Itsuki: One of those has to be a decoy. #37
Sayo (neutral): At least one. #38
Itsuki: It's the cartwheel. #39
Sayo (neutral): You are welcome to think so. There may be a great deal behind the cartwheel. Sit, please. I am going to call the roll. #40
She had cleared the chair for me. The charts were on the floor, in the shape of the chair. #41
@sfx paper
Sayo (neutral): One. On a doorstep, with a plaster on each knee. #42
Itsuki: Present. #43
Sayo (neutral): Distance? #44
Itsuki: Two metres, a bit above. #45
Sayo (neutral): Last week it was a metre and a half. That is good. A real memory is never the same twice. Two, eating a radish for a bet. #46
Two was present. So were three, four and five. I watched the corner of the next card come up through the pack, and wiped my hands on my knees. #47
Sayo (neutral): Six. Sandpit, with a ruler. #48
I'd been at her cards the evening before, while she was at the postbox. I had it word for word. #49
Itsuki: Present. I'm measuring a hole. One metre, level, from the right. #50
Sayo (neutral): Yes. That is just what you said before. #51
She held the card a little longer than the others. #52
Sayo (smile): I am fond of this one. I have been over it so often that I can practically see it. You have the ruler upside down. #53
Itsuki: Did I say that? #54
Sayo (neutral): You must have. Seven. #55
We got to fifty-seven by noon. She put the band round the cards, and then she put both hands flat on the desk and stayed like that. #56
Sayo (sad): All present. #57
Itsuki: Were you expecting them not to be? #58
Sayo (neutral): It is a new instrument at an untried rate. One checks. I had prepared a procedure for the other result, and I did not like the procedure. #59
She opened the tin marked PINS and, for the first time in history, turned it toward me. #60
The label was a strip of old sticking plaster. The letters were in marker pen, a child's, and each had been smeared by the hand that wrote the next. #61
Sayo (blush): It is a sort of celebration. You may have one pin. #62
@choice #63
* [-2] "You can just call them caramels, you know." #64
  The tin closed. #65
  Sayo (neutral): I know what I can call them. #66
  Itsuki: I only mean there's nothing to be ashamed of. #67
  Sayo (angry): I was not ashamed. I had an arrangement, and you were in it. #68
  I got mine later, through the internal post. #69
* [0] Take two, and see what happens. #70
  What happened was that she counted the remainder, twice, and looked under the tin. #71
  Itsuki: It's in my cheek. #72
  Sayo (neutral): Thank you. I was about to suspect Manabe, and he has so little. #73
* [+5] "Will that leave you short for any pinning?" #74
  Sayo (neutral): I have some light pinning to do this afternoon. I have allowed for it. #75
  We unwrapped one each, and sucked in a businesslike way. #76
  Sayo (smile): They are from the shop by the school. I go in when it is raining, and say that they are for a niece. #77
  Itsuki: Have you got a niece? #78
  Sayo (neutral): I say "a" niece. They are bound to be suitable for somebody's. #79
@end
She opens hers without a sound, inside her fist. It must have taken years of practice. #544
It was the best caramel I ever had, and I could hardly swallow it. I'd been given it for a false figure. #80
Itsuki: Who did the label? #81
Sayo (neutral): It has always been on it. My mother did not hold with sugar, and she did not sew, so it was perfectly secure. #82
It was the first time she had mentioned a mother. She noticed too, and moved a protractor. #83
Sayo (neutral): What are you doing tomorrow? #84
Itsuki: Drowning at six. After that I'm free. #85
Sayo (neutral): I should like to be taken to every electricity meter on the island. #86
Itsuki: Why? #87
Sayo (neutral): It is the weekend. #88

== meters
@date 11 July
@bg high-street noon
@music okinose-morning
@ambience cicadas
There are nine hundred and six electricity meters on Okinose. We settled for the thirty biggest. #89
I pedalled. She sat behind with a clipboard, saying "Bell", and at each stop she slid off, opened a little door, and watched a wheel go round. #90
That worked until the fish shop. Mrs Nagi saw the clipboard, backed up against her little door, and spread out her apron. #562
Nagi: It's broken! It's being painted! We haven't got one! #563
Sayo (neutral): You have the largest ice machine on the street, Mrs Nagi. I cannot do without you. I need only thirty seconds. #564
Nagi: Who sent you? Was it the Board? You've got that look! You had it when you measured my cat! #565
Sayo (neutral): I have no recollection of your cat. #556
Nagi: No! You wouldn't! You had it in a sling, and he was holding the— oh, go on, then! Look! Send me to prison! #566
She stood aside. Tied to the top of the meter with fishing line was a horseshoe magnet the size of a crab. #567
Nagi: Five years! It was the winter the mackerel never came! I meant to take it off, and then I'd have had to explain why it went up! #568
Nagi: I can't look that meter man in the face! I give him a lobster every quarter! He thinks I'm after him! #569
Sayo timed the wheel. She lifted off the magnet, gave it to me, and timed the wheel again. #570
Sayo (neutral): It makes no difference. This model is shielded. You have been paying in full. #571
Nagi: I've what? #572
Sayo (neutral): You are entirely honest. #573
Nagi: Twenty lobsters! #574
She had to be sat on a crate. Sayo waited for what she judged to be the length of the grief. #575
Sayo (neutral): At what time does the machine rest? On a Friday, for instance? #576
Nagi: Half past nine, same as any night! Why Friday? I've two crates of bream coming Friday! Nothing's going to happen to my bream? #577
Sayo (neutral): I have no reason to expect so. #578
Nagi: Well, that's good enough for me! If it was anyone else I'd get in extra ice! #579
Sayo wrote down half past nine. At the door she turned round, and I thought that she was going to say something about ice, but she only gave back the magnet. #580
The tram was put on charge at ten. The bathhouse pumps went off at nine. The school had a kiln, but it was between potters. #95
She drew the town's whole use of power as a range of hills. Between half past nine and ten at night there was a narrow valley, and she kept going back to it. #96
Itsuki: Is this really a hobby? #97
Sayo (neutral): I did not say that it was a hobby. I said that it was the weekend. #98
After the ice works the road drops all the way to the school. I'd meant to brake. But it was such a good bicycle, and the hedges had started to blur. #551
Sayo (surprised): That is twenty-five kilometres an hour. That is thirty. Amagai, there is a corner. #552
Itsuki: Shall I slow down? #553
She didn't seem to hear. The centimetre of my shirt had become a fistful, and in our shadow I could see that she had stuck both feet straight out. #554
We took the corner in complete silence. At the bottom she got off, and read the school's meter, and had to be told that we'd done it already. #555
@echo bicycle koharu
  @show koharu neutral
  From the top of Gate Two, Koharu listened to them go by. Chain good. Bearings good. Slight tick from the rear mudguard, she could get that tonight. #99
  Tokiwa was sitting on the rack all wrong. You didn't go side-saddle. You got a leg each side and a fistful of shirt, and you yelled at him to go faster. #100
  @show koharu surprised
  At whoever it was, she meant. In general. She had never been on the back of a bicycle in her life. #101
@end
By two the road was going soft. I stopped outside Mr Tamura's without being told to, because my legs had. #102
@if ice_lemon
  Tamura: Oh, it's you. Oh, and on a bicycle. Lemon, isn't it? Do mind the tram lines, with that front wheel. #103
@elif ice_plain
  Tamura: Oh, you're so red. Plain, isn't it? Get in the shade, do. You've still no hat. #104
@elif ice_melon
  Tamura: Melon. Sit down. Oh, look at the state of you. You've not been racing? #105
@else
  Tamura: There you are. Sit in the shade. I've done you one already, I hope it's right. #106
@end
Tamura: And Miss Tokiwa. On the back. Oh, my. Don't sit there, that's anybody's. This is your end. I'll just move the geranium. #107
The geranium had been there so long that the wood under it was a different colour. It was about the width of a girl of twelve. #559
Sayo (surprised): I was not aware that I had an end. #560
Tamura: No, well. It's no trouble. It's only if you wanted it. #561
Sayo (neutral): I shall have a cup of water, thank you. Shaved ice is the same thing with the volume exaggerated. #108
She sat very straight, with her water, about a metre from eight bottles of syrup. The sun was coming through them and laying stripes on her coat. #109
Her eyes went along the row as far as the green one, and stuck, and came back, and went along the row. #110
@choice #111
* [+5] "Someone should check those all taste different." #112
  Sayo (surprised): It has been alleged that they are one syrup in eight dyes. #113
  Itsuki: You'd have to do it blindfold. #114
  Sayo (neutral): And twice each, for rigour. It would be a great nuisance. Mr Tamura, have you sixteen small dishes? #115
  She did it with my handkerchief round her eyes, and got fourteen. At the melon she stopped, both times, with the spoon still in her mouth. #116
  Sayo (sad): That one tastes of being about to be told a joke. #117
  Tamura: It's the syrup. Excuse me. It's got right in my eye. #118
* [-2] "One strawberry for the lady. Extra milk." #119
  It came, pink and enormous, in front of the whole street. Two girls from the school slowed down to look. #120
  Sayo (angry): I gave my order. #121
  Itsuki: You obviously wanted it. #122
  Sayo (angry): I am sorry that it was obvious. #123
  She let it melt, all of it, and timed it. #124
* [0] Eat mine, and leave her to it. #125
  I ate it as quietly as I could. She finished her water and read the bottom of the cup. #126
  Sayo (neutral): You have left some in the point. #127
  Itsuki: Do you want it? #128
  Sayo (neutral): I am only saying that it is there. #129
@end
@sfx tram-bell
The tram went by. Koharu Isobe was on the back step, asleep standing up, with a length of very thick cable over her shoulder. #130
Sayo (neutral): Isobe has lost two kilos since May. I wonder what she wants with that. #131
Itsuki: You could ask her. #132
Sayo (neutral): We are not on those terms. We are on surnames. #133
She went back to her hills. I've often thought that if she had just put her head out and asked about the cable, it would have been a quieter summer. #134
Itsuki: This is the question. What's the valley for? #135
Sayo (neutral): Ask another. #136
Itsuki: Did you have a nice time today? #137
Sayo (surprised): That is a waste of a question. #138
Itsuki: It's mine to waste. #139
Sayo (blush): Yes. From the ice works to the school, where it is downhill. I forgot to say "Bell", and we might have killed someone. #140

== the-goose
@date 12 July
@bg high-street sunset
@music spoon-thief
@ambience cicadas
We had done twenty-nine. She left the thirtieth until Sunday evening, and then had me stop a good way short of it. #501
It was the clinic's, in a green box on the side wall, with the emergency battery underneath. Between us and it lay eight metres of lawn. #502
On the lawn was a goose. #503
Sayo (sad): That is Matron. She belongs to Dr Kuroda. I had hoped that she might be at her tea. #504
Itsuki: She doesn't look too bad. #505
Sayo (angry): She has teeth on her tongue. It is in the literature. Nobody believes me until it is too late. #506
Itsuki: Can't you estimate this one? It's only a small clinic. #507
Sayo (neutral): It is not the meter that I want. I have to test the battery. I have to see the needle go over myself. #508
Itsuki: I could do it. #509
Sayo (neutral): You could tell me that you had, and I should believe you, and at three in the morning I should be back here in my nightdress. #510
She had got behind the bicycle, and was aiming it at the lawn by the saddle. #511
Itsuki: What's your number? #512
Sayo (angry): I have told you that the scale is for divers. #513
Matron raised her head and looked at us out of the side of it. #514
Sayo (sad): Eight. #515
Itsuki: What's a reference point? #516
Sayo (sad): Being asked to say a few words is six. #517
Itsuki: Right. You're denser than the goose. I've not weighed her, but there's no doubt about it. #518
Sayo (angry): That is not how the argument works. #519
Itsuki: I'm going to walk on the goose side. I'll tell you before I do anything, and I won't do anything else. #520
She recognised her own words from the bath. She looked for a way to object to them, and took hold of my belt instead. #521
We crossed the lawn in step, sideways. Matron let us get exactly halfway. #522
Itsuki: I'm going to be bitten now. #523
@shake
It's true about the tongue. I stayed where I was and kept her occupied, first with a leg and then with a wrist. #524
Behind me I heard the box open. Anybody else would have glanced at the needle and run. She pressed the button and held it for the full thirty seconds. #525
Then she did it again. #526
Itsuki: Tokiwa, she's found the same place. #527
Sayo (neutral): Once more. It must be three. #528
We finished up on the far side of the hedge, sitting in the road. I'd lost a pocket. She had lost nothing, and couldn't get the cap back on her pen. #529
Sayo (neutral): Two hours and five minutes at full load. That is ample. That would be ample for anything. #530
Itsuki: What's it run? #531
Sayo (sad): A lamp, a refrigerator for the vaccines, and a small pump in the end room. #532
The end room had its blind down. There was a path worn to the side door under it, which went round three sides of the lawn, just out of reach of a neck. #533
It was a narrow path, and deep. It would have taken one person years. #534
Itsuki: Why didn't we go that way? #535
Sayo (neutral): That does not go to the battery. Show me the leg. #536
Sayo (surprised): You can see the teeth. Look, there is the whole row. May I photograph it? I have been waiting so long for a clear one. #537

== the-other-instrument
@date 13 July
@bg chart-room night
@music nineteen-minutes
@ambience crickets
On Monday night Mrs Oda found that she had made too much stew by exactly one portion, and that it had got into a can with a handle. #405
Oda: You're to watch it go in. Don't take her word. #406
The house with five rooms was dark. I tried the Institute, and there was a line of light under CHARTS, two hours after the cleaner had gone. #407
Sayo (surprised): I have had supper. #408
Itsuki: What was it? #409
Sayo (neutral): It was rectangular. #410
I put the can on top of the range of hills, and stood there. She looked at me, and at the can, and got a spoon out of Pinch by holding him upside down. #411
Sayo (neutral): You need not watch. #412
Itsuki: I've been told to. #413
Sayo (angry): It is very disagreeable, being observed. One becomes aware of one's jaw. #414
Itsuki: You've been doing it to me for twelve days. #415
Sayo (neutral): You are an instrument. #416
Itsuki: So are you. It's on the fire list. "In the event of fire save the following: chronometer, barometer, Miss Tokiwa." #417
Itsuki: Who calibrated you? #418
The spoon slowed down. #419
Sayo (neutral): I was tested at fifteen, for aptitude. It took a quarter of an hour. #420
Itsuki: So nobody knows what ways you're wrong in. #421
Sayo (surprised): That is a serious gap. Everything on the island is referred to me. #422
She finished the stew, washed the spoon, gave it back to Pinch, and went and stood on the cross. #423
I hadn't expected to get that far. I picked up the ruler. #424
Itsuki: A hundred and sixty-four. #425
Sayo (neutral): Point two. You are pressing. #426
Itsuki: Shut your eyes and tell me when it's been a minute. #427
She stood with her chin up and her hands by her sides. With the eyes shut it was a much younger face. It had a bit of carrot on it. #428
I was supposed to be watching the clock. I'd never had a whole minute to look at her without being looked at back, and I forgot to. #545
Sayo (neutral): Now. #429
I had to take her word for it. She got all five jars, and said that the empty one had once held buttons. She walked to the door blind along one floorboard. #430
Itsuki: This is hopeless. You're right in every direction. #431
Sayo (sad): I was afraid of that. #432
Itsuki: How many people in this town would come if you were ill? #433
Sayo (neutral): That is not a standard test. #434
Itsuki: It's an estimate. You love an estimate. #435
Sayo (neutral): The Director, who is obliged to. Dr Kuroda, who is paid. Two. #436
Itsuki: Mrs Oda cut those carrots into flowers. Mr Tamura's kept your end of the bench. Daigo asked me if you'd like a cactus. #437
Sayo (neutral): Those are not people who would come. They are people who would be in the area. #438
Itsuki: How many have you ever annoyed? #439
Sayo (neutral): Two thousand nine hundred. #440
Itsuki: I've asked around, and it's about six. #441
I wrote it on one of her own index cards. "Reads low on one thing, high on the other. Reliably." #442
She held it close to the lamp, and turned it over in case there was working. #443
Sayo (sad): And now you will fix it, I suppose. #444
Itsuki: Certainly not. #445
Sayo (blush): I did not say it in that voice. #446
Sayo (blush): You have left yourself out. Of the people in the area. I mention it only because the list is incomplete. #447
Itsuki: I'm the one holding the ruler. It wouldn't be scientific. #448
Sayo (neutral): No. Quite right. #449
She put the card in the box with my fifty-seven, at the back, behind a divider of its own. #450
Sayo (neutral): You must go now. It is nearly midnight and you have Rule One, and I have something to do at one o'clock that does not concern you. #451
Itsuki: You've got carrot on your chin. #452
Sayo (angry): Since when? #453
Itsuki: Since before the minute. #454
Sayo (angry): Then the whole series is compromised. #455

== ship-to-shore
@date 15 July
@bg bathhouse day
@music spoon-thief
Monday's dive had taken number nineteen, and the Thursday before had taken fifty-two. One was a sports day. The other just says "Hiccups". #456
On Wednesday the Director asked me his question, and I said no, and went and did six metres with a bad conscience. It's surprisingly heavy. #457
@sfx telephone
We were dripping in the front room when the telephone went. I'd had our number at home forwarded to it, in June, when I was cleverer. #458
Oda (neutral): It's a ship. It wants a Mr Amagai junior, at the library. I've said nothing, I've only breathed. #459
She held it out at arm's length, and went and stood in the yard with her hands over her ears. #460
@hide oda
Father: Itsuki? I've got four minutes of satellite. How's the shelving? #461
Itsuki: Dad! Fine. There's a lot of it. #462
Father: It sounds very echoey. #463
Itsuki: That's the reading room. #464
Father: Is that a gull? #465
Itsuki: It's the children's section. #466
Father: Listen, put your supervisor on a second, would you? I'd just like to say thanks. It's a weight off my mind, you being somewhere dry. #467
I looked round the room. It contained a massage chair, a crab, and the only person on the island who'd been made physically ill by a nought. #468
Sayo (surprised): No. #469
Itsuki: You don't have to say anything false. #470
Sayo (angry): He will ask me what it is like here. #471
Itsuki: Thirty minutes off what you owe me. #472
She took the receiver in two fingers. #473
Sayo (neutral): Good morning. I am in charge of your son. #474
Father: Hello! And he's at the library all right, is he? Turning up? #475
Sayo (neutral): He is in the library every Monday and Thursday at ten. The rest of the week he is in training. #476
Father: Is it a big one? #477
Sayo (neutral): Nobody has found the end of it. #478
Father: Ha! That's good. Warm enough? He gets chesty. #479
Sayo (sad): There have been complaints about the heating. #480
Father: And it's nowhere near any water. #481
I shut my eyes. I could hear her going along the sentence, looking for a loose board. #482
Sayo (neutral): It is not on any map of the coast. #483
Father: Good. Good. Sorry. You'll think I'm an old woman. Is he any use to you? #484
Sayo (neutral): He is the best that we have had. He reports his errors, and he is the first who has ever asked how the librarian is. #485
The satellite hissed for a bit. #486
Father: Is he? He was never... That's nice. That's very nice to hear. I didn't catch your name. #487
Sayo (neutral): No. Here is your son. #488
She gave it back and went and put her forehead against the milk fridge. #489
Itsuki: Dad, quick one. Did we have a sandpit? When I was about six? #490
Father: Why? #491
Itsuki: I just can't picture it. #492
Father: You could at New Year. You went through them all for me. You had a ruler. #493
Father: Itsuki. You've not been having headaches? Nobody's put anything on you, any sort of a clip, or a— #494
The four minutes ran out. I stood there listening to space. #495
Sayo (sad): What did he want at the end? I had my ear against the motor. #496
Itsuki: Whether I'm wearing a vest. #497
Sayo (neutral): He sounds like a man who has been told something by a doctor. I did not enjoy that, and I shall be taking off thirty-five. #498
Itsuki: Was it true? The best you've had? #499
Sayo (blush): It was all true. That was the whole difficulty. #500

== the-hole
@date 16 July
@bg sea-library shallows
@music shallows
@ambience underwater
Mondays and Thursdays, at ten, I went to the library. #141
Fetching the reading took about a minute. The Director allowed ten, and she and I had never discussed what I did with the other nine. #142
The hole had been a thumb, then a teacup. By the sixteenth a dustbin would have gone down it without touching the sides. #143
Sayo (neutral): I have put a cone by it. #144
She was always a little different in there. It was Sayo with the lights on in one more room, and she never kept much of it afterwards. #145
Sayo (neutral): I cannot look down it. I have tried, and I find that I am looking at something else. You will have to do it. #146
Itsuki: I think I'd fit, now. #147
Sayo (sad): I have not asked you to. #148
Itsuki: You've put out a little stepladder. #149
I went in feet first. It was a shaft, full of water a good deal wetter than the rest, and I got as far as my armpits. #150
@shake
Then something took hold of me behind the ear and nearly pulled my head off. #151
Sayo (surprised): That is all the cord that there is. #152
Itsuki: Yes. I'd got that impression. #153
I hung there by the ear. Below my feet the shaft went on down, and at the bottom of it the voice was working. #154
Voice: Nought point eight metres, rising. Nought point nine. #155
Sayo (neutral): You have an expression. Is there something there? #156
Itsuki: Can't you hear it? #157
Sayo (sad): Hear what? #158
@sfx paper
A slip of paper came out of my sleeve and went up past her face. She didn't see that either. I knew what they were by then: one slip, one memory. #159
@sfx splash
@bg chart-room day
@music off
@ambience hum
Afterwards she had her sandwich at the desk, and I sat on the radiator with a plug of filter paper in each nostril. #160
Sayo (neutral): The log shows a strain on the line at six minutes. You have bled on the Institute's towel. I gather that I let you try the hole. #161
Itsuki: It's too short. The cord. It's not even close. #162
Sayo (sad): No. I had hoped that with your rate it might stretch. So it is the one in the case or nothing, and the Director sleeps with the key. #163
Itsuki: Has the keel got a tether? #164
Sayo (neutral): The keel has the diver. She comes up because you do. By herself she would simply go on down, as far as there was. #165
She said it in her lecturing voice. Then she heard it, and took another bite, and chewed for longer than egg requires. #166
Sayo (neutral): On your first night I asked whether you had perceived anything in the machine. You said that I had told you it was empty. #167
Sayo (neutral): I have since had your own definition explained to me. That was accurate. #168
Itsuki: Yes. #169
Sayo (sad): I have no arrangement with you. I cannot make it the question. #170
I was already keeping one thing from her, and it was up to four memories. I don't think I had the shelf space for two. #171
@choice #172
* [0] "There's someone down there. I'm fairly sure." #173
  Sayo (neutral): How sure is fairly? #174
  Itsuki: Well, she's talking. #175
  Sayo (surprised): She. Amagai, what does she say? The words. Do not improve them. #176
  Itsuki: Tide heights, mostly. And the first day she stopped, and said, "Taller." #177
* [+5] "A woman. 'One point nine, falling.' Then, 'Taller.'" #178
  Sayo (surprised): Those words, in that order. #179
  Itsuki: She said "metres". There was a gap of about four seconds before the last one. It seemed to be hard work. #180
  Sayo (sad): Thank you. Most people would have led up to it. #181
* [-2] "It's probably nothing. Don't get your hopes up." #182
  Sayo (angry): My hopes are kept at a constant height. What is probably nothing? #183
  Itsuki: It could easily be an echo, or the pipes. #184
  Sayo (angry): I shall decide whether it is the pipes. #185
  So I told her, a bit at a time, with her pulling. A woman, reading tide heights. One other word, the first day. "Taller." #186
@end
@music low-quarter
Sayo (neutral): When she says a figure below one. Does she say "zero point eight"? #187
Itsuki: Nought. #188
She nodded several times. She wrapped up the rest of the sandwich, very neatly, and filed it under S. #189
Sayo (neutral): It has been one in thirty for so long. I do not have anywhere to put it if it is not one in thirty. #190
Itsuki: Who is she? #191
Sayo (neutral): You have had today's. You asked whether I had ever been sick on a boat. #192
Itsuki: We'll get the long tether. We'll talk to the Director. If there's somebody in there he'll have to— #193
Sayo (smile): Yes. That would be the sensible course. It might take only a few months. #194
It was a lovely smile. I'd never had one so large from her, and I went home quite set up by it, like an idiot. #195
At the door she called me back, and asked whether I knew where the spare key to the chart room was kept, and how often the barometer liked to be tapped. #538
I said that I didn't see why I'd ever need to. She said no, very likely not, and showed me anyway, low down on the left. #539
Then she asked for the towel, so that she could get the blood out before Friday. #540

== evening-off
@date 17 July
@bg high-street sunset
@music okinose-morning
@ambience cicadas
On Friday she called the roll at double speed, and never noticed that I was reciting four of the answers from her own cards. #196
At six she was waiting by my bicycle. #197
Sayo (neutral): You have been working very hard. There is a film at the school tonight, from eight until ten. It concerns a dog who becomes a stationmaster. #198
Sayo (neutral): I have bought you a ticket. It is in the middle of a row. #199
Itsuki: Aren't you coming? #200
Sayo (neutral): I have read a summary. #201
Itsuki: This is the question. What are you doing this evening? #202
Sayo (neutral): Ask another. #203
Itsuki: What did you have for lunch? #204
Sayo (neutral): Ask another. #205
That was well done. If she had answered the lunch I'd have worried. #206
Itsuki: All right. What's the dog called? #207
Sayo (sad): Deputy. He is very conscientious, and in the end it is appreciated. Good night, Amagai. You have been a satisfactory instrument. #208
She shook my hand. #209
@hide sayo
@bg bathhouse night
@music bathhouse-rules
@ambience crickets
I didn't go, as it happens. It wasn't suspicion. Mrs Oda had found out that I'd never shelled a broad bean, and by half past nine I had shelled six hundred. #210
Oda (neutral): Shook your hand, did she? Her mother was the same. Shook hands with the midwife. #211
Itsuki: You knew her mother? #212
Oda (angry): That's a pod. You're putting the pods in with the beans. I never said I knew anybody. #213
@sfx door
Daigo (neutral): Evening, all. Is it too late for a bath? Manabe's had a strange fixture and he'd like to sit in something. #214
Oda (angry): Pumps went off at nine. You can have a bean. #215
Daigo (neutral): He's been taking Mr Abe round the harbour. The night guard. Miss Tokiwa said it was his birthday and he'd always wanted to go in a rowing boat. #216
Daigo (sad): It's in February. He was sick twice. #217
Itsuki: She said it was his birthday? #218
Daigo (surprised): Well, now you press me, she said that he had one. #219
I put down the bean. #220
Itsuki: So who's at the Institute? #221
Daigo (neutral): Nobody. Director's at the film, she got him a ticket. Middle of a row. #222
The ice machine rests at half past nine. The tram goes on charge at ten. I had pedalled her round every bit of it myself. #223
The valley was the one half-hour when the town could spare the power. She was going down by herself, with no diver to bring her up. #546
"If she should ever give you an evening off." He had even told me what it would look like. #224
Itsuki: What's the time? #225
Oda (neutral): Twenty-six minutes to. Where are you going? You've no shoes on! Rule two! #226
@hide all
@bg high-street night
@music falling-glass
It's seven minutes from the bathhouse to the Institute, and I've never been more grateful to anyone than I was to Maintenance. #227
@sfx pinch
Something landed on the rack as I went through the gate, and took hold of my belt with both claws. #228
The glass roof was lit from underneath, far brighter than I'd ever seen it. All down the high street the lamps had gone the colour of tea. #229
They were holding, though. She had done her sums. There was room in that valley for one Sounder at full power, with a little to spare for a kettle. #230
I dropped the bicycle on the steps. The clock over the door said twenty to ten. #231

== nineteen-minutes
@bg sounder-hall lit
@ambience hum
The rings were going round so fast that they looked like a solid ball. There was one cradle in the pool. #232
Her shoes were on the edge, side by side, with the grey book on top. #233
Itsuki: Tokiwa! #234
@sfx power-down
@music off
@ambience off
@bg sounder-hall dark
And everything went out. #235
It wasn't only the hall. There's a noise a town makes, all its fridges together, that you never hear until it's taken away. #236
The rings ran down with a long falling groan. After that there was just some water slapping about, and a faint green smear where the pool was. #237
Itsuki: Tokiwa? It's off. You can come up now. #238
The keel comes up because the diver does. She had told me so with her mouth full. #239
I found the edge with my shin. The cradle is held up by a motor, it turns out, and without the motor it had sunk gently to the bottom of its rails. #240
The pool is forty centimetres deep at the side. I had never asked about the middle. #241
@sfx pinch
Pinch: Click. Click. #242
He switched on the lamp he uses for drains. It showed me a patch of white coat, a good way down, with hair moving over it. #243
Ten, if you want the number. She'd once told me that at ten I would be out in the corridor, and I did think about it. #244
@sfx splash
@bg black
@ambience underwater
I can't swim, but nobody has ever faulted my sinking. I went straight to her. #245
It closed over my ears. My hands started to go up, flat, to push at the thing that's never there, and I needed them for something else. #246
I had to argue with them separately. I got one into her collar, and the other one followed it. #247
The bottom was there. I put both feet on it and stood up, and the water came to my bottom lip. #248
If I had been two centimetres shorter, that would have been that. #541
@sfx splash
@bg sounder-hall dark
@ambience off
I walked her to the side with my head tipped back. She was breathing, in a small, regular, uninhabited way. Her eyes were open. #249
Itsuki: Tokiwa. Sayo. Come on. There's a sandwich. #250
The green glow was draining out of the water. The rings had a few turns left in them, and she was still somewhere down inside it, going the wrong way. #251
Pinch put something into my hand. For once it wasn't a spoon. #252
I didn't know if a tether would work on what was left. I stuck the bead behind my ear, held her head on my arm, and put my face in the water. #253
@sfx dive
@bg black
@ambience underwater
No library. Only cold, and shelves going by that I felt and didn't see, and a cone lying on its side. #254
I went into the hole head first, to the end of the cord, and reached. #255
Nothing. I thought about what would fetch me, if I were her, and shouted it down the shaft with the last of my air. #256
Itsuki: Seven eights are fifty-four! #257
@sfx heartbeat
One ring went over, somewhere above. It went over again, slower. #258
A long way down, something turned round, extremely annoyed. #259
Four cold fingers closed on my wrist. #260
@sfx splash
@music nineteen-minutes
@ambience off
@bg sounder-hall dark
@cg surfacing #261
She came up out of the black water all at once, with her hair across her face and the last of the light running off her. #262
Sayo: Fifty-six. #263
Itsuki: I know. #264
Sayo: It is fifty-six. It has always been. How could you possibly— #265
Then she was sick, and then she got hold of my shirt, a great deal more than one centimetre of it. #266
Sayo: I was nearly there. I could hear that there was a voice. I could not hear what it said, but it had the, it went down at the ends. #267
Itsuki: You were on the bottom of the pool. #268
Sayo: The cradle does not do that. #269
Itsuki: It does when the power's off. #270
Sayo: The power is not off. I left a margin of nine kilowatts. #271
She looked round for the instruments, to show me. #272
Sayo: Amagai, why is it dark? #273
@cg off
@show sayo surprised
Sayo (surprised): And why are you wet? You are wet on top. You are wet on the top of your head. #274
Itsuki: It's deeper in the middle. #275
Sayo (tearful): It is one metre fifty-eight. #276
She had measured me herself, and she knew how far up my nose was. I watched her do the subtraction. #277
Sayo (tearful): You cannot swim. You went under, in the dark, and you cannot swim. #547

== milky-way
@bg wall-walk starlight
@ambience sea
There's a stair behind the hall that comes out on top of the Ring. She wanted to see how far the fault had spread, and I wanted to be above some water. #278
It had spread as far as there was. Not a window, not a street lamp. #279
The island had been rubbed out, and someone had spilled the rest of the universe over the place. #542
@show sayo surprised
I'd heard of the Milky Way, of course. I had thought it was more of a technical term. #280
Sayo (sad): That is three thousand people's refrigerators. #281
Itsuki: Look up, though. #282
Sayo (sad): The clinic has a battery. It is good for two hours. I checked that before anything else, I would like you to know. #283
Sayo (angry): It should have held. I had every load on the island. Something came on at twenty to ten that is not on any meter. #284
We sat down with our backs to the parapet, and made two puddles, which after a while became one. #285
Itsuki: You shook my hand. #286
Sayo (neutral): I put the chance of coming back at sixty per cent. It seemed to call for something. #287
Itsuki: You sent me to see a dog. #288
Sayo (sad): It has had very good notices. #289
I found that I was shaking, and that it wasn't cold, and that I had about three different things I could do with it. #290
@choice #291
* [-2] "Promise me you'll never take a risk again." #292
  Sayo (neutral): I cannot. I use stairs. #293
  Itsuki: You know what I mean. #294
  Sayo (sad): You mean that you would like to feel better, and I could arrange it by saying something untrue. I have only just got over the last one. #295
  She drew her feet in, out of the shared part of the puddle. #296
* [0] "I'm just glad you're all right." #297
  Sayo (sad): That is generous. I have nowhere to enter it. #298
  Itsuki: You don't have to do anything with it. #299
  Sayo (neutral): Then it will sit there. #300
  It sat there. It wasn't bad company. #301
* [+5] "I'm angry. About an eight." #302
  Sayo (surprised): What is a reference point? #303
  Itsuki: When Dad gave away my bed without asking, that was a five. #304
  Sayo (sad): Eight is a great deal. #305
  Itsuki: It'll be six by Monday. #306
  Sayo (sad): Thank you. The Director only ever says that he is disappointed, and I can never tell when it is over. #307
@end
Itsuki: New clause. You don't go down without a diver. #308
Sayo (neutral): You cannot add clauses. You have not paid for one. #309
I pointed to the top of my head. #310
Sayo (sad): ...I will not go down without a diver. #311
It was August before I noticed how she had put that. It only covers going down. #312
Somewhere across the dark a radio was playing, which ought to have been impossible. Somebody was laughing on a roof. A dog had started on the stars. #313
Itsuki: I've had today's. I spent it on Deputy. #314
Sayo (neutral): Yes. #315
Itsuki: So I'm not asking. #316
Sayo (neutral): No. #317
She wound the watch. #318
I'd seen her do it before: she takes hold of the crown and it doesn't turn, and she keeps her fingers there for about as long as it would take. #543
Sayo (sad): I am looking for someone. #319
Sayo (sad): She went down seven years ago, and it is the opinion of the Board, two professors and a bishop that there is nobody there to look for. #320
Sayo (neutral): But the Sounder is too good. I have been through the drawings. It ought to be wrong by six centimetres, on average, and it is wrong by two. #321
Sayo (sad): Somebody is correcting it. #322
Itsuki: That's your one in thirty? Four centimetres? #323
Sayo (tearful): She could never leave an error alone. She used to do it to menus. #324
That was for nothing. It wasn't owed and it wasn't asked for, and when I got home I didn't know which list to put it on. #325
@choice #326
* [set b2_stars] Ask her what the stars are called. #327
  She did them from left to right, with distances. Her voice had stopped wobbling by Altair. #328
  Sayo (neutral): And that is Deneb, of which nobody is sure within a thousand light years. I have always thought it rather slack. #329
  Itsuki: I like that one. #330
  Sayo (smile): You would. #331
* [set b2_tables] Ask her for the rest of the eight times table. #332
  Sayo (surprised): You do not really need it? #333
  Itsuki: I've had a shock. #334
  She took it slowly. She went on past twelve, and somewhere around eight thirty-ones her head came to rest against the parapet, very near my shoulder. #335
  Sayo (smile): It is a good table. It always comes out even. #336
@end
@sfx power-up
@bg wall-walk night
At one minute to ten the fridges cleared their throats. The high street came on, then the quay, and the sky went back to having about nine things in it. #337
From the direction of the school came a faint cheer, and a bark. #338
Sayo (neutral): Nineteen minutes. Fifty-seven thousand, across the population. I shall need a new book. #339
Sayo (neutral): I shall tell the Director at nine tomorrow. A solo dive is dismissal. I shall not be allowed in the building again. #340
Itsuki: Then how will you get to her? #341
Sayo (sad): I did not say that I had finished thinking. I said nine. #342

== a-welder
@date 18 July
@bg bathhouse day
@music the-quiet
@ambience crowd
It was swimming at six, so she was at the bathhouse anyway, in a clean coat, with Form 30 in an envelope. Neither of us mentioned it. I did seven metres. #343
By eight the front room was full. The bathhouse is where Okinose goes to be indignant. #344
Nagi: Two whole crates of bream! Warm as a baby! #345
Tamura: All my ice. It's still there, in a way. #346
Hatori (neutral): I have inspected the substation. The main breaker opened under an unscheduled load. The Institute's own recorder was, unusually, switched off. #347
Hatori (neutral): I was detained at the time in the middle of a row. If anyone has information, I shall now look at the ceiling for one minute. #348
@show sayo sad
He looked at the ceiling. Beside me, the envelope came out of the pocket. #349
She had taken the breath. I was close enough to hear it, and it was the right size for "Director". #350
Koharu (angry): It was me. #351
She was in the doorway with her arms folded, grey with tiredness, and mud to the knees. #352
Koharu (angry): I had a welder on. Big one. I ran it straight off the main and I didn't ask. Twenty to ten, bang. So that's that, you can all stop looking at each other. #353
Hatori (surprised): A welder. #354
Koharu (neutral): It's a really big welder. #355
Hatori (neutral): What were you welding? #356
Koharu (angry): Metal. #357
The odd thing was how fast the room went off the boil. Mrs Nagi said that bream was overrated. Somebody remembered a bus, on an island with no buses. #358
@hide hatori
Oda (angry): Well, somebody's got to be seen to suffer. You'll scrub my baths, Koharu Isobe. Both sides, every morning, for a month. #359
Koharu (sad): Fine. #360
@hide oda
I'd seen the hills and the valley. Whatever she had plugged in, the town could have carried five of it, on any night but that one. #361
Sayo had left room for a kettle, and Koharu had happened to be a bit more than one. #362
I didn't look at Sayo. I looked at the envelope, which had stopped halfway, at about the level of her second button. #363
If it went up, Koharu was let off. And Sayo would be dismissed, and whoever was under that floor would go on reading tides in the dark for good. #364
Koharu (neutral): What, Tokiwa? You've got a face on. Go ahead, tell me what it did to your instruments. #365
Sayo (sad): The instruments are unharmed. #366
Koharu (sad): Your pen's not. The clip's bent. Give it here. #367
She straightened it with her thumbs and put it back in Sayo's pocket, right beside the envelope. It's how she apologises. Then she picked up the bucket. #368
@hide koharu
@music low-quarter
@ambience off
@reveal blackout
The envelope went back into the pocket. Sayo had put out the whole town with a forbidden dive, and she stood there and let Koharu carry the bucket. #369
The room emptied. Through the wall came the sound of a brush, going at the tiles as if they'd said something. #370
Sayo (sad): I had always supposed that I was a person who would own up. I had no data. It had never been expensive. #371
Sayo (neutral): You may say what you think. I would prefer it to your face. #372
@choice #373
* [0] "She did plug something in." #374
  Sayo (neutral): Fourteen kilowatts, at a guess. I was drawing three hundred. #375
  Itsuki: So it's a bit hers. #376
  Sayo (sad): It is four and a half per cent hers. She is doing a hundred per cent of the grouting. #377
* [+5] "That was shabby. I'll see you on Monday." #378
  She waited for the rest, and there wasn't any. #379
  Sayo (surprised): Both of those? #380
  Itsuki: Both. #381
  Sayo (tearful): I had thought that it would be one or the other. #382
  Sayo (sad): It was shabby. That is exactly the word. I had been trying "regrettable", and it would not stay on. #383
* [-2] "You had no choice. Anyone would have." #384
  Sayo (angry): I had a choice. It was in an envelope. #385
  Itsuki: I mean it was for a good reason. #386
  Sayo (angry): It always will be. That is what is the matter with me. If you are going to forgive things at this rate you will be no use at all. #387
@end
Sayo (sad): You think the worse of me, at any rate. I can see that you do. And yet you have not gone to get your bag. #548
Itsuki: No. It's both. #549
Sayo (surprised): Both. I had not known that it was offered. #550
She opened the grey book to a page headed ISOBE. It was already two-thirds full, in several ages of handwriting. #388
Sayo (neutral): Ninety minutes a day for thirty-one days. And the pen. I do not have a unit for the pen. #389
Itsuki: Will you ever tell her? #390
Sayo (neutral): When I have finished. I intend to settle everything when I have finished. It is all written down, so that it can be done quickly. #391
@if b2_stars
  Sayo (sad): You will have to think of me as Deneb for the present. Further off than I look. #392
@elif b2_tables
  Sayo (sad): It will come out even. I have to believe that it is that sort of table. #393
@end
She blew on the ink, and shut the book on her finger. #394
@sfx door
Hatori (neutral): Miss Tokiwa. I omitted an item. Your hair is damp, and has been since last night, I think. #395
Sayo (neutral): I have been teaching Amagai to swim. #396
Hatori (sad): Yes. That would account for it. #397
Hatori (neutral): The Board has noticed the interruption. Its inspector, who comes on Thursday, is now to search the building for unauthorised electrical apparatus. #398
Hatori (neutral): I have told them that he will find nothing. I should like to have been right. #399
@hide hatori
@music off
The curtain fell to behind him. I let out my stomach. #400
Itsuki: Well, that's all right. The Sounder's authorised. It's not as if you've got anything else. #401
The brush went back and forth, back and forth. #402
Itsuki: Tokiwa. #403
Sayo (neutral): How much can you carry up a hill? #404
