@ids 567
@title Soundings #1
@recap On the night of the typhoon Itsuki swam his forty metres, and he and Sayo reached the floor of the Sounder. They named the minute that saved the town, and found Reiko, with one tether too few. #2

== the-families
@date 31 August
@bg dry-quarter noon
@music falling-glass
@ambience crowd
The last day of August was perfectly beautiful. They often are, she says. The storm draws all the cloud in toward itself. #3
Since I was officially on the mainland, I had to go about in one of Mrs Oda's headscarves. #4
The Low Quarter had its furniture out in the street to dry. There were photographs pegged on lines, and somebody had got a stove going. #5
Sayo stood on a chest of drawers at the crossing, and asked for everyone's attention. Being asked to say a few words is a six. Volunteering them must be more. #6
@show sayo neutral
Sayo (neutral): The Official Forecast says that the surge will come at noon tomorrow. I believe that it will be tonight. You should all be out of here by dark. #7
Nagi: What time tonight? #8
Sayo (sad): I have not got a time. I have been locked out of the place where the time is. #9
Man: How high, then? #10
Sayo (sad): Between nothing much and the end of the town. #11
Hirano: Eh? Tonight? It wasn't in my stars. I listened specially. A quiet week, she said. #12
Sayo (sad): Those were recorded in advance. They are out of date. I am afraid that I have reason to know. #13
It was the nearest that she had ever come to owning up to the voice, and it went by without anyone turning round. #545
Woman: I've found my mother's sewing box, Miss Tokiwa. It's under the stairs. I've got one corner out. If I go now I shan't ever have it, shall I? #546
Sayo (sad): No. #547
Woman: And if it was yours, down there? With one corner out? #548
Sayo looked at her. She was going to the bottom of the Sounder that night for much the same reason, and she couldn't tell a lie. #549
Sayo (sad): I should stay. I should be wrong, and I should stay. #550
Nobody was rude. #14
They had waited seven years to get at their own cupboards, and they'd been given until noon, and she had just told them that she would do the same. #463
Tamura: We'll only be a few more hours, Miss Tokiwa. The Satos have nearly dug out their piano. If it's really coming, there'll be the siren, won't there? #15
Sayo (neutral): If there is a siren, how long will you need? #16
Nagi: We did it in half an hour last time, and that was from bed! #17
Sayo (neutral): Then keep your boots on, and point the prams at the embankment. I shall try to get you half an hour. #18
I helped her down. We had nearly reached the embankment when Mr Tamura came trotting after us, wiping his hands. #551
Tamura: Miss Tokiwa, I don't like to ask. It's only that you've such an eye. I've put my shelf back up, and I can't tell if it's straight. #552
His kitchen had three walls. He had scrubbed one of them, and on the clean part was a plank, with a teapot on it. #553
Tamura: It won't come as high as that, will it? Tonight? I thought if I put it well up. #554
She had only been asked about a shelf. I saw her find the accurate answer, and look at it, and leave it where it was. #555
Sayo (sad): It will be several metres under, Mr Tamura. If the surge tops the Ring it fills the island, unless a gate is opened and it is let off into somewhere empty. #556
Tamura: Oh. Oh, I see. And we've just got it so nice and empty. #557
Sayo (sad): It can be done only once. Five minutes early, and this is full before the peak. Somebody must go to the bottom of the Sounder and name the minute. #558
Sayo (sad): It will not be an accident, this time. It will be me. I should not like you to hear it from someone else, and to have gone on giving me the bench. #559
His chin went. He looked about for some syrup to blame, and there wasn't any nearer than the high street. #560
Tamura: All the way down there? In the cold? Oh, you poor child. Have you had any lunch? #561
Sayo (surprised): You have not understood. I am going to drown your kitchen. #562
Tamura: No, I have. I'll just take the teapot, then. But is it straight? I'd like to think of it being straight. #563
She went back three paces, and shut one eye. #564
Sayo (tearful): Up two millimetres on the left. #565
He folded a tram ticket and pushed it under the end. She had him try it both ways, and didn't speak again until we were out in the street. #566
Sayo (sad): Isobe has made the one hole in the world that is the right size. I expect that she has noticed. I saw her greasing the crank. #22
She looked back along the washing lines. Somebody had started peeling potatoes for supper. #567
Sayo (angry): I could have told them eleven o'clock. They would have gone, for a number. I had it in my mouth, and it would have been only the second of my life. #26
@choice #27
* [+5] "They'll need to believe the real one." #28
  Sayo (neutral): Yes. #29
  Itsuki: If you'd said eleven, they would have been back down here by ten past. #30
  Sayo (surprised): They would. With the piano. #31
  Sayo (smile): I had thought that I was only being a prig. It is a great relief when it turns out to have been a policy. #32
* [-2] "You should have. It's no time to be fussy about lying." #33
  Sayo (angry): It is exactly the time. The Board is not fussy. That is why they are all down here. #34
  Itsuki: It'd be a lie in the right direction. #35
  Sayo (sad): I expect that the man who takes off the fifteen thinks so too. #36
* [0] "You did well, for someone standing on furniture." #37
  Sayo (neutral): The top drawer was coming out the whole time. I had to keep it shut with my heel. #38
  Itsuki: It didn't show. #39
  Sayo (sad): I would rather have fallen off and been believed. #40
@end
As we climbed the embankment I looked back. Nobody had left. But all the way down the street, one after another, people were turning their prams round. #41

== last-report
@bg clinic day
@music low-quarter
@ambience sea
By four you could hear the sea from inside the clinic, with the window shut. #42
Kuroda: Thirty-four a minute. It was forty at breakfast. I've seen clocks do this, but I've never had one so punctual about it. #43
Kuroda: I gather that I'm not to know anything about tonight. So I shall just happen to be sitting here from ten o'clock, with a toaster. #44
She went out to bring in the goose. #45
@show sayo neutral
The other bed had been made up. There was a nightdress on the pillow, folded in three, with a name tape in it. #46
Sayo did the fingers and the knees. She took her time over the fringe, with the nail scissors, though it was only a week since the last. #47
Then she opened the report book, and I saw that the page was blank. #48
Sayo (sad): I have never done one without notes. It may be the last, and I cannot think what goes in it. What does one say? #464
@choice #465
* [-2] "Say goodbye. In case you don't get the chance." #466
  Sayo (sad): To which of us? #467
  Itsuki: I didn't mean that you'd— #468
  Sayo (neutral): I have not said it in two thousand, five hundred visits. If I start now she will know at once that something is up. #469
