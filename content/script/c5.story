@ids 515
@title The Folded Edge #1
@recap Every photograph in Okinose has one side folded back, and Itsuki has seen whose elbow is in the crease. On fireworks night he and Noemi took a snapped tape and a book of 2,300 signatures from the archive. #2

== the-fashion
@date 3 August
@bg high-street noon
@music three-burglars
@ambience cicadas
@sfx paper
Postcard: Dear Slack Water. I have been shown a photograph of myself enjoying something. I have asked for it to be checked. Decimal Point. #3
Mrs Oda's was not the only folded photograph on Okinose. By Monday lunchtime I had found nineteen. #4
There was one behind the till at the ironmonger's: a sack race, with three lanes and a bit. There was one in the tram, over the driver's head. #5
The barber had a row of Satisfied Customers, one of them an ear. The post office had a nativity play with two wise men and a hand. #6
None of them had been cut. I kept coming back to that. A pair of scissors would have done it in a second, and for good. #7
They had all been folded, carefully, against a ruler, and put back in the frame with the extra part behind, facing the wall. #8
Tamura: That? That's just the day I got the new machine. That's the three girls, having the first ones out of it. #9
Itsuki: There are four bowls. #10
Tamura: The Isobe child was a big eater. #11
Itsuki: Could I see the other bit? #14
He looked at me with his chin going. Then he took the picture down off its hook, put it in the ice machine's drawer, and sat on the lid. #15
@sfx tram-bell
After that, word went up the street ahead of me, and I got nothing but clean oblongs. So I went round by the back lanes to the school, which has no telephone. #498
@music low-quarter
Mr Goto was alone in the corridor, touching up the honours board with gold paint. I'd come for the sports days, but I never got as far as them. #499
It said UNDER TENS, 25 METRES, 17.9 SECONDS. Where the name should have been there was a strip of sticking plaster. It was a fresh one. #500
Examiner: School's shut. Outdoor shoes, Amagai. #501
Itsuki: Who holds that one, sir? #502
Examiner: Nobody. #503
Itsuki: Then it's a mistake. It's much too fast for a nine-year-old, anyway. I expect somebody was late with the watch. #504
It was a low thing to do. I had watched him measure a sandpit twice. The back of his neck went slowly dark. #505
Examiner: Two watches. Mine and the priest's. Slack water, no wind, and a clean touch. #506
Itsuki: Whose touch? #507
Examiner: I've said. Nobody's. #508
Itsuki: If nobody did it, you ought to paint it out. It isn't fair on the others. #509
He had the black there too, for the background. He looked at me, and wiped his brush, and dipped it. He got it right up to the seven. #510
I had thought he would tell me sooner than do that. I was waiting with my pencil out. #511
He did it in three strokes, very neatly. #512
Examiner: There. Quite right. That makes it the Ueda girl, twenty-one dead. She'll be pleased. #513
Itsuki: Sir, I didn't mean you to— #514
Examiner: Wet paint. Go on, out. Don't run in the corridor. #515
On the way out I passed the railings. Two of them, near the gate, had been bent a little apart at about the height of my belt. #25
I stood and looked at them. They meant nothing to me at all. But I'd got it written down somewhere, with butter. #26
Noemi (neutral): You're frightening the shops. #27
She was sitting on the school wall, under an umbrella, eating dry noodles out of the packet. #28
She had been at the dive that morning and ought to have been in bed. #429
Noemi (neutral): I've had five calls. I don't have calls in the daytime, I didn't know that it worked. They want me to take you for a picnic. #29
Itsuki: It's always the same side of you three. It's always about a quarter. #30
Noemi (neutral): It's a local custom. We fold a bit back for the gods. #31
Itsuki: From when you're about five until you're about eleven. Before that and after, the gods don't want any. #32
Noemi (neutral): They like them chewy. #33
Itsuki: There was a fourth one. That's the cloth, isn't it? On the three tables. There was another child, and something happened, the night of the flood. #34
Itsuki: And I look like him. #35
The noodles stopped. #36
I had been up most of the night with it, and I was proud of how it fitted. It covered all but six of the Odd Things. #37
Itsuki: He died, and nobody can bear to talk about it. #38
Itsuki: And then I get off the boat with the same ears or something, and the whole town goes to pieces and gives me squid. #430
Noemi (surprised): That's very good. #39
Itsuki: Is it right? #40
Noemi (sad): It's much better than mine. I wish I'd thought of it, we could have all had it on a card. #41
Itsuki: It doesn't explain the mushrooms. #42
Noemi (neutral): Lots of dead people don't like mushrooms. #43
She held out the packet. Under the umbrella her face was a deep, underwater green. #44
Noemi (sad): You could stop there, you know. It's a lovely theory. It's got a garden. You could live in it quite comfortably until September. #45
@choice #46
* [0] "Would you like me to?" #47
  Noemi (neutral): I'd like you to so much that I feel sick. #48
  Itsuki: That's not quite a yes. #49
  Noemi (sad): No, it isn't, is it? I noticed that. Have a noodle. #50
* [-2] "You know. You could end this right now." #51
  Noemi (neutral): I could end all sorts of things right now. That's what I like about being me. #52
  Itsuki: Noemi. #53
  Noemi (angry): I know about a spoonful. And I've been carrying it across a trampoline since the first of July, so don't jog me. #54
  She tipped the umbrella until I was talking to the top of it. #55
