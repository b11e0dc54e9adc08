@ids 561
@title Gate Nine #1
@recap The surge came twelve hours early, with the families still in the Low Quarter and the pawl still bolted. Itsuki went down the valve pit, and Koharu took hold of the crank again. #2

== what-will-go
@date 31 August
@bg dry-quarter noon
@music falling-glass
@ambience sea
The Low Quarter was to be flooded again at noon on Tuesday. It takes a surprising while to empty a house that has nothing in it but mud. #3
They'd had seven years to think about what they wished they had taken, and they weren't going to be caught like that twice. #4
Doors went up School Steps, and sinks, and the piano. #5
Mr Tamura had his weathercock. The Nagi brothers had been told to bring the step, and had brought it. #6
Koharu (angry): Not the fig! It's DEAD! Who's that with the bus shelter? Put it back! #7
Sunday's wind had dropped again in the night, which nobody cared for. #8
There wasn't a cloud or a gull in the whole sky. It looked as if it had been cleared for something. #9
We had got Two to Seven up on sleepers by dawn, with their hoses laid and capped. Pump One was under a tarpaulin, with more rope on her than the ferry. #10
Koharu (neutral): Tokiwa says it might be ten tomorrow, not noon. So I'm having them all out by dark, and that plate off tonight. I'll start with the easy one. #541
The easy one was at the bottom of Cockle Lane. He'd had his bedstead hosed down and a dry mattress put on it, and he was in it, in his good trousers. #542
Koharu (neutral): Barrow's here, Mr Hirano. #543
Hirano: Eh? No, thank you. I'll go in the morning. #544
Koharu (neutral): It's only for a fortnight. I'll have it dry again by the middle of September. #545
Hirano: I know you will. You're a good girl. I mightn't be here, though. #546
Koharu (angry): You'll be here if I have to bolt you down. #547
Hirano: This is my side. That was Sumi's. I was asleep, last time, and then I was on a man's back. I never knew it was the last night. I'd like to know. #548
Koharu (sad): If I let you, they'll all want to. #549
Hirano: Yes, I expect they will. #550
Koharu (sad): I'll line your roof again. I'll do you a plum tree, in copper, with every leaf. #551
Hirano: You've done me such a lot of things, and I never asked for any. I'm asking for this. #552
She could have picked him up under one arm. She went out to the back step instead, and did it on her fingers, and then on the wall with a nail. #553
Koharu (neutral): Say it's not ten, say it's nine. Everybody out by six, plate off by seven. That's two hours in hand. Would you sign for two hours? #554
Itsuki: It's more than you allow for anything else. #555
Koharu (sad): Seven years I've waited for one of them to name something. Why couldn't it have been a shed? #556
She put her head back in at the window. #557
Koharu (angry): Six o'clock! And the barrow stops by the bed, pointing at the door! #558
Hirano: Eh? Thank you. Pull that to, would you? She doesn't like a draught. #559
It had got to the top of the lane before we did. All the way up, people were carrying their bedding back indoors. #560
Koharu (neutral): Don't say anything. What are you taking? Everybody gets one barrow. #561
Itsuki: There's nothing in sixteen that I know. #15
Koharu (blush): Well, you can have something out of ours. Mum's only taking the curtains, she says she's not hemming them for a fish. #16
We went up her stairs. I had a saw with me, as one does. #17
@choice #18
* [set a9_saved_post] The doorpost. #19
  Koharu (surprised): That's holding the roof up. #20
  Itsuki: Only until tomorrow. #21
  Koharu (neutral): It's got to last till I've drained it again. Hang on. #22
  She put in a length of scaffold pole, and I cut above the top mark and below the bottom one. It went up School Steps on my shoulder, with all four of us on it. #23
* [set a9_saved_cans] The tin cans, and the string. #24
  Koharu (neutral): That's not a barrowload. That's rubbish, that is, you could make another in a minute. #25
  Itsuki: It's been tested. #26
  She wound the string round one can and fitted it inside the other. They wouldn't go at first, being the same size, but she had a word with them. #27
@end
@bg dry-quarter sunset
@music bathhouse-rules
The one thing that nobody could shift was the table. #28
Mr Isobe had been round it all afternoon with a tape, but his grandfather had built the kitchen on afterwards. #29
Isobe: Well, it's stood it once. We may as well have our tea off it. #30
The sunset was the colour of a bad tooth. Mrs Isobe had done dumplings, on a camping stove, and laid four places on seven years of barnacles. #31
I took the end. Her parents took the sides. Koharu picked up her bowl and went over to where the water butt used to be. #32
@quote
Misaki: There's a seat here, Haru, if your legs are tired. #33
She said it without looking up, as she must have said it two and a half thousand times. She was already reaching for the soy. #34
@music off
Koharu (neutral): They are, a bit. #35
The soy stayed where it was, in the air. #36
She came across the kitchen a step at a time. She moved the stool back, and looked underneath it, and moved it in again. She sat down. #37
The goldfish cushion let out a long, astonished sigh. #38
Nobody breathed. Mr Isobe's chin had begun to go. In about two seconds one of them was going to say something beautiful, and she'd be out of that window. #39
@choice #40
* [+5] "Who's got the vinegar?" #41
  Isobe: Vinegar! Yes! Mother, the boy wants vinegar! #42
  Misaki: It's by your elbow, Papa. Haru, pass it along. #43
  Koharu (neutral): He's had half the bottle already. He'll pickle. #44
  She passed it along. That was all that happened. It went from hand to hand round the table, and came back, and her mother sent it round again. #45
* [0] Keep your eyes on your bowl. #46
  Isobe: Well, this is... I must say, this is... #47
  Koharu (blush): Dad. Don't. #48
  Isobe: A very good dumpling. #49
  She stayed, but with one foot pointing at the door. #50
* [-2] Raise your cup. "To Koharu, sitting down." #51
  Koharu (angry): Oh, well, if there's going to be SPEECHES. #52
  She was halfway up. Her mother, without any change of expression, put a hand on her belt and pulled, and kept it there for the rest of the meal. #53