* [+5] "Errata." #470
  Sayo (surprised): Of course. #471
  Itsuki: Anything she's going to find that isn't as printed. #472
  Sayo (smile): It is what one would want oneself, before a meeting. You would have made a very fair librarian, if you could be kept dry. #473
* [0] "Just do the eggs, the same as any other day." #474
  Sayo (neutral): The shop has its shutters up. #475
  Itsuki: Then tell her that. #476
  Sayo (sad): It is not much to go out on. But it will get my mouth moving. #477
@end
Sayo (neutral): High water will be at about midnight. I have not been to look at the eggs. #49
Sayo (neutral): I shall not give the rest, as I expect to be seeing you. I only wanted to warn you of one or two things, so that you need not waste words on them. #50
Sayo (sad): I am a good deal older. You will have allowed for that, but it may still be a shock. #51
Sayo (sad): I have not turned out quite as we projected. I have committed five or six offences. I eat sugar, and have done throughout. #52
Sayo (blush): I have begun to use contractions, under stress. #53
Sayo (blush): And I have formed an attachment. You have seen it. You made it, in fact, but it has had a lot done to it since. #54
Itsuki: Should I wait outside? #55
Sayo (angry): You are not being spoken to. It is a private report. You may look at the pump. #56
I looked at the pump. #57
Sayo (sad): I have not told it so. I thought that it would be unfair, just beforehand, like giving somebody a puppy at a railway station. #58
Sayo (tearful): But I should like it to be on file somewhere. It is the missing term, Mother. I have tried it in everything, and it makes all of it come out. #59
Sayo (tearful): I love him. I have looked for a more precise word, and there is not one. #527
It was a good pump. It had a little plate on the side with the maker's address, which I can still recite. #60
Itsuki: Dr Tokiwa, while I'm here. I love your daughter. #61
Sayo (surprised): You cannot give a report. You are not on the list. #62
Itsuki: It's been checked against a control group. I just thought you should know, in case anyone asks you. #63
Sayo (tearful): She will want the magnitude. #64
Itsuki: I had to extend the scale. #65
Nobody looked at anybody. We sat on either side of the bed, each holding one of her mother's hands very tightly, since they were there. #66
The green light went thirty-four, thirty-four, thirty-five, thirty-four. #67

== no-plan
@bg high-street rain
@weather storm
@music three-burglars
@ambience storm
The first gust took the sign off the chemist's at nine. By ten there was seaweed on the tram wires, and the street lamps were stammering. #68
The Institute had gone over to its generator. We assembled behind the postbox, roped together with the swimming line. #69
Sayo (neutral): I should like to say again that nobody has told me what they are going to do. #70
Daigo (laugh): It's filthy conditions, and the team's never trained together! He's loving it! #71
Oda (angry): Mind my flask. #72
@hide all
@weather off
@bg chart-room night
@ambience rain
I can only tell you what I saw through the crack of the chart-room door. Mrs Oda walked up to the three bolts and the chair, and knocked with her foot. #73
@sfx knock
Oda: Genji Hatori, have you had anything hot? #74
Hatori: The hall is closed to the public, Mrs Oda. #75
Oda: I'm not the public, I've seen you with nits. I've walked here through a typhoon at seventy-one, and I'm going to stand in this draught until I get pleurisy. #76
There was a pause, and a chair, and three bolts. #77
Sayo (surprised): That was steps one to fourteen. #78
Oda: Drink that. It's got sugar at the bottom, and I've come without a spoon. Well, use your head, man. What's that round your neck? #79
We heard a small tinkling, going round and round. #80
@sfx pinch
@show pinch surprised
Beside my ankle, Pinch had begun to tremble all over. It was long, it had a flat end, and it had been in tea. He looked up at me for a ruling. #81
Itsuki: It's a spoon. #82
@hide pinch
@sfx spoon
@music tub-race
I'd had no idea that he could corner. #83
Hatori: What the— Come back! That is Institute property! So are you! #84
They came past the door at about thirty kilometres an hour, the crab with the key, and the Director still attached to it by the string, bent double. #85
The string broke at the stairs. Pinch passed to Daigo. Daigo went down the corridor with the key held over his head, selling a dummy to the fire extinguisher. #86
Daigo: He's beaten one! He's beaten the same one again! He's going all the way to the boiler room, and the Director's going with him! #87
What he had over his head was a spoon. Pinch had made an exchange, being unable to let go of anything otherwise. #88
The key came skating back along the lino to Sayo's foot. #478
Sayo (surprised): Fifty seconds. #89
Sayo (angry): I spent three years on thirty-six steps. #90
@hide all
@bg sounder-hall alarm
@music the-quiet
@ambience hum
The hall was all red, on the generator, and we had to shout over the rain on the glass. #91
The deep tether was heavier than it looked, and slightly warm. #92
She had it out of the safe and plugged in, and both cradles down, before I had got my headscarf off. #479
She threw the main switch. The rings gave a quarter turn, and the lights went brown, and the switch threw itself back. #93
@sfx power-down
@show sayo surprised
She did it again. It came back so hard that it skinned her knuckle. #94
Sayo (surprised): It is the generator. It will not take the load, it has a cut-out. Somebody would have to stand there and hold it in, and ride the throttle by ear. #95
Sayo (sad): It would need an engineer. #96
Hatori (neutral): It would need a very good one. #97
He was in the doorway, with a cobweb on his interview suit, and a spoon in his hand. Daigo was behind him, making signs of apology. #98
Hatori (angry): You are on the mainland. #99
Itsuki: Yes, sir. #100
Hatori (sad): I waved. #101
Sayo (neutral): The swell is at ten seconds, Director. The glass has dropped nine points since supper. It is not coming at noon. #102
Hatori (sad): I know that it is not. I have been sitting here listening to it not coming at noon. I have rung the Board four times, and they have thanked me for my interest. #103
Hatori (sad): There are three hundred people in that hole, and I can have the minute for the price of one child. #104
Hatori (sad): It is the same offer as last time. They have not even changed the date. #480
He had come to the edge of the pool, between us and it. He wasn't barring the way, exactly. He just didn't seem able to be anywhere else. #105
@choice #106
* [0] "There are four of us and one of you, Director." #107
  Hatori (neutral): Five, with the crab. I had made the count. #108
  Oda (angry): Nobody's rushing anybody. He's had a hot drink, he'll come round by himself. Won't you, Genji? #109
  Hatori (sad): I expect so. I should have liked to be overpowered. #110