* [+5] "I can't. But I won't ever ask you." #56
  Noemi (surprised): Why not? I'm the obvious person. I'm practically ajar. #57
  Itsuki: Because you'd have to lie, and it wouldn't be one of the fun ones. #58
  She searched the noodle packet, right down to the corners. #59
  Noemi (sad): That's a rotten thing to do to somebody. I'd got all my answers ready. #60
  She moved the umbrella over, so that half of it was on me. #61
@end
Noemi (neutral): I still have to take you for a picnic. They've made sandwiches. There's a rota. #62

== the-picnic
@bg shrine-hill noon
@music slack-water
@ambience cicadas
The sandwiches were waiting on the shrine steps, in a basket, with nobody near it. There were enough for nine. #63
We ate them in the shade of the bell rope. From up there you could watch people all over town, going in and out of each other's houses with flat parcels. #64
Noemi (neutral): They're putting them in the ice house. You're not to know that. #65
Itsuki: Why didn't they just cut them? Years ago? #66
Noemi (neutral): Would you? #67
Itsuki: If I wanted to forget somebody. #68
Noemi (sad): Well, there you are, then. #69
She lay down along a step, and put a sandwich over her eyes. #70
Noemi (neutral): Tell me about your house. The inland one. I like hearing about places where nothing's going to come over the top. #71
Itsuki: It's a flat. It's on the fourth floor, behind a tyre warehouse. My father picked it off a map, with a pair of compasses. It's the furthest point from any coast. #72
Noemi (neutral): And then he went to sea. #73
Itsuki: It's the only thing he knows how to do. He rings every Sunday and asks if I've been near anything. #74
Noemi (neutral): Has he got photographs? #75
Itsuki: They were lost in the move. #76
Noemi (neutral): Which move? #77
I opened my mouth. We had always lived there; and the photographs had been lost in the move. I'd known both of those for years. They had never been introduced. #78
Itsuki: I was ill for a term, at eleven. It's all a bit shuffled, round there. #79
Noemi (sad): And what were you like after? At twelve, say. I haven't got any of, I mean, I can't picture it. #80
Itsuki: Polite. I used to stand at the edge of the playground, as if I'd been told to wait there. I had a feeling that some people were coming. #81
Itsuki: I'd get four of things. Four lollies, four bus tickets. I didn't know I was doing it. The school sent a letter. #82
The sandwich had started to slide. She held it on with one finger. #83
Itsuki: Then I took up lists. And pottery and so on. It's not a sad story, nothing happened. That's more or less the story. #84
Noemi (sad): What did you do with the other three lollies? #85
Itsuki: Held them, mostly. #86
A cicada started up right over us, and we both waited for it to get to the end of its shift. #87
Noemi (neutral): I used to leave a gap. On benches. I'd sit down and there'd be this much between me and the next person, and if anyone went to sit in it, I bit them. #88
Itsuki: Did the school send a letter? #89
Noemi (smile): There was nobody to send it to. I've got it somewhere. I answered it myself, I said that I'd be having a serious talk with me. #90
Itsuki: How big a gap? #91
She held her sleeves apart, without looking. Then she took the sandwich off one eye, and looked at me, and moved them out a bit. #92
Noemi (blush): It's only an estimate. It'd have grown. #93
It was exactly as wide as I am. I could have asked her then, and I think that it would all have come out. I sat on my hands. #94
Itsuki: Eight millimetres from the lever, last night. #95
Noemi (neutral): You had the ruler crooked. #96
Itsuki: It was eight. You're ahead of schedule. #97
Noemi (neutral): And you made a noise like a very distant kettle. I nearly rang the papers. #98
Itsuki: That was my nose. #99
Noemi (sad): Oh. Well, we'll take what we can get. Is there an egg one? #100
There was an egg one. Somebody had cut the crusts off half of them, and left them on the rest, and had known which of us was which. #101