@end
@music nineteen-minutes
Koharu (neutral): It's lower than I remember. You can see right into the pan from here. How many did you make? #54
Misaki: Forty. #55
Koharu (surprised): You never do forty. #56
Misaki: I know, dear. I didn't notice until I'd done it. #57
A first hot puff of wind had found the chimney, and was getting a note out of it. We ate all forty. #58
Afterwards Koharu stayed behind for a moment. I thought that she was saying goodbye to it, and so she was. #59
One leg had always been short, and she was folding a bit of card. #60

== the-field-set
@date 31 August
@bg sounder-hall lit
@music the-quiet
@ambience hum
It came on to blow at nine, as we got to the Institute. The Director had had to let Sayo back in. She was in the cradle, and Daigo was doing stretches. #61
Sayo (neutral): It is speeding up. I am going to stay under until I can give you a minute, and Manabe is going to bring it out. #62
Daigo (sad): I've never got a minute before. I've never got nearer than "teatime". I did tell them. #63
He had stopped stretching. He'd written HOURS on the back of one hand and MINUTES on the other, in case he should mix them up. #534
Daigo (sad): It ought to be you, really. Everybody knows it ought. What if I drop it? #535
Koharu (neutral): Manabe. How long did you hold that hose? #536
Daigo (surprised): Which time? #537
Koharu (neutral): When it was on. When it had you over the wall and back. I was shouting let go, and you never. Eleven minutes, I made it. #538
Koharu (neutral): You don't drop things. You don't know what they're for, but you don't drop them. I've put you up to Lamp. #539
He didn't say anything, in any person. He got into the water and lay there with both fists shut. #540
@hide daigo
Sayo (neutral): It must be the minute, Isobe. Early, and the basin is full before the crest comes. Late, and there is no point. I shall put it on all the loudspeakers. #64
Koharu (neutral): And I don't turn till I hear the bell. Mrs Oda's on the top switch with the list. She rings when she's ticked the last one up the steps. #65
Sayo (sad): And if the minute comes, and the bell has not? #66
Koharu (neutral): Then I expect I'll find out what I'm like. #67
Sayo (sad): There is a case on my desk. I am not giving it to you. I am mentioning where it is. #68
@hide sayo
It was about as big as a lunch box. Inside were two clips, with no cord between them, and a switch. #69
Koharu (angry): That's a field set. A Sounder you can carry. Shut it. #70
Itsuki: What does it do? #71
Koharu (angry): Same as the pool, only you can walk about. I'd feel every wave before it got here, and you'd read it off me. It'd be ever so useful. Shut it. #72
Hatori (sad): I ought to say that I have forbidden it. It is on the board. #73
Hatori (sad): She has had your memories, Amagai. Five more minutes of that link, perhaps ten, and everything else that she gave you will go back as well. #74
Hatori (sad): You would be left with whatever is your own. It may not be enough to be a person with. #75
Itsuki: I've been meaning to show you both something. #76
@sfx paper
It was the notebook, with the back of the laundry book stapled in. She took it as though it might be another bill. #77
Koharu (neutral): "Things I Have Got. One, a deckhand." What's this? "Eighty-one, bun." "Three hundred and thirty, K. says 'wub'." #78
Itsuki: It's everything I remember of this summer. Seven hundred and twelve, with the dumplings. That's what is my own. It got me through those three days. #79
Koharu (blush): "Two hundred and four, freckle." What freckle? #80
Itsuki: I'm not asking to use that thing. I hope it stays in its box. #81
Itsuki: But I told you a lie once so that you'd go ahead, and I'd like you to have the true figure beforehand. #82
Itsuki: I think I'd hold. I've looked. I'm not certain. #83
Koharu (sad): How not certain? #84
@choice #85
* [0] "It's hard to put a number on it." #86
  Koharu (angry): It's hard to put a number on anything. That's why they pay Tokiwa. #87
  Itsuki: Fairly sure, then. #88
  Koharu (sad): Fairly. I wouldn't hang a coat on fairly. #89
* [-2] "Forget I said that. I'm certain." #90
  Koharu (sad): Oh, Mainland. You were doing so well. #91
  Itsuki: I only wanted you not to worry. #92
  Koharu (angry): I LIKE worrying. It's how I know where things are. #93
* [+5] "As sure as I was of the pump's gasket." #94
  Koharu (surprised): That had a whisker on it. #95
  Itsuki: I've probably got a whisker. #96
  Koharu (sad): Number fourteen. I'd have signed for fourteen. #97
  Koharu (neutral): But then if fourteen had gone, I'd only have got wet. #98
@end
She turned over a few more pages. She got to one near the end, and read it twice, and shut the book and put it inside her overalls. #99
I knew which one it was. It only said, "Quarter past six, wrong end of a piano. Still love her." #527
Koharu (neutral): I'll hang on to this. It wants keeping dry. #100
Koharu (neutral): And I'm taking that case, so nobody else does anything stupid with it. It's going on a high shelf. #101
Hatori (sad): I did not see you. Isobe, I was at the wrong gate, last time. #102
Koharu (neutral): Well, go and be at the wrong one again. Eight's got a weep in the top seal, and they're short of a Weight. #103
Hatori (surprised): A what? #104
Koharu (smile): You'll pick it up. #105
@hide hatori
@hide all
@bg high-street rain
@weather rain
@music slack-water
@ambience storm
Every shop in the high street had its shutters up. There was one thing left out, under the tram shelter, and it was yellow. #493
Noemi (neutral): Good evening, Okinose. It's turned out nice. I've been sent down for batteries, and I seem to be waiting for a tram. #494
Koharu (neutral): It's chained to the depot. You want to get back up that tower before the steps go. #495
Noemi (sad): Yes. It's all on tape, you know, the siren. I only have to press a key. It's just that if the electric went, there'd be the other thing. #496
Koharu (neutral): The lever. I greased it in June. It'd go with one finger. #497
Noemi (sad): It's not the stiffness, Spanner. #498
Koharu (sad): No. It never is. I've got one like that. #499
They stood side by side, watching a dustbin go up the street. #500
Koharu (neutral): You won't remember this. You couldn't ride a bike, and I said I'd hold the saddle, and you went right down Cockle Lane with your eyes shut, screaming. #501
Noemi (surprised): And you'd let go, and I'd been doing it by myself all along. #502
Koharu (angry): I had NOT let go. I said I'd hold it. I ran the whole way and went through a fence. #503
Noemi (tearful): Oh. That's much better. That's not how that one usually goes. #504
Koharu (blush): Well, that's all. It was only a general remark. #505
Noemi put up her hood, and got the batteries well down inside her sleeve, and set off into the wind at an angle of about sixty degrees. #506
Noemi: It was a lovely bell, by the way! He never had that much rhythm! #507
@hide noemi
Koharu (surprised): What did she say? #508
Itsuki: I didn't catch it. It's very windy. #509