* [+5] "Last time there was nobody holding the plug." #111
  Hatori (sad): There is no plug. #112
  Itsuki: There is tonight. It's that switch. #113
  He looked at it. It had a black handle, about the size of a hand. #114
  Hatori (sad): I got here at a quarter past twelve, you know. I have always felt that if I had only had something to hold. #115
* [-2] "Nobody's going to get hurt. I give you my word." #116
  Hatori (angry): You gave me your word on seven consecutive Wednesdays. #117
  Sayo (sad): He cannot promise that, Director, and nor can I. It may go very badly. I am asking you anyway. #118
  Hatori (sad): You have never asked me for anything. #119
@end
He took off his jacket, and folded it, and gave it to Mrs Oda. He rolled up his sleeves. There was an anchor on his forearm that none of us had ever suspected. #120
Hatori (neutral): Item one. Manabe, take the telephone, and keep a line open to the tower and to Gate Nine. Whatever comes out of that wall, repeat it. Do not commentate. #121
Hatori (neutral): Item two. I can give you until a quarter past twelve. After that the windings will melt, and so shall I. #122
Hatori (sad): Item three. Sayo. #123
Sayo (surprised): Yes? #124
Hatori (sad): That was the item. #125

== fifth-dive
@bg sounder-hall alarm
@music trench
@ambience hum
@sfx power-up
It was ten to eleven. She took off the watch, and wound it, and laid it on a folded towel at the edge of the pool. #126
Then she did my clip. Both sides, and a quarter to the right. She only checked it once. #127
@show sayo sad
Sayo (sad): That is where she left it. I have even got the same towel. I did not plan that, there are only the two. #481
Sayo (neutral): It is twenty turns, every morning. You are not to force the twenty-first. And if it should come to ten past twelve and I am not, if I have been detained— #482
She couldn't find the end of it. She moved the watch a little, so that it was parallel with the hem. #483
@choice #484
* [+5] "I'll let it be eleven minutes past." #485
  Sayo (tearful): You will want not to. It is a very small crown, and it comes out so easily. #486
  Itsuki: I know. I'll want to a lot. #487
  Sayo (sad): Thank you. I could not think how to put it in the folder. #488
* [0] "I'll look after it for you. Twenty turns." #489
  Sayo (neutral): And keep it away from magnets, and Manabe. #490
  Itsuki: Was that what you were going to say? #491
  Sayo (sad): It was next to it. #492
* [-2] "Don't talk like that. You'll wind it yourself." #493
  Sayo (sad): I had one thing to ask, and now I shall have to be brave about your being brave. #494
  Itsuki: Sorry. Go on. #495
  Sayo (neutral): It has gone back in. You will have to work it out when you get there. #496