== the-drain
@date 5 August
@bg pier sunset
@music spoon-thief
@ambience sea
By Wednesday there wasn't a picture left on a wall in Okinose. The barber had put up a calendar of tractors, to be safe. #102
I went down to the pier to give the deckhand his lunch box back. He saw me coming, and the ferry left four minutes early. #103
So I sat on my old bollard, with the box on my knees, and thought about who on the island hadn't been got at. #104
@sfx pinch
Pinch (smile): Click. #105
Itsuki: You'd tell me, wouldn't you? If you had the lips. #106
Pinch (neutral): Click. #107
Itsuki: Seven years you met every boat, Koharu says. You've not been down here once since I came. #108
Pinch (smile): Click-click. #109
Itsuki: I'm not him, you know. I'm sorry. I've just got his ears. #110
He looked at me with one eye, and then, in case it was faulty, with the other. Then he took hold of my sock and pulled. #111
He lived, when he wasn't living with me, in a storm drain under the ticket hut. I had to lie on my side and put my arm in up to the shoulder. #112
@sfx spoon
Something gave way, and went on giving way, with a noise of spoons. There must have been a thousand of them. #113
Itsuki: Yes, they're lovely. You've done very well. #114
Pinch (surprised): Click! #115
He climbed over my face, went in, and threw spoons about. When he backed out he was carrying a flat tin, the kind that throat sweets come in. #116
He put it in my hand, and closed my fingers on it with his claw, and stood back. #117
@music off
There was a photograph inside, cut to fit. It had been stuck to something once; the back was all old glue, in the shape of the patch on his shell. #118
It was folded. Even the crab. #119
Itsuki: Did somebody make you do this? #120
Pinch (neutral): Click. #121
Itsuki: Or did you just see everyone else doing it? #122
The front was the three of them, about nine years old, on top of the wall. Koharu had bare hands. Sayo was in the middle of a shout. #123
Noemi was on the end, next to the crease, with her eyes wide open. I'd never have known her. She had hold of someone's elbow. #124
It went round the corner of the paper. It had a plaster on it, coming off, and above the plaster were two moles and a small white scar like a tick. #125
I didn't unfold it. I want to be accurate about this. People assume that I did. #126
I just turned my left arm over. Two moles, and a small white scar that I'd always been told was from a tin of peaches. #127
@music the-quiet
You can have somebody's ears. It happens all the time. #128
@hide pinch
The sun went on going down. A man came and locked the ticket hut, and said good evening, and saw what I was holding, and walked into a bollard. #129
I went through my memories, in a hurry, patting each one. #130
There didn't seem to be as many as I was used to. But the one where I'm running was there, with the cowlick going up and down. #431
All that blue was the sea. I was running along the top of the Ring. #131
I didn't look like the fourth child. I was the fourth child. I had grown up here, with those three, and every person on the island knew it. #132
But they had folded him back, and they didn't say his name, and they wept when he bought an ice. They ran to Gate Nine in the dark. #133
And twice a week, at twenty past twelve, Noemi had been telling me a story about a ghost who gets off a boat and doesn't know that he's dead. #134
I had thought it wasn't very frightening. I'd been making notes on the pace. #135
I put two fingers on my wrist. There was something going on in there. But then there would be, if everybody was being polite. #136
@choice #137
* [set c5_kept_photo] Keep the photograph. #138
  Itsuki: Can I borrow this? I'll leave a deposit. #139
  I gave him the deckhand's lunch box. He got into it, as far as he would go, and seemed to think it was fair. #140
  The tin went in my shirt pocket, where it clinked against the spanner at every step. #141
* [set c5_returned_photo] Give it back to Pinch. #142
  Itsuki: You'd better have it. You've looked after him so far. #143
  He took it in both claws, and went backwards down the drain. I heard him cover it up, spoon by spoon. #144
  Then he came out again and leaned on my shin, as hard as he could. It didn't go through. I was grateful for the information. #145
@end

== a-note-on-the-serial
@bg radio-booth night
@music slack-water
@ambience hum
I was very good that night. I took out the fish, and cued the records, and got Bad Knee off the line in under five minutes. #146
Noemi (neutral): You're walking round the furniture in a funny way. #147
Itsuki: I'm making sure I touch it. #148
At one she took down the tides. We went up, and did seven and a half millimetres, and came down. She had opened her mouth for the wages when I put my hand up. #149
Itsuki: I've got a note on the serial. It's only about the story. #150
Noemi (neutral): Go on. #151
@music nineteen-minutes
Itsuki: I think he should find out. The ghost. I think it's about the right place for it, structurally. #152
She had been winding a cable round her elbow. She went on until she came to the plug, and then wound that too. #153
Noemi (neutral): How would he find out? They've been so careful. #154
Itsuki: There might be a crab. #155
Noemi (sad): Oh, there would be. Nobody thought of the crab. #156
Itsuki: He doesn't see much. Only an elbow. But it's his. #157
Noemi (sad): And how does he take it? #158
Itsuki: That's what I wanted to ask the author. Because I can't see how it works. He's got a pulse. He's had a verruca. He's been getting taller. #159
Itsuki: So I wondered if he's definitely dead. In the story. I'm not asking you anything, I just think the listeners will want to know. #160
My voice had gone up at the end, and I'd had to take hold of the desk. #161
She dropped the cable. She came round the turntables, knocking over the jar, and got my head between her sleeves, and put her ear flat against my chest. #162
She stayed there for a good ten seconds, with her eyes screwed up, tuning in. #163
Noemi (angry): He's not dead. It's a stupid story. It's a figure of speech, it's by a person with no education. #164
Noemi (angry): He's the least dead person in it. He's going like a sewing machine. Who's been letting him think that, all by himself, on a pier? #165
Itsuki: How do you know it was on the pier? #166
Noemi (tearful): The man who locks the hut rang up. He's broken his toe. #167
Noemi (tearful): You're alive. Never mind him, I mean you. You're alive, and I'm sorry about the story. #492
I hadn't known how much I needed somebody to say it. My knees went, and she had to prop me against the record library. #493
She didn't seem to be going to move. When I could, I spoke to the top of the hood. #168
Itsuki: So why can't they tell him? #169
Noemi (sad): The girl with the broom only heard one thing. She was under a coat at the time, on a wet floor, and it came out of a wall. #170
Noemi (sad): It said that if he's remembered, it'll hurt him. That's not the words. She can't say the words, in case they count. #171
Itsuki: And does she remember him? #172
Noemi (sad): No. That's the joke. She's supposed to have had hold of his elbow for six years, and she wouldn't have known his name if it came in the post. #173
Noemi (sad): None of the three of them would. There's just this hole, with ears. #174
Noemi (neutral): She doesn't know how it was done, or what for. She doesn't know what he was doing in a fish barrow. She's only got the one page, and it's out of the middle. #175
Itsuki: A fish barrow. #176
Noemi (surprised): Forget that. That's from the Colander. #177
She let go, and stood back, and looked me over in terror, to see if anything had dropped off. #178
Noemi (surprised): What's your first teacher's name? #179
Itsuki: Mrs Ando. Thing on her eyelid. #180
Noemi (sad): Still? You're sure? I said quite a lot. #181
Itsuki: I feel just the same. #182
Noemi (sad): You always do. #183
I picked up the jar, and the station's funds, and a button. #184
Itsuki: Somebody must have the rest of the pages. There was an inquiry. #185
Noemi (neutral): It's all in the Institute, behind the chart room. It's sealed for fifty years. There's a steel door, and a guard, and only two keys in the world. #186
Itsuki: Who's got them? #187
Noemi (neutral): The Director's got one on a chain round his neck. #188
Itsuki: And the other? #189
Noemi (sad): It's a fire precaution. It goes to whoever's keeper of the siren. #190
Something in the depths of the raincoat went clink, like a conscience. #191
@choice #192
* [-2] "Give it to me. You needn't be involved." #193
  Noemi (neutral): Needn't I? That's nice. I'll stay at home and do my nails. #194
  Itsuki: It's my elbow. It's my business. #195
  Noemi (angry): They took the tape out of this room, Caller. They took the last page out of his log. You're not the only one who was in that night. #196
  I'd forgotten. I had honestly, for four hours, forgotten that anyone else was. #197