== twenty-past
@date 31 August
@bg wall-walk storm
@weather storm
@music falling-glass
@ambience storm
We went round to Nine at eleven, on our hands and knees, just to see that everything was ready for the morning. #106
There was a full moon somewhere behind it all, so that you could see more than you wanted. #107
The sea had come up to within a few metres of the path, and was pacing. #108
On the other side, a long way down, the Low Quarter was dotted with little lights. The families were getting up the floorboards now. #109
@weather off
@bg crank-room night
@sfx door
It took both of us to shut the door. She hung up the lamp, and put the case on the high shelf, and greased the crank, which she had greased at four. #110
Koharu (neutral): Might as well stop here. I've got a flask. We could do some of yours, to pass the time. Have you had the one with the priest's bicycle? #111
Itsuki: How many are down there? #112
Koharu (neutral): Three hundred and six. All that aren't on sandbags. They've got Hirano in his own bed, he wanted one more night. #113
@sfx power-down
@bg crank-room storm
@music off
At eighteen minutes past, the lamp went out, and the red one over the door came on. #114
Koharu (surprised): That wasn't me. #115
@sfx radio-tune
The loudspeaker crackled. There was some breathing, and a splash. So it wasn't going to be ten tomorrow, I thought. It might be as early as six. #116
@quote
Sayo: Gate Nine. Twenty-three fifty-five. #117
Koharu (neutral): She means tomorrow night. That's later. That's good, that's... #118
Koharu (surprised): She doesn't mean tomorrow. #119
It was twenty past eleven. The surge was thirty-five minutes away, and three hundred people were just where we had to put it. #120
@music gate-nine
We got to the window together. The little lights were moving about just as before. #121
There are no loudspeakers in the Low Quarter, and you couldn't have heard a cannon. #122
Koharu (tearful): The tape's on the mains. There's only the old hand lever. She won't, Mainland. She can't go near it, she's worn a path in the roof going round. #123
Itsuki: I could run down. #124
Koharu (tearful): A hundred and thirty doors? It took him half an hour, and he knew them! #125
@sfx thunder
@shake
Something hit the wall, and all the tools swung out from their outlines and back. #126
Twenty-two minutes past. Twenty-three. She had hold of the window frame, and was saying, "Come on, come on, eyes shut, I've got the saddle." #127
@sfx siren
It began so low that I took it for the building. Then it climbed, and it wasn't the moo that we'd had at the drill. It had Noemi on the end of it. #128
Koharu (laugh): She's DONE it! Oh, you beauty! You lying, idle, beautiful... Look at them go! #129
Every light in the quarter had stopped. Then they all began to run together, toward School Steps. #130
Koharu (neutral): Right. Thirty-one minutes. They'll do it, just. All I've got to do is stand here and... #131
She had put her hand on the crank, and given it the little push that you give. It moved about a centimetre. #132
@sfx clank
@music off
Under the floor, something said no. #133
Koharu (sad): The plate. It's still bolted over the pawl, down in the pit. It can't turn till that's off. #134
Itsuki: Four nuts. #135
Koharu (sad): I hung off the spanner. #136
She was already undoing her jacket. I stood on the hatch, which was against the rules. #137
Koharu (angry): Shift. #138
Itsuki: If you're down there when the bell goes, who turns it? #139
Koharu (angry): You do! #140
Itsuki: I've tried it. I can't get it over the top. It's meant for two men, or you. #141
Koharu (tearful): Then I'll be quick, and do both! #142
Itsuki: You might. It'd be worse, you said. #143
Koharu (tearful): It's twenty-five past! It's the same TIME! I'm not stood here with you down there, I'm not, I'd sooner the whole town went! #144
@choice #145
* [-2] "I'm going, and you can't stop me." #146
  Koharu (angry): I can stop you with one hand! I can stop you and eat a sandwich! #147
  It was true, and it cost us a minute to establish it. Then she looked at the clock, from on top of me, and got off. #148
  Koharu (sad): Go on, then. But not because you said. #149
* [+5] "Two jobs, two of us. You give them out." #150
  I got off the hatch. #151
  She stared at me. I'd left it wide open. She had only to say, and I would have gone and hung off that crank until my arms came out. #152
  I watched her look at it as a job. She couldn't help it. She hated it, and it took her about three seconds. #153
  Koharu (tearful): Mate does the nuts. #154
  Itsuki: Mate does the nuts. #155
* [0] "It won't be like last time." #156
  Koharu (angry): You don't know what last time was like! Nor do I! #157
  Itsuki: I'm taller. #158
  Koharu (sad): That's two rungs. That's all that is, it's about four minutes. #159
  But she had started looking for the lamp. #160
@end
Koharu (neutral): Hatch stays open. If it gets to your belt you come up. Say it back. #161
Itsuki: Belt, up. #162
She pulled the cord at my buttonhole, hard, to test the splice. Then she didn't let go of it for a moment. Then she did. #163