@end
We got in. The water was shivering all over in tiny rings, from the generator, or from one of us. #497
@show sayo neutral
Sayo (neutral): Number? #128
Itsuki: Ten. #129
Sayo (neutral): You are not in the corridor. #130
Itsuki: No. Yours? #131
Sayo (sad): Awaited. #132
The cradles are sixty centimetres apart. It turns out that that's just two forearms. #133
@sfx dive
@bg black
@hide all
@ambience underwater
@synchro
The typhoon had got there first. I could hear the ice booming from a long way off. #134
@depth 1
@bg sea-library shallows
@music shallows
In the lobby, everything had a dust sheet on it. She was going round with a clipboard, in her outdoor coat, turning off the lamps. #135
Sayo (neutral): I shall not be a moment. I like to leave a place as I would wish to find it. #136
The books on the right-hand side were jumping off the shelves by themselves. She put each one back as she passed, and it jumped off again behind her. #137
Itsuki: Is there anything I can do? #138
Sayo (neutral): You might return your ticket. #139
I hadn't known that I had one. It was in my top pocket, soft with use, with a column of purple dates. #140
She took it behind the desk and looked it over. #141
Sayo (neutral): Twelve visits. That is twice as many as any other member. You have never taken anything out but the forecast. #142
Itsuki: I didn't know I was allowed. #143
Sayo (sad): No. It was not well advertised. #144
Sayo (sad): I am sorry that you have seen so much of this room. There are some quite nice ones further in. #145
Sayo (sad): I did mean to have you through, but there was always something to move first. #498
Itsuki: I like this one. It's where you are. #146
Sayo (blush): That is a very low standard for a room. #147
She breathed on the date stamp, and turned the little wheels. I saw her go past tomorrow, and past next week. She went on until they wouldn't turn any further. #148
It came down with a thump. DUE BACK, it said, and then a row of nines. #149
Sayo (neutral): That is a life membership. There is no additional benefit. #150
She put it back in my pocket herself, and buttoned the flap. #151
The last thing on was the electric fire. She stood over it with her finger on the switch while the whole ceiling groaned. #152
Sayo (sad): I think that I shall leave that. It uses very little. #153
@depth 2
@bg sea-library shelf
@music shelf
She was on the Shelf, with a small suitcase open on the floor, trying to pack. #154
Sayo (sad): One may take about as much as one can think of at once. I had not realised that I had accumulated so much. #155
She'd got in the shoebox that ticks, and the birthday card. The nineteen jam jars were lined up waiting, and there was obviously no hope for them. #156
And all round, in heaps, on chairs, there was stuff that I had never seen in there before. It wasn't even catalogued. #157
A paddle. A shower cap. Sixteen little dishes. The downhill stretch between the ice works and the school, rolled up like a stair carpet. #158
Sayo (angry): It is all from this summer. It is seven times the volume of the previous seven years, and none of it is of any use. #159
Itsuki: What's this? #160
Sayo (blush): That is the four centimetres. From the steps, between our hands. Be careful, it is easily closed. #161
I put it down. #162
Sayo (sad): I thought that I would take the best one, and make it last. So I have been ranking them. But each time I pick one up, it is that one. #163
She had the goose bite in one hand and a peach stone in the other. #164
Itsuki: You could leave them where they are, and come back to them. #165
Sayo (neutral): You said that you would ask at the bottom. This is only the middle. #166
Itsuki: I'm not asking. I'm being no help with the packing. #167
Sayo (smile): No. You are very good at it. #168
In the end she tipped everything out, even the shoebox, and put in an index card. I saw my own writing. "Reads low on one thing." #169
Sayo (sad): Four people came, you know, when I asked. Five, with the crab. I had estimated two. #170
Itsuki: So you know what the error is. #171
Sayo (tearful): Yes. I only have not been able to bring myself to apply it. #172
She sat on the case to shut it, although there was nothing in it but the card. #173
@depth 3
@bg sea-library trench
@music trench
All the packing cases had burst. SINGING was up in the rafters, and SECOND HELPINGS was going through the bins. #174
She was at the very end of the last aisle, where I had never been, in front of a plain door with a strip of light under it. #175
Itsuki: Is that the one you hold shut? #176
Sayo (neutral): No. That is over there, with your envelope behind it. This one I have not been holding at all. I had thought that it was a cupboard. #177
Sayo (sad): It started on Friday, after I said that thing. It has been getting brighter ever since. #178
There was a card in the little brass holder. It said AFTER. #179
Itsuki: Have you looked? #180
Sayo (sad): Through the keyhole. #181
She moved aside, and I bent down. #182
It was a kitchen, on an ordinary morning. There were two bicycles against the window. #183
Somebody had left a jumper on the table, and somebody else had put a note on it about that. #499
Nothing was happening whatever. A tap dripped. From upstairs there came a faint, rusty honk. #184
Sayo (tearful): It is not even tidy. #185
Itsuki: No. #186
Sayo (tearful): I thought that what I kept from myself would be something frightful. I was quite prepared. I have been down here for years with a stick. #187
Sayo (tearful): And it is only that I think it might be all right. I have apparently thought so all along. On no evidence. #188
Itsuki: It's called hope. It's going round. #189
Sayo (angry): I know what it is called. I have seen it in other people. I have always thought that they looked such fools. #190
The light lay across her feet. She had taken her shoes off, so as to stand in it. #191
Sayo (sad): I shall not remember this when we are at the bottom. I shall be very sensible, and have a great many reasons. #192
Sayo (sad): You are not to tell me. It would not count. #193
Itsuki: What shall I do, then? #194
Sayo (smile): Leave a gap. After you ask. Leave a longer one than you can bear, and I may fall into it. #195
@end
@bg sea-library trench
@music the-quiet
@show sayo neutral
Then we went and stood at the edge of the hole. #196
It had taken everything up to the middle of August, and the little white card hung over it, dripping, on nothing at all. #500
I turned back my cuffs, and felt round my collar. Not a scrap of paper stirred. #197
So no memory of mine was going anywhere. She still didn't expect to wake up. #198

== forty-metres
@bg black
@music off
@ambience underwater
She can't look at it, so she went down on my back with her eyes shut, holding one centimetre of my shirt. #199
The deep tether paid out behind us. #200
We passed the place where I'd hung by the ear, and the blue went, and then the black went, and there was something after that. #501
My feet touched the bend. I took one step along it, and the cord came taut. #201
It was a pipe, about as wide as a bath, and full to the top. I felt above me. #202
There was a roof, flat and cold, with rivets in it, exactly where my hands have always said it was. #502
Sayo: This is the forty metres. It is here only because the card is false. You must take off the clip and swim it, and then the card will be true, and it will close. #203
Itsuki: And if I do thirty-four? #204
Sayo: Then it will have been a very creditable attempt. #205
@quote
I pressed both sides, and turned it a quarter to the left. It takes no strength at all. #206
Sayo: I shall count you in. I will not do anything else. Three. Two. One. #207
@sfx splash
@music gate-nine
The first metre was the jump. #208
Sayo: Four. That is your old record. Five is the bath. Seven. You are lying upon it very nicely. #209
There's no air in there, and no water either, really. There's only what you think there is. I thought there was about enough for thirty. #210
Sayo: Sixteen. That was the night with the sparks. Twenty. You are veering left, I have allowed for it. #211
My knuckles hit the roof on every stroke. Each time, both hands wanted to stay there. #212
Sayo: Twenty-six. Thirty. Thirty-two. #213
@sfx heartbeat
Sayo: Thirty-four. #214
And there it was, where I had left it. Nobody gave me this one. The boy who drowned was under a roof like this, and it's the only thing he left me himself. #215
It's dark, and it's over my mouth, and I have run out of jokes. My hands went up, flat, and pushed. #216
We stopped. #217
I pushed and pushed. I could feel her weight settle on my back, and she didn't say that it was all right, or that I could do it. #218
She has never had any evidence for that kind of thing. #503
Sayo: It does not open, Itsuki. It never did. It was not that you did not push hard enough. #219
Sayo: The way out is along. #220
She had never used my first name before. I hadn't been sure that she knew what it was. #221
I took one hand off the roof, a finger at a time. #222
I put it out in front of me, and pulled, and the other one came to see what it was doing. #504
@if b7_swimming
  Sayo: I have got you. I have got you. And I am not going to wave. #528
@elif b7_umbrella
  Sayo: She is probably just finishing something. Come along. We shall go in and fetch her, this time. #529