* [+5] "What did they take of yours?" #198
  She looked at the shelf. I'd noticed that one of the green books was short of a page, and that there were four screw holes in the desk. #199
  Noemi (sad): There used to be a recorder there. It ran all night, in storms. It took down everything on every channel, and everything in the room. #200
  Noemi (sad): Two men came for it the day after. I'd have been on it. I'd have been saying why. #201
  Itsuki: Why what? #202
  Noemi (neutral): Just why. In general. I've had the key for seven years, and I've been using it to do eggs. #203
* [0] "Fifty years isn't so long. I'll be sixty-one." #204
  Noemi (neutral): We could go on the tram. We'd get in half price. #205
  Itsuki: Make a day of it. #206
  Noemi (sad): You'd never last. You'd be in there with a spoon by Friday, tunnelling. #207
@end
She felt about in the coat, and drew out a long steel key with some yolk on it. #208
Noemi (neutral): Reading isn't remembering. Is it? If it's only paper. If it's just something that happened to some people. #209
Itsuki: I don't know. #210
Noemi (sad): If you start to go, I'm shutting the box. I'll be asking you about that eyelid every two minutes. #211
Noemi (neutral): Saturday's the fireworks. Mr Abe's never missed one. He goes up on the roof at half past seven, and says "Ooh" until it's time for his round. #212
Itsuki: Shouldn't we have a plan? #213
Noemi (smile): We've got a key, Caller. Plans are for people who haven't. #214

== sixth-of-august
@date 6 August
@bg sounder-hall lit
@music the-quiet
@ambience hum
There was still Thursday to get through. I'd never thought of the dives as having anything to do with it. They were just my job. #215
The technician had a new way of looking at the clock. Hatori had got us down to four minutes, and had taken to standing with one hand on the main switch. #216
Hatori (neutral): It has been reported to me that you are taking an interest in photography. #217
Itsuki: It's number twelve, sir. I'm fairly all right at it. #218
Hatori (sad): I would recommend a hobby with less looking. #219
@hide hatori
Noemi had both hands bandaged across the knuckles. She said that she'd been boxing. #220
Noemi (sad): It's getting busy, down there. I thought I'd mention it. It's the season. #221
Noemi (neutral): Now that you've seen an elbow, you might think you recognise somebody. You don't. Just look at the advertisements. #222
@hide all
@sfx dive
@bg black
@ambience underwater
@synchro
  I went down with my left arm held tight against my side. #223
  @sfx tram-bell
  The bell was going before I had even landed. It sounded hoarse. #224
@depth 1
  @bg sea-tram shallows
  @music shallows
  She had put on a wedding. It was ours, apparently: the one in the spring, before I went out for batteries. #225
  Noemi (smile): You're late. Stand there. You've been very nervous, but the eels have been marvellous. #226
  She had a net curtain on over the hood. The Bishop was wedged across the front of the car, and the twin from the navy was holding up a sword. #227
  Itsuki: I don't remember any of this. #228
  Noemi (neutral): You said that at the time. #229
  It was the loudest I had ever known it in there. The cormorants had brought an organ. Confetti came down so thickly that you couldn't see the windows at all. #230
  It took me a while to realise that that was what it was for. #231
  Noemi (smile): Do you, Caller, take this woman, with a pinch of salt? #232
  Itsuki: Isn't he supposed to ask that? #233
  Noemi (neutral): He's a drainpipe. Say you do, there's a stop coming. #234
  Itsuki: I do. #235
  Noemi (blush): Oh. You might have put up a bit of a fight. #236
  She had missed her grab for the cord. She got it at the second try, and the man from Lisbon set up a camera on three legs, and told everyone to squeeze in. #237
  We squeezed. I was on the end. Her hand came out of its sleeve, by itself, and took hold of my elbow, with the thumb just on the scar. #238
  It had been there before. It knew just where to go. #239
  @flash
  Noemi (sad): I don't know why I did that. #240
  The picture came out of the front of the camera, and she shook it dry, and looked at it for a good while. Then, from habit, she began to fold it. #241
  She stopped with the crease half made. #242
  Noemi (sad): It's a shame. It's a good one of you. #243
  The doors had been open for some seconds. There were small wet footprints in the confetti. #244
  She gave me the photograph instead of a ticket. The tide was on the back, where you'd put who everybody was. #245