== four-nuts
@date 31 August
@bg valve-pit storm
@music gate-nine
@ambience storm
It was a good thing that I'd had the rehearsal. My legs said what they had to say, and I told them that we'd been through all that on Saturday. #164
@sfx gate-groan
@shake
The sea door was bulging. Every time a wave hit it, a flat blade of water came in all round the edge, and the whole rack jumped against the pawl. #165
It was over my ankles. I hung up the lamp, got the nineteen on the first nut, tucked in my elbows, and gave it my skeleton. #166
I might as well have tried to undo the island. #167
Koharu: Is it moving? #168
Itsuki: It's thinking about it! #169
Koharu: It's the load! When the sea's on the door, it's all going through that plate! You've got to catch it in between, when she sucks back! #170
Itsuki: How long is in between? #171
Koharu: About a second! #172
I tried. The trouble was that by the time I'd felt it go slack, it was over. #173
I needed to be already pulling. I tried counting, but they were coming from two directions. #174
At half past eleven I had skinned four knuckles and rounded one corner of one nut. It was at my knees. #175
Her head was hanging through the hatch, upside down, against the red. #176
Koharu (sad): You'd have to know before it happened. #177
Itsuki: Yes. #178
Neither of us looked at the high shelf. She couldn't, from there, and I didn't need to. #179
Koharu (tearful): I could drill them. That's twenty minutes each. I could burn it off, only the bottles are at Six. I could, I could... #180
Koharu (tearful): Tell me there's another way. Go on. You're observant. #181
@choice #182
* [+5] "There isn't. I'm willing. It's your switch." #183
  Koharu (tearful): You're meant to talk me into it. Then I could hate you. #184
  Itsuki: I know. I'm sorry. You're being asked. #185
  Koharu (sad): It's horrible, being asked. #186
  Koharu (neutral): Reason. Three thousand people, and he's willing, and he's looked. #187
  Her head went away. I heard the box being dragged over to the shelf. #188
* [0] "Give me five more minutes with it." #189
  She gave me two. I rounded another corner. #190
  Koharu (sad): Stop. You'll have nothing left to get hold of. #191
  I don't know whether she meant the nut. Her head went away, and I heard her climb on the box. #192
* [-2] "Throw the case down. I'll switch it on myself." #193
  Koharu (angry): So it's not my fault? Is that the idea? It's my HEAD! #194
  Koharu (tearful): If anybody's going to wipe you out it's going to be somebody qualified. #195
  She went and got it, and I heard her kick the bench on the way. #196
@end
The clip came down on a string. It was cold behind my ear. #197
Koharu: The second they're off, I'm cutting it. Ready? #198
Itsuki: Foot valve. Primed. Crab out. #199
@hide all
@sfx dive
@music off
@synchro
  It was like having one eye in each of two rooms. I could still feel the spanner, and the water dragging at my knees. #200
  But I was also standing on a doormat, and the blue door was banging in the wind. #201
@depth 1
  @bg sea-house shallows
  @music shallows
  She had battened down the kitchen. The plates were roped to the rack, and the sardines were all in the oven with the door shut, looking out. #202
  Koharu (neutral): Don't come in! Stop on the mat! If you stay on the mat it might not take so much! #203
  Itsuki: I can't see the meter from here. #204
  Koharu (neutral): I've moved it. I've put it on a long lead. Here. #205
  She pushed it across the floor to me with a broom. She was wearing a saucepan, and a smile that had been put on with rivets. #206
  Koharu (smile): Everything's fine in here, as you can see. I'm not a bit frightened. I've been doing some jam. #207
  The whole room leaned over to the left, and a regiment of jars slid along the table. Then it leaned to the right, and they slid back. #208
  Itsuki: Where's the Landlord? #209
  Koharu (sad): Gone. Since Thursday. There's nobody in charge at all. #210
  His chair stood empty at the head of the table. It had a dent in it. #211
  I noticed that she kept glancing at it, and that she'd put her own cushion on the seat, just to see. #212
  Itsuki: You could sit there. It's your house. #213
  Koharu (angry): This is no time for furniture. #214
  Itsuki: Did you ever find the leak? #215
  Koharu (neutral): Oh, that. Yes. It was me. It was coming out of my face, at night. I've put a bucket. #216
  Something was tugging at my trouser leg. #217
  It was a thread, and it led away across the lino and up her sleeve, and I was unravelling at about the speed of knitting. #218
  She had seen it too. She put her foot on it. #219
  Koharu (smile): That's nothing. That's just a bit of fluff. You look at your dials. #220
  Itsuki: You don't have to keep the front nice. Not tonight. #221
  Koharu (tearful): I do, though. It's the only bit that's holding. Watch the jam, Mainland. When it gets to the end and stops, that's your second. #222
  The jars slid away from me, slower, and slower, and stood still. #223
@depth 2
  @bg sea-house shelf
  @music shelf
  The storm had got into the long passage. All down the racks the brown labels were streaming out sideways, and tearing loose, and going past us. #224
  Koharu (surprised): There goes the trumpet. There goes the lovely clock. I'll never get them back in order. #225
  Itsuki: Do you want to go after them? #226
  Koharu (neutral): No. I've got my hands full. #227
  She was standing with her back to the gale, curled round something. I had to get right up close to see. #228
  It was the nail. She'd pulled it out of the wall, with all my bad gaskets on it. #229
  Koharu (sad): Everybody gets one barrow. #230
  Itsuki: Out of all this? They don't even work. #231
  Koharu (angry): They're in ORDER. Look. That one's chewed, and that one's a bit less chewed. You can see somebody coming. #232
  Koharu (sad): I've been thinking, if you go blank, I'll have these. I'd stand you at the bench and put the hammer in your hand, and start you at number one. #233
  Itsuki: I might not take to it, a second time. #234
  Koharu (sad): Then I'd fall on you again. I've kept the rung. #235
  Koharu (tearful): I've got it all planned. I've got the pickles. I'd do the whole summer over, exactly the same, the tub and everything. I'd even leave the pin out. #236
  Itsuki: It wouldn't be the same. You'd know. #237
  Koharu (tearful): I'd be ever so good. I'd be staggered. #238
  A whole rack went over behind her, and she didn't turn round. I could feel something being drawn out of me, long and smooth, like the wire out of a cable. #239
  Itsuki: If it comes to that, don't do it the same. Just tell him. Say, you live here, and you're my Mate, and sit down. #240
  Koharu (surprised): Just TELL him? #241
  Itsuki: It's a mainland habit. #242
  The gaskets swung out on their nail, all together, and hung level, and began to drop. #243
  Koharu (neutral): That's the sea doing that. When they hang straight, pull. #244