@end
Sayo: Thirty-five. #223
It was the worst swimming that has ever been done. I'd like to be clear that nobody could have remembered me doing it. #224
Sayo: Thirty-eight. Thirty-nine. Oh, you dreadful, you absolute— Bell! Bell! Bell! #225
@flash
@sfx splash
@music off
My head hit something, and it was air. #226
Forty. Behind us the pipe folded up to nothing. Something tapped me on the shoulder, and it was the end of the tether, with slack to spare. #227
A long way overhead, a small white card had gone cold, and been shelved with the other facts. #228

== the-floor
@bg sea-library trench
@music trench
@ambience underwater
@cg trench-floor #229
I had expected the bottom of everything to be bigger. #230
It was a patch of pale ground with the shelves going up all round it, out of sight, in one great chimney. #231
There was about as much light as one lamp gives. #505
In the middle was a long, thin woman with her back to us. You could see the shelves through her. #232
Reiko: Two point six metres, rising. Two point seven. #233
Sayo got down off my back. She straightened her coat. She walked to within the correct distance, and then she went on walking, right through it. #234
Sayo: Good evening, Mother. I am sorry that we are late. #235
Reiko: Two point... #236
The head came round. #237
Reiko: ...Fringe. #238
Sayo: I do it myself. Do not talk. You have hardly a word left. #239
@cg off
@show reiko sad
@show sayo tearful
Sayo put her hands on top of her mother's, and I saw the sea go across. It was like watching someone take the other end of a piano. #240
Her knees bent. The tall woman came into focus, from the edges in, and took what I think was her first breath for seven years that didn't have a figure in it. #241
Reiko (surprised): Oh. That is much better. Who told you that you could carry that? Bend from the hips. #242
Sayo (tearful): It is only half. We can talk for as long as we share it. Amagai, the book, quickly. Neither of us can read it. #243
It was lying between them, as big as a door, and so hot that the pages had curled. I found tonight. It went up like the side of a house. #244
I ran my finger along to the top, and took off the time that it takes to fill the Low Quarter, and read her what was there. #245
Reiko (neutral): He has not carried the one. #246
I carried the one. #247
Reiko (neutral): The loudspeaker is just behind your left ear. One leans on it. Speak as though to the Board. #248
@music gate-nine
@bg sounder-hall alarm
@hide all
@ambience storm
They tell me that it was twenty past eleven. It came out of the wall, and the telephone, and a coat hanger in a camphor tree, and every radio on the island. #249
It wasn't the synthesiser. She used her own voice. #250
Sayo: Gate Nine. Twenty-three fifty-five. #251
And Daigo Manabe said it into the receiver, twice, clearly, and added nothing. #252
@bg sea-library trench
@ambience underwater
@show reiko neutral
@show sayo neutral
After that there was nothing that we could do but feel it. #253
They had to hold the sea steady until the gate, in case it changed. I sat on the ground and was told things. #506
Sayo (sad): There is no power to the tower. The recording will not play. Somebody would have to pull the lever by hand, and she has never been able to go near it. #254
@sfx siren
The siren came down through all those floors, very thin, and climbed, and went on climbing. #255
Reiko (neutral): Twenty-three twenty-four. That child always did have good timing, for a slow runner. #256
Sayo (surprised): There are feet on the embankment. Thirty. A hundred and ten. They have the prams. Somebody has brought a piano. #257
It took twenty-eight minutes. She counted every one of them over the top, and knew most of them by weight. #258
@sfx crossing-bell
Sayo (surprised): That is the crossing bell. That is the all clear, from the embankment. Thirty-nine kilos, in a temper. It is Mrs Oda, how did she get there? #259
Reiko (neutral): Four point one, rising. It is at the coping. There is something wrong with the pawl at Nine. #260
Sayo (sad): There is only one person in there. It is built for two men. #261
Reiko (neutral): Four point three. Twenty-three fifty-four. #262
Sayo (tearful): Come on, Koharu. Oh, come on, you horrible girl, you can lift more than anyone. #263
@sfx crank
@shake
Even I felt that. #264
@sfx gate-groan
Gate Nine opened, and the sea went back into the Low Quarter. Over the swept steps and the washing lines, over a whole summer of Koharu's nights. #265
Reiko (neutral): Four point three. Four point three. #266
@music off
Reiko (smile): Four point two, falling. #267
The Ring had held. There were three thousand people above us, and every one of them was going to have breakfast. #530

== one-tether
@bg sea-library trench
@music lanterns
@ambience underwater
@show reiko neutral
@show sayo neutral
That left twenty minutes, and a piece of cord. #268
Reiko (neutral): Now. Let me look at the work. Turn round, boy. Yes. I was never happy with the back of the head, but it was what they all had. #269
Itsuki: Thank you, Dr Tokiwa. For making me. I've been wanting to say. #270
Reiko (neutral): It was a rush job. I see that you have built on a wing of your own. #271
Itsuki: Can you see it? How big is it? #272
Reiko (sad): No. I can see only that mine is leaning on something. #273
Sayo (neutral): Mother, I had a hundred and forty questions. There is time for one. #274
Sayo (tearful): Are you cross? #275
Reiko (surprised): With you? #276
Reiko (sad): I told a child of twelve to do that, in the voice that I used for bedtime, because I knew that she would not be able to disobey it. #277
Reiko (sad): I have had leisure to review the decision. #507
Reiko (sad): I would make it again. I have not been cross, Sayo. #278
Reiko (sad): I have been listening to the price of eggs every day at four, and thinking that I had never deserved such a colleague. #508
Sayo (tearful): You could hear? #279
Reiko (smile): You have been eating sugar throughout. I can do buttons, you know. I simply do not care to. #280
I looked at the shelves for a while. #281
Reiko (neutral): Now put that clip on the boy, and take hold of him, and go home. I have about a quarter of an hour, and I should like to spend it knowing that you are dry. #282
Sayo (neutral): No. You are going up with him. I am taking over here. It is all arranged, there is a folder. #283
Reiko (surprised): I forbid it. #284
Sayo (neutral): That is the voice. It does not work any more. I have got more than half of this now, and you cannot get it back, I am younger. #285
Reiko (sad): Boy. Is there no third method? #286
Itsuki: There's a rope. #287
I told her: Sayo's third of me, drawn out all at once, for the three of us to climb. She had got there by the second sentence. #288
Reiko (neutral): It would bear. Whether you would, I cannot compute. Nobody could. #289
Sayo (tearful): You see. Even she cannot. #290
Reiko (sad): Sayo, you asked me something, that night, and I did not reply. You asked how I would come up. #291
Reiko (sad): The true answer was that I did not know. I had made a silly rule about that, at breakfast, and I was too proud to break it in front of you. #292
Reiko (sad): So I let you go on with no answer at all. #509
Reiko (sad): I have often thought that it was the worst thing that I taught you. #293
Reiko (sad): I told you that not knowing is where thinking lies down. I have lived there for seven years, Sayo. It is where it gets up. #510
The lamp dipped. Somewhere a very long way above us, a man was holding a switch in with both hands, and starting to smell burning. #294
I'd said that I would ask at the bottom. #295
@choice #296
* [-2] "If you love me, you'll take the rope." #297
  Sayo (tearful): That is not fair. It is because I do that I cannot. You have put the same term on both sides, and it cancels. #298
  Itsuki: Then forget I said it. I'm only asking. #299
  Sayo (sad): I know. Give me a moment. I have to get it out of my ears. #300