@depth 2
  @bg sea-tram shelf
  @music shelf
  The stops were every fifty metres now. Lamp, lamp, lamp, and at each there was a bench and a small back. #246
  She was standing in the flooded aisle, bent double, with the cord over her shoulder. #247
  Noemi (sad): Advertisements. #248
  But I had seen the cowlick. I don't know how I had ever not. There were dozens of it, all the way to the horizon, each under its own lamp. #249
  One had a fishing net. One was in a paper crown. One was being sick, and somebody out of sight was holding his hat. #250
  Itsuki: I've got that one. The crown. That's one of mine. #251
  Noemi (sad): I know it is. Keep hold of it. #252
  Itsuki: It's exactly the same. It's even from the same side. #253
  Noemi (angry): Caller, I am asking you as a conductor. #254
  I turned round. That was when I saw that the back seat was occupied. #255
  There were two dozen or so, packed in rows, with their faces to the rear window, swinging their legs. One had a kite. One had very shiny ears. #256
  I didn't know any of those. #257
  They had each been given a blanket and a boiled egg. Somebody had been combing their hair. #258
  Noemi (sad): They got on by themselves. I can't put them off, it's the middle of the sea. #259
  Itsuki: They look well. #260
  Noemi (tearful): They're no trouble. That's what's so awful. I come and sit with them, when you've gone. I've never had such nice things. #261
  Noemi (sad): I do try. I want you to know that, for later. I pull this as hard as I can. It's only that there's always a second when I think, oh, look at that one. #262
  I didn't understand what I was being asked to forgive, so I did it in general. #263
  Itsuki: Which one do you like the look of? #264
  Noemi (tearful): Don't. Oh, don't. The crown. #265
  The brakes sighed. #266
  She wrote out my ticket with her eyes shut, and it was a while before I noticed that I couldn't think what crown. #267
@depth 3
  @bg sea-tram trench
  @music trench
  The dark tram, and the stars underneath. She was on the floor with her one boot on, and she had been busy. #268
  Everything was folded. The seats were folded, and the straps. The sea had a crease in it, a little way out, and the rest of it had been tucked round behind. #269
  She was working on the sky. She had got one corner down, and was running her thumbnail along it. #270
  Itsuki: What's on the other side? #271
  Noemi (sad): Things I want. #272
  Itsuki: That's most of it. #273
  Noemi (sad): It's tidier. You can still tell it's a sky. #274
  I lifted the edge of the nearest seat. She didn't stop me. On the back of it was a morning, quite an ordinary one, with somebody awake in it. #275
  Behind a strap there was a coat that fitted. Behind the fare table were two girls, one orange and one white, coming up some stairs and complaining. #276
  Itsuki: These aren't very big things. #277
  Noemi (sad): They don't have to be big. It's the wanting that does it. I wanted something once, really hard, for about half an hour, and look. #278
  Itsuki: What was it? #279
  Noemi (tearful): I don't know. It was in a barrow. #280
  There was one fold that ran right down the middle of the car, between her and me, so that we were sitting much closer together than we really were. #281
  It was new. The crease hadn't gone white yet. #282
  I put my finger under it, and she put her bare foot on it, quickly. #283
  Noemi (blush): That's not from before. That's nothing to do with him, the little one. I never even had that one until July. #284
  Noemi (sad): It's only somebody on a bicycle, going nowhere, with his vest showing. #285
  Itsuki: Why does that have to go round the back? #286
  Noemi (tearful): Because he's got to get on the ferry. And if I look at it, I'll leave the ferries out again. #287
  She seemed to hear that, and be appalled. Up above, she didn't know; I could tell. Up there she thought it had been an oversight. #288
  The yellow line under the cab door flickered, as if someone inside had shifted his feet. I smoothed the fold down again, the way she'd had it. #289
  The ticket was in four, and I had to open it out to read the tide. #290
@end
@sfx splash
@bg sounder-hall lit
@music off
@ambience hum
I gave them the figure and ate the biscuit. #291
On the way out, Noemi asked me about the eyelid, and I told her, and she said, "Good," and had to sit down on the stairs. #432