@depth 3
  @bg sea-house trench
  @music trench
  At the very bottom it was perfectly calm. The table had been pushed back, and the nails drawn out of the rug, and the rug rolled up. #245
  She was lying on the floor with her cheek against the hatch. Her gloves were on the draining board, side by side, empty. #246
  Koharu (neutral): It still won't open. I don't think it's mine to. But I've stopped covering it up, and it's quite nice to lie on. #247
  I lay down on the other side of it. It was a bit like being in a boat. #248
  Itsuki: What do you keep down here, now? I'd have thought you were running out. #249
  Koharu (sad): There's just the one. It's a shocker. She's no idea. #250
  Koharu (sad): I want to be let off. I don't mean paid up. I mean I want to have it all, and not have earned it. #251
  Koharu (tearful): I want to be old, and fat, with a crane of my own. I want you in the way. I want to lie on that wall all afternoon and let a tap drip. #252
  Koharu (tearful): I never minded storms before. I'd nothing out in them. And now I've gone and left my whole life on the line, and look at the weather. #253
  Itsuki: That's just being frightened. Everybody has that. #254
  Koharu (surprised): All the TIME? #255
  Itsuki: On and off. #256
  Koharu (sad): And they go round buying fish. #257
  Her hand had come across the steel, bare, and was lying next to mine. I could feel the last of what she'd lent me beginning to go over. #258
  Koharu (sad): She'll want to cut it. Up there, when it gets bad. She'll want to put you somewhere safe and do it all herself, and she'll call that love. #259
  Itsuki: Isn't it? #260
  Koharu (neutral): Oh, it is. It's just the sort she already knows how to do. #261
  Itsuki: What shall I tell her? #262
  Koharu (smile): Nothing. She can't be told. You've either put enough in by now or you haven't. #263
  Under our two heads, on the far side of the hatch, the whole sea drew a breath. #264
  Koharu (neutral): Feel that? That's your second. Off you go. #265
@end
@bg valve-pit storm
@music gate-nine
@hide all
I was already pulling when it went slack. #266
@sfx clank
The nut let go with a crack. I knew where the next gap was, and the one after. #267
I could feel them coming in from miles out, through her. #268
Itsuki: One! #269
Koharu: Don't chat! #270
A sixth of a turn, and wait. A sixth of a turn. #271
She had put them on with thread as long as my thumb, at fifteen, crying, I should think, and greased them beautifully. #272
Itsuki: Two! #273
It was at my thighs. #274
I noticed that I couldn't think what my father's ship was called, and then that I could, because I'd once read it out over a jar of pickles. #275
@sfx clank
Itsuki: Three! #276
The plate swung down on its last stud, and hung. I didn't need the fourth. I got my shoulder under the pawl, and shoved it up clear of the teeth, and let go. #277
@sfx clank
It dropped back in. #278
I did it again. There had once been a hook to hold it up, and now there was a stump of rust. Somebody would have to stay and hold it. #279
@sfx gate-groan
@shake
That was when a corner of the sea door folded over, and the water got to my belt. #280

== the-hook
@date 31 August
@bg crank-room storm
@music off
@ambience storm
I'd said it back, so I came up. Every rung, I thought of a lovely reason not to. #281
It was sixteen minutes to twelve. She had her thumb on the switch of the field set, and she was searching my face to see if I was still in it. #282
Koharu (tearful): Who am I? #283
Itsuki: Koharu Isobe, gates. Don't cut it yet. The hook's gone. #284
Koharu (surprised): What hook? #285
Itsuki: That holds the pawl up. It was behind your plate. It's rusted off. #286
Koharu (sad): I never looked behind the plate. #287
Itsuki: There's a tail on the other end. If you hang on that, it lifts. I tried. How long would it need to be held? #288
Koharu (sad): Till the locking teeth are past. Nine turns. #289
Koharu (neutral): It's a sixty-kilo spring. You're fifty-nine. #290
Itsuki: Sixty-two. Mrs Oda's been working on it. #291
@sfx thunder
@shake
Water slopped up out of the hatch, and ran across the floor, and went back. #292
Koharu (neutral): That hatch'll have to be shut, or I'll be washed off the handle. And then the sea holds it shut, till the sluice is open. #293
Koharu (neutral): And it's coming in at about a rung a minute. So it'd be full by six minutes to. #294
She was doing it in her checklist voice. I could feel what was underneath it, through the clip, and I don't know how she got the words round it. #295
Koharu (neutral): One minute to the bell, if the bell's on time. Twenty-five seconds for nine turns. That's eighty-five seconds, on one breath. #296
Itsuki: I've done seventy-eight. #297
Koharu (sad): In a BATH. #298
Koharu (sad): And you'd need the link, to know when to lift. Ten more minutes of it. That's all the rest of you, that's the lot. #299
She went to the window. The lights had drawn together into a string, going up the steps, and the tail of the string was still a long way down Cockle Lane. #300
Then she walked over to the crank, and stood as she must have stood before, with her feet apart, and took hold of it. #301
@if a8_chalk_number
  The spray had been at my chalk. The three thousand had run, and all that you could read now was INCLUDING MUM. #510
@elif a8_chalk_water
  IT'S ONLY WATER, said the casing, in my neatest hand. It had seemed funnier on Sunday. #511