* [+5] "I might not hold. I'd like to find out." #301
  Sayo (tearful): You are supposed to tell me that it will be all right. #302
  Itsuki: You'd only have to check it. #303
  Sayo (tearful): What is your number? #304
  Itsuki: Ten. It was ten in the pipe. #305
  Sayo (sad): Yes. It was, was it not? And here you are. #306
* [0] "Whatever you decide, I'll go along with it." #307
  Sayo (sad): That is very correct. #308
  Itsuki: I've got a preference. #309
  Sayo (sad): I know that you have. It is showing all round the edges. Thank you for sitting on it. #310
@end
I held out both hands. One had the clip in it, and the other had nothing. #311
Itsuki: It's after midnight. This is the question. If we take the rope, what happens? #312
@music off
Then I shut my mouth, and left a gap. #313
@finale
@ending margin-of-error #314
@bg sea-library trench
@show sayo tearful
@show reiko neutral
I have never known a silence so wide. You could have kept sheep on it. #315
I saw her try a range. I saw her try "It has not been determined", and "Ask another", and put them back. #316
She looked at the clip, which was safe, and which she had been walking toward since she was twelve. #511
Sayo (surprised): I don't know. #317
Nothing fell down. #318
Sayo (surprised): I don't know. I haven't the faintest idea. It could be anything. #319
Reiko (smile): There. #320
Sayo (laugh): It's enormous! Is it always like this? There's so much room in it! #321
@sfx paper
Something tickled my neck. #322
@music gate-nine
She hadn't done anything, you see. She had only started expecting to wake up. #323
The first slip went up between our faces, and then a dozen, and then they came out of my cuffs and collar like starlings out of a pier. #324
They twisted together as they rose. #325
It was as thick as my arm, and then my waist, and it went up the chimney with a noise like applause, and a long way off I felt it make fast. #512
Sayo (tearful): It has started. I cannot stop it now, I want to too much. Mother, put down the sea. #326
Reiko (surprised): One cannot simply put it down. #327
Sayo (angry): It got along by itself for four thousand million years. Climb! #328
@hide all
@bg black
Dr Tokiwa went first, then Sayo. I had to go last, since I was what it was coming out of. #329
Every handhold was an afternoon. I got a look at each as it went by, and then I'd never seen it. #330
A boy with an eel. A boy in a paper hat, being sorry. A boy holding out a green ice and saying try it, go on, she'll never know. #331
It didn't hurt. It was like a house being emptied by very good removal men. I kept going into rooms to sit down, and there'd be just the marks on the carpet. #332
About halfway, they came for the stairs. #333
@sfx heartbeat
@music off
I stopped climbing, because I couldn't think what it was that did it. There was a rope, and there were some hands on it. They seemed nice enough. #334
Sayo: Itsuki? It has gone slack. Itsuki! #335
It was a word. I thought that I might have had one like it. #336
Sayo: I am going to call the roll. You are to answer if they are there. One. A ferry, from the rail, being sick. #337
That was funny. There was something there. It was from the front. #338
Itsuki: ...Present. #339
Sayo: Two. Five jars, of which one was a squid. #340
Itsuki: Present. #341
Sayo: Distance? #342
Itsuki: None. I was in it. #343
@music tidelock
Sayo: Three, a goose. Four, a fox. Five, six hundred broad beans. Six, a wet pot that fell off the wheel, you told me about it, you were fourteen and you minded. #344
Present. Present. I put my foot on the goose, and it bore. I put my knee on the pottery. #345
@if b6_peach
  Sayo: Nineteen, a peach. Twenty, a second peach, which was not your business. #531
@elif b6_pig
  Sayo: Nineteen, a slide rule, put to an improper use on a farm. #532