== a-deputation
@date 7 August
@bg wall-walk night
@music low-quarter
@ambience sea
On Friday we took the deckchairs down for the bell, and somebody had got to our place first. #433
Dr Kuroda was sitting on the parapet with her bag beside her, peeling an apple with a scalpel. #434
Kuroda: They've sent me to talk to you. I didn't want to come. Urabe, go and stand somewhere else. #435
Noemi (neutral): I've seen it all. #436
Kuroda: Then stay, and be quiet. Amagai, stop going in the shops. Tamura's blood pressure is a hundred and ninety. And I've had a broken toe to set. #437
Itsuki: I'm sorry about the toe. #438
Kuroda: I'm supposed to tell you that you're ill, and that asking questions makes it worse. #439
Itsuki: Does it? #440
Kuroda: I don't know. That's the truth. We were given one sentence about you, seven years ago, and I've never been able to examine the person who said it. #441
The peel was coming off so thin that the stars showed through. #442
Kuroda: We did what we thought it meant, and you lived. It may be doing nothing. The only test is to stop, and if I'm wrong you die. So I haven't tested it. #443
Itsuki: What if I find out for myself? #444
Kuroda: It's your body. I can't forbid it. I'd ask you not to, and I'm not asking as a doctor. #445
The scalpel had gone in too deep, and she had to start the peel again. I don't suppose that had happened to her before. #497
Noemi (sad): What if somebody was going to help him? Somebody who knew better. What would you call her? #446
Kuroda: I'd ask whether she was sleeping. #447
Noemi (neutral): I'm famous for it. #448
Kuroda: You're not. You've lost three kilos. Show me your hands. #449
Noemi didn't. The doctor waited, and then went up the sleeve after one. #450
She looked under the bandage. It was a rope burn, from a bell cord that didn't exist. #451
Kuroda: Twice a week? #452
Noemi (sad): It's only a few minutes. #453
Kuroda: And does it make any difference? #454
Noemi (sad): Some. It'd be much more, otherwise. #455
Kuroda: I thought so. He ought to be far worse by now. #456
Itsuki: Worse how? #457
Kuroda: I've said too much. Have some apple. #458
She did the bandage up again, properly, and put the hand back where she had found it. #459
Kuroda: Keep that dry. I'm on duty tomorrow night, for the burns. Whatever you're going to do, do it then, and if he so much as stumbles, bring him straight to me. #460
She went off along the wall. The peel had been left on the parapet, wound back into the shape of an apple. #461
Noemi (sad): We don't have to, you know. We could just go and see the fireworks, like people. #462
Noemi (sad): I could lose the key. I could do it now, it's a very short walk to the sea. You'd never be sure that it wasn't an accident, and you could be nice about it. #463
She had it out, and was holding it over the edge by the very tip. #464
@choice #465
* [+5] "It's your key. I'll shut my eyes." #466
  I shut them. I heard the pump, and the sea breathing in its sleep, and the small creak of an oilskin arm being held out straight. #467
  @sfx splash
  There was a small plop. My stomach went down with it. #468
  Noemi (neutral): That was the apple. #469
  Noemi (sad): I wanted to see what I felt. And it was no good, Caller, I was sorry. I want to know too. Isn't it sickening? #470
* [0] "We could see how we feel tomorrow." #471
  Noemi (neutral): I know how I'll feel. I've got it laid out on a chair. #472
  She drew her arm in, all the same, and said that it was only because of the eggs. #473
* [-2] Take hold of her wrist. #474
  I was very quick. I hadn't known that I wanted it so much. #475
  Noemi (surprised): That's the bad hand. #476
  Itsuki: Sorry. I'm sorry. #477
  Noemi (sad): I wasn't going to. I only wanted to have been able to. #478
@end
@sfx crossing-bell
Out in the dark, punctually, her grandfather began to ring. #479
Noemi (smile): Evening, Grandpa. We're going to commit a burglary. #480
Noemi (neutral): He says wipe our feet. #481

== festival-clothes
@date 8 August
@bg bathhouse day
@music bathhouse-rules
@ambience cicadas
On Saturday Mrs Oda put me into the late Mr Oda's summer kimono, and tied the sash as if she were closing a sack. #292
Oda (neutral): You'll watch from the quay, with everybody else. You'll stand at the back, away from the edge, where I can see you. #293
Itsuki: Noemi thought we might get a better sound from up the hill. #294
Oda (angry): Did she. #295
She had not said a word about photographs. She had been giving me larger and larger helpings. #296
Oda (sad): You're a good boy. You're nosy, and you'll come to no good, but I'd like it understood that nobody ever thought you weren't worth the trouble. #297
Itsuki: What trouble? #298
Oda (angry): This sash. Noemi! Are you coming out, or have you gone down the plug? #299
Noemi: I'm not at home. #300
Oda (angry): I didn't sit up three nights letting down a hem for it to be worn in a cupboard. #301
@hide oda
@outfit noemi festival
@music slack-water
The curtain of the women's side moved, and thought better of it, and moved again. #302
@show noemi blush
I had been going to say something funny. I'd had it ready since lunch. #303
Somebody had found out where her hair went. It had been hiding a pair of ears, both crimson. #304
There were two wrists, and a whole outline, and she was standing inside it, feeling the draught. #482
Noemi (blush): It's a disguise. Nobody'll know me. I walked past the mirror just now and said "Sorry". #305
Itsuki: Where's the coat? #306
Noemi (neutral): Mr Hirano's in it. He's sitting in the porch. I'm paying him by the hour. #307
Noemi (sad): I've nowhere to put my hands. How do people manage? They just go on and on, on the ends of your arms. #308
Noemi (blush): Well, say something, it's dead air. I've already done all the jokes myself, in there, and none of them helped. #309
@choice #310
* [0] "Where on earth have you put the key?" #311
  Noemi (neutral): It's holding my hair up. #312
  She turned round to show me. It was, too. It gave us both something to look at, and me the time to get my face in order. #313
  Itsuki: It suits you. The key. #314
  Noemi (neutral): I'll tell it. It spent two hours getting ready, that key. It'll be glad that somebody noticed. #315