@else
  The diamonds on the grip found their places, even through the leather. #512
@end
@cg storm-crank #302
@music gate-nine
The red lamp was swinging. Spray was coming through the shut window as if it weren't there. #303
She had grown into that handle, I saw. It was just the right height now. #304
Koharu: It's all the same. It's the same noise. It's even the same smell. #305
Koharu: There's the spare counterweight, upstairs in the gatehouse. That's sixty. If I could get it down the ladder and chain it on the tail, I'd not need anybody. #306
Itsuki: Could you? In ten minutes, with it over your head, and get back up? #307
Koharu: Two times out of three. #308
Itsuki: And me? #309
Koharu: I don't know! That's the trouble with you, you're not a lump of iron! I'd have to stand here and just trust you! #310
Koharu: Say something. Not a song. Something I can put weight on. #311
@choice #312
* [0] "Whichever you pick, I won't hold it against you." #313
  Koharu: I know you won't. You'll send a bill, and be lovely about it. #314
  Koharu: That's no help. That's just more room to be wrong in. #315
* [-2] "If I don't come up, it wasn't your fault." #316
  Koharu: Don't you leave me a SLATE! Don't you dare go washing your mug! #317
  Koharu: I don't want it not to be my fault. I want it not to HAPPEN. #318
* [+5] "I start at six tomorrow." #319
  Koharu: ...What? #320
  Itsuki: There'll be seven pumps to prime. I thought I'd get here at five, so there's something to start. #321
  She made a noise that was half of a laugh. #322
  Koharu: You'll be late. You're always two minutes early, it's the same thing. #323
@end
@cg off
@show koharu sad
She took one hand off the crank, and looked at it, and then at me. #324
It was a quarter to twelve. I had been with her for sixty-one days, and whatever I had put in was in. #325

@finale
@ending bare-hands #326
@bg crank-room storm
@music off
Koharu (neutral): These are no good wet. They slip. #327
@sfx clank
She did the buckles with her teeth. One glove, and then the other. She put them on the bench, where there was no outline for them. #328
Then she took my face in both hands. They were smooth in the middle, and very warm. #329
Koharu (tearful): When it opens you'll go through with it. Keep the cork in, and come up. I shan't come and get you. I'll have thirty-one turns to go. #330
Itsuki: Come up by myself. #331
Koharu (tearful): I'd sign for it. #332
@sfx door
@hide all
@bg valve-pit storm
@music gate-nine
The hatch came down. I got my arm through the twelfth rung, and my head on one side, and there I was again. #333
It was true that you could hear everything. #334
Koharu: They're at the chandler's. There's six lights. One's a barrow. Talk, Mainland. You don't have to sound all right. #335
Itsuki: I'm terrified. It's at my chest. How's the link? #336
Koharu: It's coming over in lumps. I've just got how you blow your nose. It's WRONG. #337
I could feel it going. It wasn't pictures any more. #338
It was more like the props being knocked out from under a boat, one after another, down the length of a slip. #339
Her thumb was nowhere near the switch. I could feel that too, and what it was costing. #340
Itsuki: I've got the part, by the way. For the joke. You wanted it first. #341
Koharu: Not NOW! #342
Itsuki: A squid goes into a glove shop. #343
There was no sound at all from overhead. #344
Itsuki: And the man gets down every box he's got. Five pairs, best leather. It takes all afternoon. #345
Itsuki: He does up all the buckles, and he says, "There, sir. How do they feel?" #346
Itsuki: And the squid says, "I couldn't tell you. I've got gloves on." #347
Koharu: ...That's IT? Seven YEARS? #348
Itsuki: I made it myself. #349
Koharu: It's got five holes in it! Oh, you idiot. Oh, it's got an end. #350
It was at my chin. My watch was against my nose, and said six minutes to. #351
Koharu: They're on the steps. They've dropped the barrow, they're carrying him. They're not up. Itsuki, they're not up, and it's full, I can feel it's full! #352
Koharu: I could go now. It's only a minute early. They'd very likely be all right! #353
I had about a slice of ham left. I put my lips up into it. #354
Itsuki: Wait for the bell. You owe me one minute. I'll have it now, please. #355
@sfx splash
@music off
@ambience underwater
@bg black
I went down the ladder hand under hand, and found the tail of the pawl, and hung on it like I loved it. #356
It lifted. #357
Ten. Eleven. Twelve. #358
The last prop went at about twenty. I felt it go home, and I felt her get it: the whole of a small boy, with nothing left over. #359
I waited to see who would be holding on. #360
@sfx heartbeat
There was a chip shaped like Hokkaido. #361
There was a bun. There was a thud turning into a tick, and a gull standing on the water, and a freckle that was no use to anyone. #362
They were mine, and they held. I went down the slip on them, and floated. #363
Fifty-eight. Fifty-nine. Overhead, somebody was standing perfectly still, on purpose, paying. #364
@sfx crossing-bell
The bell came through the stone, through the water and through her ears all at once. Mrs Oda had ticked off the last of them. #365
@sfx crank
@music gate-nine
One. Two. The rack went up past my face. Five. She was roaring. Seven. There were the silver fireworks. Eight. #366
@sfx gate-groan
@shake
Nine, and the floor of the world came out. #367
I don't remember the sluice. It took the clip, and a shoe. I kept the cork in, and did nothing, as hard as I could, and after a while my feet came up. #368
@bg dry-quarter storm
@weather storm
@ambience storm
The ceiling was about ten kilometres high. #369
I was going down Net Lane on my back, at the pace of furniture being moved. Behind me the crank was still turning. #370
Twenty-six, twenty-seven. She had no way of knowing if I was alive, and she didn't miss one. #371
The mast was off to the left. I wasn't going to hit it. So I turned over, and did the thing with the arms, and swam. #372
@if a1_wish_swim
  Mr Goto has since measured it for me, at low water. It was twenty-one metres. I've written to thank the stars. #373