@end
I'd been calling it an extension, the part of me that I grew myself. I had never been outside to look. It was the house, and what they had taken was the porch. #346
Sayo: Thirty, a tub. Thirty-one, a pig. Thirty-two, a girl on some steps, making an exhibition of herself. #347
Itsuki: Present. Get on, you're treading on my head. #348
@sfx splash
@flash
@bg sounder-hall alarm
@ambience rain
I sat up, and water ran out of my nose. #349
The Director was lying on the floor with his hands in a bucket. The watch on the towel said eleven minutes past twelve. #350
There were figures over the pool, a metre high. They said 64.0. Her third had gone home, and I was still there to read it. #351
Daigo (sad): Oh, that's a shocking loss of form. #352
@show sayo tearful
She was looking at me from the next cradle with a whole childhood in her face that hadn't been there before, and she didn't dare to ask. #353
Itsuki: Fifty-six. #354
Sayo (tearful): You put an eel in my bed as well. It wasn't only the barograph. #355
Itsuki: I'll have to take your word for it. #356
Sayo (tearful): He was lovely. I've got all of him. I'm going to miss him so much, and I like you better. #357
@sfx telephone
The telephone rang under its plant. Daigo listened, and held it away from his ear. #358
Daigo (surprised): It's the clinic. There's a lady wants to know who's responsible for this toast. #359
Sayo got out of the pool. She picked up the watch, and looked at it, and didn't put it on. #513
Then she ran. She went out of the door and through the tail of a typhoon, and straight across the middle of the clinic's lawn. #514
@hide sayo
I'm told that the goose stood aside. #515
@hide all
@date 3 September
@bg clinic day
@music september
@ambience cicadas
She asked what year it was, and said that she knew. She said that she could stand. I had the chair behind her. #360
By Thursday she had corrected her own chart, and the Director had been in twice, with his hands in bandages, and had not been able to think of any items. #361
Reiko (neutral): Sixty-four is a perfectly good rate. You will be unbearable, like that man. Sayo, this marmalade has been opened. #362
Sayo (neutral): It has been opened six times, Mother. It is a different marmalade. #363
Nobody has come to prosecute her. She has written twice to ask when it will be, and been thanked for her interest. #516
The Board is busy. The Inspector has shown all sixty-two of her letters to a newspaper, and the Ring is to be raised by fifteen centimetres. #540
She fetched the seventh lantern from the post office, and gave it back to the priest, unused. He's to go on calling anyway. #541
@hide reiko
My father came on the first ferry, straight off the cable ship, with a beard. He had four hours of things to say, and he got as far as "library". #364
Then he held on to my head. After a bit he asked who'd taught me to do my laces like that, and I introduced her, and he said, "You said it wasn't on any map." #365
That night Mrs Oda unlocked number twenty-three, and gave him the plimsolls. He had them on his knee all through supper. #542
@hide all
@date 20 September
@bg wall-walk noon
@ambience sea
I got to the bottom of the tin on the twentieth, having had help. The envelope was there, a bit sticky. #366
She said that she would rather do it aloud, after all, and she did, on the wall, with her heels together. It took about a minute. #367
That's hers, and I'm not putting it here. I was angry. It was about a seven. I said that I'd see her on Monday, and then it seemed a long time to wait. #368
@show sayo neutral
So we were still there at noon, with the bicycle against the parapet. #369
@if b4_cartwheel
  She had done a cartwheel, to see whether it was still there. It was, mostly. She was holding a handkerchief to her elbow. #533
@elif b4_mountain
  She had bought a bucket. She wants to take something up that mountain, in case it has settled. #534
@elif b4_breakfast
  She'd come straight from breakfast. There was burnt toast in her fringe, and somebody had corrected her cuff in green. #535
@end
Below us they had started the pumps again. Somebody in orange was shouting at somebody in yellow. #517
Sayo (neutral): They have asked me to supper on Friday. I remember them both perfectly, and they hardly know me. I am going to be very trying. #370
Sayo (neutral): And Mr Goto has opened his envelope. He says that he will go on thinking that it was his hand, and that we are in lane two for the three-legged race. #543
Sayo (neutral): I have also had to give up the book. I went to enter Manabe for the ferry, and found that I could not tell which of us had done the other a favour. #371
Itsuki: What'll you do with it? #372
Sayo (smile): There are some pages left. I thought that I might keep a list of things that I have no idea about. I got to ninety before breakfast. #373
Itsuki: This is the question. #374
Sayo (smile): Green. My favourite colour. The horrible green, in the melon bottle. It was what your tongue used to be, all summer. #375
Itsuki: That wasn't going to be it. #376
Sayo (surprised): Was it not? I have been saving it for three weeks. #377
Itsuki: I was going to ask if I could kiss you. #378
Sayo (blush): Oh. Well, you have had today's now. #379
Sayo (blush): It will have to be unscheduled. I shall count you in. Three. Two. #380
She went on two. She tasted of pins. #381
When I could see again, she had her fingers on her own pulse, and had lost count, and didn't seem to be going back for it. #382
@cg margin-of-error #383
The wind had got into her hair, and she was letting it. All round her there was a great deal of blue, and I knew what it was. #384
Itsuki: There's a boat at two. We could be at that mountain by dark. Or I could apply to something, or stay and hold things for your mother. #385
Itsuki: What do you think's going to happen to us? #386
She gave it her full attention. She looked at the sea, which was doing something or other, with nobody checking. #387
Sayo: I don't know. #388
I have never seen anyone so pleased with a result. #389
Sayo: Ask me again tomorrow. I'm hoping not to know then, either. #390
She got on the luggage rack, with a leg on each side, and took two large handfuls of my shirt. It's downhill from there to the pier. #391
Maintenance has still not supplied a bell. We manage. #392
@ending long-watch #393
@bg sea-library trench
@show sayo tearful
@show reiko neutral
I made it as long as I could. She came right up to the edge of it. I saw her take the breath, and shape the beginning of the forbidden words. #394
Sayo (sad): Between nought and certain. #395
Sayo (sad): I am sorry. I did look. If I were the one who might not hold, I think that I could. #396
@music lanterns
She took the clip out of my hand, and moved my hair. It was warm behind my ear, she told me afterwards. #397
Sayo (neutral): I have had you for only sixty-two days, and I have not finished reading you. I will not gamble with the only copy. #398
Itsuki: Sayo. #399
Sayo (neutral): But I have made an amendment. Please attend, both of you, because it is not what is in the folder. #400
Sayo (neutral): The folder says that I am not to be fetched. It says so on nearly every page. You are to tear those out. #401
Reiko (surprised): A second tether. #402
Sayo (neutral): You built the first in fourteen months, with a child underfoot. You lasted down here for seven years, and I have had more sleep. #403
Sayo (tearful): I am not paying for anything. I want that understood. I'm only waiting, and I don't want to, and I expect to be collected. #404
It wasn't what I had asked for. But a week ago she had been giving away her saucepans, and now she was making an appointment. #405
Reiko (sad): Twelve months. I shall not stop for meals. #406
Sayo (angry): You will stop for meals. Amagai has instructions. #407
She took the rest of the sea. She did bend from the hips. #408
Her face began to go quiet, from the eyes outward. #409
She had just time to get hold of my shirt, and pull, and put her mouth more or less on mine. It was about a centimetre off. #518
Sayo (smile): I shall correct that. #410
Sayo (neutral): Three point nine metres, falling. #411
@hide all
@bg black
Dr Tokiwa weighed nothing at all. I held her round the waist, and the cord took us up, and I looked down the whole way. #412
Nothing came out of my collar. I had every single thing that I'd gone in with. I have never felt so robbed. #413
@sfx splash
@bg sounder-hall alarm
@ambience rain
@music off
The figures over the pool said 97.3. The Director let go of the switch, and looked at the other cradle, and waited. #414
Itsuki: She says twelve months. She expects to be collected. #415
Hatori (sad): Did she say that? Those words? #416
Itsuki: She said she didn't want to stay. #417
Hatori (sad): Then it is not the same as last time. #418
He got into the pool in his interview trousers, and lifted her out himself, with his burnt hands, and would not be helped. #419
I picked up the watch from the towel. It was just coming up to ten past twelve. I had my thumbnail behind the crown before I knew it. #420
@sfx watch-tick
I stood there and let it go on to eleven minutes past. It's the hardest thing I did that night, and I'm including the pipe. #421
We wheeled her over to the clinic at about one, by the narrow path. Dr Kuroda had the side door open, and there was a smell of burning. #519
In the first bed, someone who hadn't used her neck for seven years had managed to turn her head toward the second. #520
There was a piece of toast on her chest, with one bite gone. She said that she would finish it later, when everybody was here. #521
@hide all
@date 14 November
@bg clinic day
@music september
@ambience sea
The bed does get the morning sun. #422
I do the fingers and the ankles at four. I give the report. I had thought that I'd feel a fool, but it's surprising how interested you get in eggs. #423
I don't often have her to myself. She had estimated two. Dr Kuroda has had to put up a rota. #424
The priest asked what he should do about the lantern at the post office. I told him that she isn't dead, thank you. I went on at some length. #544
Koharu comes on Tuesdays, and oils things, and tells her what the storage on a barometer has got up to. Noemi does her fringe, and lies to her about it. #425
Mrs Oda brings a can of stew every night, and says that it's a wicked waste, and watches me eat it. #426
@if b5_goldfish
  The school has sent Remainder back on loan. He lives on her locker, where she'll see him first thing. #536