* [+5] "You look beautiful." #316
  Noemi (surprised): You can't just say that. With nothing round it. #317
  Itsuki: I had something to go round it, but it went out of my head when you came through the curtain. #318
  Noemi (blush): It's like being handed a fish. I don't say I don't want it. I've just got no pockets. #319
  She carried it all the way down the high street, in both hands, and walked into the postbox. #496
* [-2] "You should leave the coat off more often." #320
  Noemi (neutral): Should I? I'll tell the other one. She'll be interested to hear what you've been thinking all this time. #321
  Itsuki: I like the other one. #322
  Noemi (sad): She's back at nine. #323
  On the way out she stopped by Mr Hirano, and did up his top button. #324
@end
@bg quay fireworks
@music three-burglars
@ambience crowd
The whole town was on the quay, facing the same way. We went along the back of it with the recorder, being seen. #325
Daigo went by, carrying a stepladder and a stopwatch, and said that he didn't know either. #326
@sfx firework
At half past seven the first one went up, and three thousand chins went with it. #327
We walked up to the Institute. Mr Abe was at the edge of the roof, in a deckchair, with his cap on the back of his head and his hands clasped. #328
Noemi (neutral): Evening, Mr Abe. We've come to rob the archive. #329
Guard: Ooh. #330
Noemi (neutral): We'll let ourselves out. #331
Guard: Oh, that's a peony, that is. That's a double. Oh, you beauty. #332

== the-archive
@bg chart-room archive
@music off
@ambience hum
@sfx door
She had to let her hair down to open the door. It swung in without a sound, on a smell of cold cardboard. #333
I had imagined something like a bank. It was a long, narrow room with steel shelves, one of them rather wobbly, and one high window at the end. #334
We didn't need the torch. Every few seconds the whole place went green, or gold, and all the shadows swung across the floor and back. #335
Noemi (neutral): Eyelid. #336
Itsuki: Mrs Ando. #337
The inquiry had a bay to itself. There was a box marked GATE and a box marked DIVE, and we left those, not being mechanical. #338
There were nine boxes of STATEMENTS. I opened one. "I was looking the other way." "I had something in my eye." "I was attending to a hen." #339
@music the-quiet
Noemi (smile): Here's Mrs Nagi. "I SAW NOTHING AND I WOULD SEE IT AGAIN." They've typed it in capitals. #484
Itsuki: Mr Tamura's is just a wavy line. #485
Noemi (neutral): Is there one of mine? #486
There was. It was the thinnest in the box. It said that the witness, aged eleven, had been asked what she remembered, and had stated that she was a cormorant. #487
Noemi (sad): So that's where that started. I'd always thought I got it out of a book. #488
Itsuki: It says, "No further questions." #489
Noemi (sad): No. There never were, after that. I remember thinking, well, that's handy. #490
She put it back in its place, between a Ueda and a Usami, and patted the edges level. #491
The box marked TOWER was on the bottom shelf, tied up with string. #340
She knelt down in Mrs Oda's hem, and undid it, and sat back. #341
It was a reel of tape, as wide as a saucer. The label said 31 AUG, in the log's handwriting; he must have put it on when the glass began to fall. #342
It had been played, once, by somebody. You could tell, because he had stopped it so hard that it had snapped, and had gone on pulling. #343
The bottom of the box was full of it, in brown curls. #344
Noemi (sad): There's about two hundred bits. #345
Itsuki: Can it be mended? #346
Noemi (neutral): With a razor and sticky tape. You have to listen to each one, to see what it goes next to. A fortnight, if I didn't sleep in the day. #347
She began putting it down her sleeves, a handful at a time. It turns out that those sleeves are pockets after all. She looked a little comforted. #348
I had gone along to the end of the bay. There was one more thing there, not in a box. It wasn't on the list pasted to the shelf, and it wasn't dusty. #349
@sfx paper
It was a big cloth ledger, the sort that a bathhouse might use for its accounts. The first leaf had been taken out, very neatly, with a blade. #350
So there was no heading. It just began, at the top of the second leaf, with "Fumi Oda". #351
Then "Genji Hatori". Then Kuroda, Nagi, Tamura, two Isobes. Hirano, all over three lines. The postmistress, the priest, the barber, Mr Goto. #352
They went on down the page, and over. They were in biro and pencil and brush. Some were thumbprints. Every one had the same date, the third of September. #353
Itsuki: They're numbered. It goes up to two thousand three hundred. #354
Noemi (surprised): That's everybody. That's everyone who was over fifteen. #355
Itsuki: What did they sign? #356
Noemi (sad): I've never seen it. I didn't know there was a book. I thought they'd all just, sort of, caught it. #357
There were round, puckered places on the paper, here and there, where the ink had run. Mr Tamura's was hardly legible. #358
Some had put a word or two after their names, though there wasn't a column for it. "Gladly." "If it helps." "He owes me for a window." #359
The last signature was by itself, on a page of its own, and had gone through to the cover. #360
I'd seen it on every school report I ever had. He always presses too hard, but I had never known him tear the paper. #361
Noemi (sad): Caller? Eyelid. #362
Itsuki: That's my father. #363
Noemi (sad): Eyelid. Please. #364
Itsuki: Mrs Ando. She's in here too. She's number six hundred and four. #365
I found that I was sitting on the floor, under the window, with the book in my lap. It weighed about as much as a cat. #366
She came and sat down by me, rustling with tape. She didn't leave a gap. #367
@music nineteen-minutes
@sfx firework
@cg archive-fireworks #368
They had got to the big slow ones, that open and hang there and come down like willows. The window was just the shape for them. #369
The sound arrived late, through the thick glass, and hardly seemed to belong to them. #370
Noemi: I've never seen them from underneath. From the tower they're just sort of opposite. #371
Itsuki: Two thousand three hundred people. #372
Noemi: I know. #373
Itsuki: I thought I was somebody that nobody had ever particularly noticed. I'd got used to it. I thought it was quite restful. #374
Noemi: You owe one of them for a window. #375
Her face went red, and gold, and dark, and green. She had her head tipped back against the shelf, and a curl of brown tape was hanging out of her cuff. #376
Noemi: I'm going to tell you a lie now. It's not wages, it's extra. #377
Itsuki: All right. #378
Noemi: I only put up with you because of him. The elbow. It's just a thing left over, like a tooth. I'd feel the same about anyone who'd been him. #379
Noemi: It's got nothing to do with how you take the fish out of the bag. Or that you got into that boat, in the fog, when you were green with fright. #380
Noemi: I don't listen for you on the stairs. I don't know that you always stop at the sixtieth and read the notice again, and laugh, as if it might have changed. #381
Noemi: And when you go home I shall be perfectly all right. #382
A white one went up, and for a second I could see every eyelash. #383
She had only the one way of saying things. I turned each sentence over, as she meant me to, and read what was on the back. #494
It was me that she wanted, and it had nothing to do with the photograph. I had never been so happy, and it was in the middle of a burglary. #495
@choice #384
* [-2] "Say it properly. Just once, the right way round." #385
  Noemi: That was properly. #386
  Itsuki: You know what I mean. #387
  Noemi: It's the only way round I've got, Caller. I took it all the way to the top of the stairs for you. I'm sorry it wasn't the right colour. #388
  She tucked the curl of tape back up her sleeve, and kept her hand in there with it. #389