@else
  Mr Goto has since measured it for me. It was twenty-five metres, and he has put his name to it. #374
@end
I went up the ladder with the sea coming after me. #375
Beyond the wall the surge arrived, and leaned on the Ring, and found that it had been expected, and lay down. #376
Forty. #377
@music off
In the one window there was a small figure, with its hand raised. I couldn't hear it, but I knew what it was doing to the pipe. #378
The spanner was still on its cord. It would have towed a car. #379
@sfx crossing-bell
I gave her two back, on the bell. #380
@weather off
@date 12 September
@bg pump-house day
@music september
@ambience cicadas
They measured me again the next week. With everything of Koharu's gone home, I came to sixty-four point nought. The Board sent a letter of sympathy. #381
My father came on the first ferry, and had his fit. It lasted two days, and did him a world of good. #382
He has been seen looking at the back window of number sixteen. #383
There's a new plaque. She cast it herself. It says THIS GATE HAS NEVER FAILED. #384
OPENED TWICE BY K. ISOBE, FOR REASONS. Nobody has said a word about it, and it's polished daily. #385
@if a9_saved_post
  The doorpost is in the crank room. She got the other two up to look at it, and Sayo said that she had been under-measured, and they stayed until three. #513
@elif a9_saved_cans
  The cans run from Row A to the room over the boiler, by way of sixteen lamp posts. You can't hear a thing. We just keep it tight. #514
@end
She tells me one memory a day, with my lunch. We're up to the age of seven. I suspect her of improving her own part, but I'm in no position to say. #515
And somebody has been at my bicycle again. #516
It has my own old bell on it now, dug out of the yard, with a dent in the top and the lever on the left. I asked what she was apologising for this time. #517
She said that she wasn't, it was a present. I've had to start a new list. #518
On the twelfth of September we took the tarpaulin off Pump One. I got there at five. #386
Koharu (neutral): You're late. What's that noise? #387
Itsuki: I think it's the rota. #388
She opened the door. They went all the way back along the embankment, to the signal and round the hill, with buckets. Mrs Oda was at the front with the list. #389
Oda (neutral): Four hundred and twelve, counting replacements. You said ninety buckets to prime it. You can have them one each and be grateful. #390
@hide oda
Koharu (angry): I never asked for... They can't all... There's no ROPE! #391
Itsuki: No. #392
She went back in and got the full jar, and I thought for a moment that she was going to hide behind it. She set it on a crate by the door, and took off the lid. #393
Koharu (blush): Everybody take one as you go past. They're for the hose clips. I'm short of washers, and it's stupid having them sat there. #394
It took until seven. That left only mine, in the other jar. She wears it on a bit of orange cord. #395
@bg low-quarter noon
@sfx power-up
@ambience pump
Her father threw the switch. We went and sat on the edge of the bank, by the Stick, which was back on nought. #396
She sits all the time now. It's hard to get her up. #397
Koharu (neutral): I handed in that form. #398
Itsuki: The foreman told me. She said, "Hat." #399
Koharu (neutral): What time is it? #400
Itsuki: Half past eight. #401
Koharu (blush): Is it? Fancy. That thing that was on order's come in, by the way. If you'd like to ask for it. #402
Itsuki: I love you. I've been over it with a lamp. #403
Koharu (blush): Did you do my temper? #404
Itsuki: Twice. #405
Koharu (tearful): Well, I love you too. And I said it first, when I was sacking you, so I win. #406
Itsuki: I didn't think you'd noticed. #528
Koharu (blush): I noticed at about two in the morning. I bit through a pillow. #529
She kissed me, in front of four hundred and twelve people, all of whom were looking at a bucket. #407
It was a thorough job, and she'd clearly worked out the angle beforehand. #408
@cg bare-hands #409
Then she sat back, and wiped her palm on her knee, and looked at it. It had caught the sun a bit, that week. It was getting a freckle. #410
She held it out sideways, at about pocket height, with nothing in it. #411
Koharu: Hold this. #412
I took it. #413
I waited for the rest. The pump thudded, and a thin wet line had begun to show on the Stick. #414
Itsuki: Aren't you going to tell me how? #415
Koharu: No. That's it. That's how. #416