@end
@if b8_jumper
  Daigo does Sundays, and reads her the football. He still has my jumper. The ferry company posted it to him. #537
@elif b8_tuft
  Daigo has Sundays, and gives her the football results. The cowlick has never entirely come out. #538
@end
Reiko (neutral): You are favouring the left. Has Genji been in with my wire? #427
She goes everywhere at a run, on two sticks. #428
She has taken over the school gymnasium, and there's a thing in it like a rope walk, with half the town turning handles. #522
The Board said that there were no funds. #429
Then somebody small and damp left a file on a train, where a newspaper could find it, and now there's a different Board. #523
Reiko (sad): Nine metres this week. It cannot be hurried, it has to be grown. I said twelve months, and it may be fourteen. I have not told her. #430
Itsuki: She knows. She said to tell you it's fifteen, and to have lunch. #431
Reiko (smile): Insufferable child. #432
@hide reiko
My father came in September, to take me home. He stood in the door of the end room for a while, with his beard, and then he went and looked at the rope walk. #433
He said that they were laying it up all wrong. It's cable, after all. He has the room next to mine now, and is up to Rule Twenty. #434
I got to the bottom of the tin at the end of that month, and read what was in the envelope. It has gone back in the tin, and it's staying there. #435
It was about a seven. I went down and told her so, and said that I'd see her in a fortnight. Both. #436
@date 28 November
@bg sounder-hall lit
@ambience hum
Because I can get there, you see. Only at spring tides, when there's enough water, and only to visit. #437
The cord would bring her up, but somebody has to be holding the sea. #524
With two cords, her mother says, they can lower it between them, and leave it on the floor, and all walk away. #438
I lose nothing by going. Memories only travel to a head that's about to wake, and the new tether is to have a valve in it. #539
So it's every new moon and every full. I swim in the harbour on the other days. I'm up to three hundred metres, and it still looks like a sleeping bag. #439
@cg long-watch #440
I wind the watch first, sitting on the edge of the pool. Twenty turns. I wear it on her mother's hole, and keep the one that she punched open with a pin. #441
Then I pick the question. I get through a good many in a fortnight, and cross them out. #442
She can afford about a dozen words, and I don't like to waste them on the stopcock. #525
@sfx dive
@bg sea-library trench
@ambience underwater
@music nineteen-minutes
The hole ought to have frozen over when the card came true. I asked her about that, the first time, and she looked shifty. #443
There's a new card hanging over it. It says, "I am quite comfortable." It drips like anything. #444
@show sayo neutral
She has had a little electric fire brought down from the lobby. She sits with her feet to it and the whole Pacific in her lap. #445
Sayo (neutral): One point four metres, rising. ...Late. #446
Itsuki: Ninety seconds. I was being given a squid. #447
I put my left arm down next to her head, to keep it out of the way. She leans until her ear's against the glass. #448
@sfx watch-tick
We usually have about eight minutes of that. #449
I've asked whether she's cold, and whether she's sorry, and what she wants for her birthday. #450
Yes; no; a mountain. I have asked how many fish are looking at the Ring. She counted. #526
Itsuki: This is the question. It's an old one. You can say the usual. #451
Itsuki: What's your favourite colour? #452
It's still in me somewhere, the real one, in the part that I can't read. She'll never have it back now. I had only asked because I missed being refused. #453
Sayo (neutral): One point five metres, rising. #454
She was looking at the fire. It's a cheap one, and the bar is a sort of dusty, patient orange. #455
Sayo (smile): ...That. ...New stock. #456
I wrote it down. True Answers is on its second notebook, and the list on the opposite page has nothing left in it. #457
The cord gave its two tugs. I did up her top button, and told her that it was twenty-two more tides, or twenty-six at the outside. #458
Sayo (smile): ...Pencil. #459
Itsuki: 4H. #460
She waits until I'm right up in the chimney, where she thinks that I can't tell it from the tides. It costs her a day, and I've spoken to her about it. #461
@hide sayo
Sayo: ...Bell. #462
@end