* [0] Take her hand. #390
  It was lying on the floor between us, with nowhere to be. It was cold, and had a bit of sticky label on it. #391
  Noemi: That's my hand. #392
  Itsuki: I know. #393
  Noemi: I only mention it in case you thought it was evidence. #394
  She let it stay until the next bang, and then needed it to scratch her nose. #395
* [+5] "I can't stand you either." #396
  Noemi: Can't you? #397
  Itsuki: It's the freckles on your feet, mainly. And I hated the Milky Way. I never think about it. #398
  Noemi: How long has this been going on? #399
  Itsuki: Since about the wasps. #400
  Noemi: Oh, dear. Oh, that's dreadful. What a good thing we found out. #401
  She tipped over sideways, by degrees, until her head met my shoulder. It crackled; she had tape in her hair. We both went on looking at the window. #402
@end
@sfx firework
@cg off
@show noemi neutral
It was eight minutes to eight. We'd been criminals for twenty-two minutes, and she had to get back to Mr Hirano. #403
I put the book down the front of Mr Oda's kimono, where it made me look prosperous. At the door she stopped, with the key in her hand. #404
Noemi (neutral): If I lock it I'll have nothing to put my hair up with until I've got it out again, and it sticks. #405
Itsuki: Leave it. Who else is going to rob an archive? #406
She put her hair up. In the chart room we passed a stepladder with Daigo behind it, pretending to be a second stepladder, and we all said nothing, as one does. #407

== the-razor
@bg radio-booth night
@outfit noemi everyday
@music slack-water
@ambience hum
Noemi (neutral): In the news. The Institute's archive has been broken into, by what Mr Abe describes as a gang of about thirty. #408
Noemi (surprised): They knocked over a shelf, it says here, and took four things. Four? That's, well. That's very shocking. That's twice as shocking as I'd have expected. #409
We looked at each other across the desk. I shrugged. #410
The ledger was under the hammock, next to the shoebox, which no longer sounded empty when she put a card in. #483
Noemi (neutral): And so to The Polite Town. It's a short one tonight. #411
Noemi (sad): The ghost has found out that he isn't one. It turns out that he's the only person there who's all right. #412
Noemi (sad): It's the town. It's been dead for years, from holding its breath. It only gets up and walks about so that he won't be frightened. #413
Noemi (neutral): I didn't see that coming. I'll have to think what happens next. #414
The telephone didn't ring. I had never heard it not ring like that. #415
@music low-quarter
After closedown she cleared the desk, and laid out a razor blade, a roll of white tape, and a little steel block with a groove in it. #416
She had pegged the pieces on threads, across and across the room, so that we had to go about bent. #417
@if c5_kept_photo
  I stood the throat-sweet tin open on the shelf, where she could see it. She looked at the girl with her eyes open, and said that she seemed nice. #418
@elif c5_returned_photo
  Pinch had come up to help. He had brought the throat-sweet tin, unasked, and he set it open on the shelf, and sat down in front of it. #419
@end
Noemi (neutral): I'll just do one. To see if there's anything on it. It may all be hiss. #421
She took down a piece as long as her arm, laid it in the machine, and drew it past the head with her fingers. #422
@sfx tape-click
@ambience static
Wind; a great deal of wind. A sort of slopping, with an echo, like a bath in a cellar. #423
And then a child, very close, out of breath, and cheerful. #424
Boy: —no, listen, listen, you'll like this one. There's this octopus— #425
The end of the tape flicked through. #426
@music off
I had never heard that voice in my life. You don't know your own, of course. It sounds quite different from inside. #427