@ending ballast #417
@bg crank-room storm
@music off
Koharu (smile): All right. You win. You'll want the waistcoat, though. It's upstairs in the gatehouse, behind the door. Quick. #418
She had never once tricked me, so I had no practice. I went up those steps three at a time. #419
@bg black
@hide all
There was nothing behind the door but the spare counterweight. It went out past my ankles, on its chain, and I actually stood aside for it. #420
@sfx door
It was a five-lever lock. She'd had it by her since the burglary. #421
Itsuki: Koharu! #422
Koharu: I did try. I want you to know. I got right up to it, and I looked, and I very nearly thought you would. #423
Itsuki: I would! Open the door! #424
Koharu: I know. I expect you would. But you'd be doing it on seven hundred and twelve things, and I've read them, and they're all so little. #425
Koharu: And I'm in nearly every one. I can't have that be all you've got to stand on. I've seen how I'm made. #426
@sfx clank
I found the pipe, and hit it once, with my shoe. #427
Koharu: Yes. I heard that. That's one each we've broken, then. #428
Koharu: You keep what's left of him. He's been no trouble to you. I've got plenty. #429
@sfx power-down
The clip went cold. The sea went out of my head, and the kitchen, and I was one person in a cupboard. #430
@music gate-nine
I heard all of it. Sixty kilos going down fourteen rungs, one at a time. A splash. Then for a long while only the storm. #431
I had the spanner. It took me that long to remember. Tink, tink. #432
Tink, tink, from a long way down. She was using the chain. #433
I asked every ten seconds. She answered at ten to twelve, and at nine minutes to. At eight minutes to she was slow. #434
At seven minutes to, she didn't. #435
I know now what it's like when somebody is going on and on underneath you, and then they're not. #436
I had it for a minute and fifty seconds. She'd had it for seven years. #437
@sfx clank
Then the hatch slammed, and somebody was sick on the floor, and crawled across it. Tink. Tink. #438
@sfx crossing-bell
The bell was dead on time. #439
@sfx crank
She did the forty with two cracked ribs and her gloves on. I counted them through the door, out loud, and she has told me since that it was a help. #440
@sfx gate-groan
@shake
Beyond the wall, the top of the wave came in at the bight, and found a door open, and went to look at Net Lane. #441
@music off
Nobody died. I'd like to put that by itself. Three thousand people, and a fig, and the worst of it was her ribs. #442
She let me out at ten past twelve. She had to sit on the floor to reach the key. #443
@date 3 September
@bg pier noon
@music september
@ambience sea
The ferries started again on Thursday. My father was on the first one, still in his ship's boots, and he had two tickets for going back. #444
They had measured me, for the Board. Ninety-seven point three. I was all there, whoever's it was. #445
Nobody said that I had to go. The foreman had left her hat lying about in a marked manner. #446
But I'd been to the crank room twice, and both times she had been gentle with me, and kept herself between me and the hatch. #447
The whole town happened to be on the pier. I was given a squid, and this time I had somewhere to put it. #521
Mr Tamura said that it wasn't the syrup, he was just upset. #522
Oda (sad): Rule three. #523
Itsuki: I never found out what that was. #524
Oda (sad): No. You're breaking it now. Do your coat up. #525
@hide oda
@sfx spoon
Pinch had put the deckhand's spoon in my shoe. Then he went and sat down at the end of the pier, facing the mainland, so as to be in good time. #526
Koharu came down at five to two, walking carefully, because of the ribs. #448
Koharu (neutral): I've done your bag. It doesn't lean now. #449
Itsuki: I'd got to like it. #450
Koharu (neutral): And the bike's in the hold. Mrs Oda says it's a loan, for fifty years. And here's your list back. I dried it. #451
Koharu (sad): I'm not sorry. I'd say, if I was, now I know how. I'd lock it again. #452
Itsuki: I know. You might even have been right. #453
Koharu (sad): That's not why you're going, though. #454
Itsuki: No. #455
Koharu (sad): It's that I didn't trust you. And I'd always be looking round for a cupboard to put you in. #456
Koharu (neutral): I would, too. Every time it came on to blow. You'd be fifty, with a beard, and I'd be sending you upstairs for things. #457
Koharu (sad): I thought I'd got further than that. I did the stool, and the sorry. I thought that was the lot, and there was a whole other plate behind it. #458
Itsuki: It's only four nuts. #459
Koharu (smile): It's a long thread, though. And I think I've got to do it without anybody holding the lamp. I only look where you're pointing. #460
Koharu (neutral): And you want some things on that list that aren't me. Go to the place with the tank. Get some friends. Be sick on a priest. #461
Itsuki: I never got my half past eight. #530
Koharu (blush): I know what it was. It's number seven hundred and nine, I've read it till it's gone soft. #531
Itsuki: It'll keep. #532
Koharu (tearful): So will mine. I've greased it. #533
@sfx ferry-horn
Deckhand: Two minutes, if anybody's counting. #462
Koharu (sad): You've still got one minute of mine. You could have it now. I'd stand ever so still. #463
I thought about it. It would have been a very good one. She had washed her ear. #464
Itsuki: No, I'll leave it on the books. #465
Koharu (angry): It'll drive me up the WALL. #466
Itsuki: Yes. #467
Koharu (tearful): Good. Thanks. #468
@if a9_saved_post
  Koharu (neutral): I'm keeping the doorpost. You'll have to come and be measured, if you grow. #519
@elif a9_saved_cans
  She had put one of the cans in my bag, I found later. The string had been cut, and the end whipped, so that it wouldn't fray while it was waiting. #520
@end
I held out the nineteen, cord and all. She took it, and gave the nut on the nearest bollard a quarter turn, and put it back in my shirt. #469
@hide koharu
I stood at the rail the whole way over, without holding it. I watched Okinose go down into a grey line, from the front. #470
@date 19 December
@bg black
@music nineteen-minutes
@ambience off
The college is all right. The tank is four metres deep, and I go in it on Wednesdays, for pleasure. I'm thought to be rather a bore about gaskets. #471
I have two friends, and a third on approval. The list is up to thirteen hundred. There are whole pages that she isn't on, and I always notice. #472
Mrs Oda writes on the first of the month, mostly rules. The quarter was dry again by the end of October. #473
It took longer than twelve days, as the person in charge would keep going home for her tea. #474
She has been seen on the tower steps, with two others, spitting. She has let Sato do Nine. She had to be held down, but she let him. #475
On the nineteenth of December it snowed, and when I got in there was a parcel on the step, about the size of an orange. It had been done up to survive re-entry. #476
It took me twenty minutes, with the nineteen. #477
@sfx paper
@cg ballast #478
It was a bicycle bell. It was a small one, for a child, with a dent in the top. #479
The pits where the rust had been were still there, but every one had been polished separately. #480
I'd seen the place where it came from: a clean ring on a very small handlebar, in my own back yard. #481
The lever was on the left. #482
There was a brown label tied to it, of the kind that she keeps for jobs. #483
Postcard: FOUND THE BELL. It was yours. You rang it outside ours every morning till I threw something. It has taken since August, as I did not want to make it like new. #484
Postcard: I let a tap drip last week. Two days. Dad timed it. #485
Postcard: Three nuts off. Fourth is stiff. Do not come yet. #486
Postcard: There is a tub race in July, and I have only got a sandbag. #487
I turned it over. On the back, where it says Instructions to Customer, she had put two words, and then started on some more, and then thought that I would know. #488
Postcard: Hold this. #489
I stood on the step and held it, in the proper manner, until the snow had filled in my footprints. #490
It's two hundred kilometres to the coast, and four hours on the boat. I didn't suppose that it would carry. #491
@sfx bicycle-bell
I did two. #492
@end
