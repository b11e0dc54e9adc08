@ids 529
@title Significant Figures #1
@recap Sayo turned Itsuki's four metres into forty, and his price for keeping quiet is one true answer a day. On their first dive the false figure was melting a hole in her floor, and afterwards one of his memories was gone. #2

== calibration
@date 2 July
@bg chart-room day
@music significant-figures
@ambience hum
On my first morning as a professional diver I was weighed, dipped in a bucket up to the elbow, and weighed again. #3
Sayo (neutral): You absorb four grams. That is normal. Back on the cross, please. #4
Itsuki: Did you get my form? #5
Sayo (neutral): It was delivered to the Director's bed at one in the morning by a crab. I am told that you used a ruler. #6
Itsuki: I thought you'd like it. #7
Sayo (neutral): I have no feelings about it. The pink copy is mine to keep. #8
The pink copy was on the wall above her desk, between the phases of the moon and the fire drill. She had used four drawing pins. #9
Sayo (neutral): Before an instrument is trusted it is calibrated. One finds out in what ways it is wrong, and whether it is wrong in those ways reliably. #10
Itsuki: And then you fix it? #11
Sayo (surprised): Certainly not. Then one knows it. #12
By ten o'clock she knew that I guess a minute at fifty-two seconds, that I veer left with my eyes shut, and that I can't tell warm from wet. #13
She stood a tuning fork on my knee. She had me smell five jars, of which the third was an old squid and the fourth was empty, and wrote down what I said. #14
Itsuki: What happens if I'm out by too much? #498
Sayo (neutral): There is no such thing. The harbour clock is nine minutes fast, and has been since the war. I would trust it with my life. #499
Daigo (neutral): Morning, all. Manabe's just here for the stapler. He wasn't given any jars, himself. He was given a locker. #15
Sayo (neutral): You did not require jars, Manabe. I understood you at once. #16
Daigo (laugh): And he'll take that as a compliment, because he has to take it somewhere! #17
@hide daigo
Sayo (neutral): Now the inventory. I should like you to list everything that you remember from before the age of twelve. #18
Itsuki: Everything? #19
Sayo (neutral): I have set aside the month. #20
Itsuki: There's fifty-seven. #21
Her pen had already started to write something patient. It stopped. #22
Itsuki: I had a fever when I was eleven, and it shook a lot loose. I made a list of what was left. I use them for getting to sleep. #23
Sayo (surprised): They are numbered. #24
Itsuki: Is that bad? #25
Sayo (blush): No. It is only that one prepares for the worst, and then somebody has numbered them. #26
I found the page at the back of my notebook, and she copied it on to index cards, one memory to a card. #27
Sayo (neutral): Describe number fourteen. #28
Itsuki: I'm asleep in class with my cheek on a protractor. There's sun on the desk. When I sit up I've got the degrees printed on my face, backwards. #29
Sayo (neutral): How do you know what was on your face? #30
I'd walked right into it. The last time I told anyone, I was called Security Camera until we changed schools. #31
Itsuki: I can see it. I see all of them like that, from outside. It's just me, from a little way off, doing things. #32
I waited for the look. She took a fresh card. #33
Sayo (neutral): How far off? #34
Itsuki: Sorry? #35
Sayo (neutral): You are seeing it from somewhere. Is it above you, or level? To the left or the right? #36
Itsuki: Level. On my right. About as far as, I don't know, the next desk. #37
Sayo (neutral): Seventy centimetres. Number twenty-two? #38
Itsuki: Riding a bike. From just behind, very close. It's mostly shirt. #39
Sayo (neutral): Thirty-one? #40
Itsuki: I'm under a table, writing on something with a marker pen. My tongue's out. I can't see what I'm writing, my hand's in the way. #41
We did all fifty-seven. It took until two, and in the whole of that time she never once suggested that it was strange. #42
Sayo (neutral): I shall call the roll every Friday. You will tell me if any has faded. Are you tired? I cannot tell by looking, you have that kind of face. #43
@choice #44
* [-2] "Not at all. I could do this all day." #45
  Sayo (neutral): Very well. We shall repeat the jars. #46
  We repeated the jars. At the third I put my forehead on the desk. #47
  Sayo (angry): You said all day. I have planned on that basis. I have cancelled a sandwich. #48
  Itsuki: It's an expression. #49
  Sayo (angry): It is a duration. #50
* [+5] "I went vague around forty-five. Redo those." #51
  Sayo (surprised): You are reporting your own drift. #52
  Itsuki: I said the sandpit was from two metres. I was thinking about lunch. #53
  She went back through the cards and put a small pencil dot on the last thirteen. #54
  Sayo (smile): I have a barometer that cost as much as a house, and it has never once done that. #55
* [0] "Are you?" #56
  Sayo (neutral): I am not the instrument. #57
  Itsuki: You've been standing up since eight. #58
  Sayo (neutral): The chair has charts on it. They were there first. #59
@end
She squared the cards, put a rubber band round them, and took out the grey account book. #60
Sayo (neutral): Three hundred and sixty minutes, of which the Institute pays for two hundred and forty. I owe you the remainder. #61
Itsuki: What do people do with the minutes, when you owe them? #62
Sayo (sad): Nobody has ever collected. I think that they may not know. #63
Sayo (neutral): The swimming test is tomorrow at ten. It is a formality. Twenty-five metres, in any style. What is your style? #64
Itsuki: I haven't settled on one. #65
Sayo (neutral): That is sensible. Many people specialise too early. #66
It's the only time I ever knew her to miss a reading. #67

== swim-test
@date 3 July
@bg quay noon
@music spoon-thief
@ambience sea
The course ran from the harbour steps to an orange buoy. I have since paced it out along the quay, and it's nothing. It's two buses. #68
Mr Goto, the sports master, had a stopwatch, a whistle and a card with my name on it. Behind him stood the Director, holding my bag. #69
Itsuki: Is that packed? #70
Hatori (neutral): As a courtesy. Candidates are reminded that there is no shame in failure, and a ferry at two. #71
Some sixty people had found that they had business on the quay. Several had brought lifebelts from home, and were holding them casually. #72
Daigo (laugh): And Manabe's home in nineteen seconds, to absolute silence! He's looking round for his family. They're on the mainland! #73
@hide hatori
Examiner: Amagai. In your own time. There's no hurry at all. You could do it next year. #74
@hide daigo
Sayo (neutral): The water is twenty-three degrees and there is no current. I have checked the buoy. What is your number? #75
Itsuki: Nine. #76
Sayo (surprised): It was seven in the hall. Why should it be nine for a formality? #77
Itsuki: You know when you asked about my style. #78
I watched her go back over the conversation, find the place, and read it again. #79
Sayo (surprised): Amagai. Can you swim? #80
Itsuki: It's never come up. #81
Sayo (angry): You applied to be a diver. #82
Itsuki: I didn't apply, I was invited. And the leaflet said you do it lying down. #83
@if came_water
  I had told the deckhand that I was sick of being scared. It turns out that you can be sick of a thing and still have it. #84
@elif came_earn
  Well, I had wanted something that I'd have to work for. I'd just pictured the work coming before the exam. #85
@elif came_asked
  They had asked for me by name. It seemed rude to mention, at this stage, that the name sank. #86
@else
  I could have walked up the steps and taken my bag. It did cross my mind, but by then my legs had volunteered. #87
@end
@hide sayo
@music off
@sfx splash
The first metre was the jump. #88
The second and third I put down to momentum. The fourth I did myself, and I'd like that noted. #89
@bg black
@ambience underwater
Then it closed over my head, green and then not green, and every part of me knew what came next. #90
That's what I can never get across. People think that I'm imagining something dreadful, and all the time I feel that I'm being reminded. #91
@sfx heartbeat
My hands went up, flat, and pushed at something over my head. There was nothing over my head. They pushed and pushed. #92
@sfx splash
@bg quay noon
@ambience crowd
Mr Goto got the boathook through my waistband at the second attempt, and I came up the harbour wall folded in half, to a light hail of lifebelts. #93
Nobody laughed. I'd have given anything for it. Mrs Nagi had her apron over her face, and the ice man was sitting on the ground. #94
Examiner: Four metres. I'm sorry, son. No, I'm not. Four metres. #95
He wrote it on the card and dropped the card in the Institute's wire tray. #96
Hatori (sad): Results will be posted at five. I shall be at Gate Three until then. There is also a ferry tomorrow. #97
@hide hatori
@music significant-figures
@ambience sea
When the quay had emptied there was one pair of shoes left in front of me. Above them was a stopwatch, which she had forgotten to stop. #98
Sayo (sad): You were under for nine seconds. #99
Sayo (neutral): I asked you an imprecise question and accepted an evasive answer. Half of this is mine. #100
@choice #101
* [+5] "A third. I knew what you meant." #102
  Sayo (neutral): I am the senior party. Forty-five per cent. #103
  Itsuki: I jumped in. #104
  Sayo (neutral): I had checked the buoy. It gave an impression of safety. Forty. #105
  Itsuki: Done. #106
  She entered it. Her hand hadn't been quite steady when she took out the book, and by the time she'd ruled the line it was. #107
* [0] "Did it look as bad as it felt?" #108
  Sayo (neutral): How bad did it feel? #109
  Itsuki: Like being posted. #110
  Sayo (neutral): Then it looked slightly worse. There was the matter of the waistband. #111
* [-2] "None of it's your fault. Please don't feel bad." #112
  Sayo (angry): I did not say that I felt bad. I said that half of it was mine. #113
  Itsuki: I'm letting you off. #114
  Sayo (angry): You are not in a position to. You have seaweed in your ear. #115
@end
Itsuki: Well. It was nice being calibrated. #116
Sayo (neutral): What were you pushing? #117
Itsuki: When? #118
Sayo (neutral): The water is very clear here. Most people claw. You looked like a man trying to get out of a cellar. #119
Itsuki: I don't know. I always do it. I do it in the bath. #120
She looked at the buoy, and then at the wire tray, which Mr Goto had left on a bollard for somebody to carry up to the office. #121
Sayo (neutral): I am going that way. #122

== the-nought
@bg chart-room day
@music off
@ambience hum
At a quarter to five I went to give back my locker key. I hadn't found the locker yet, so there was nothing to clear out. #123
The door marked CHARTS was open by about the width of an eye. #124
She had moved the charts off the chair and was sitting in it. In front of her were Mr Goto's card, Mr Goto's pen, and a sheet of scrap paper. #125
The scrap paper was covered in noughts. There must have been two hundred, in rows, getting steadily more like a sports master's. #126
@show sayo sad
She put the nib on the card, just to the right of the 4. She took it off again. She ate a caramel with no sign of pleasure. #127
Then she shut her eyes, which can't be how it's done, and made a small round movement of the wrist. #128
@sfx pinch
Pinch (smile): Click! #129
He'd come in between my feet. The door swung the rest of the way by itself. #130
@music significant-figures
Sayo (surprised): This is not what it appears to be. #131
Itsuki: It appears to be forty metres. #132
Sayo (sad): Then it is what it appears to be. I had understood that one said that. #133
@hide pinch
Itsuki: The course is only twenty-five. #134
Sayo (neutral): I am aware of the length of the course. A four cannot be made into a twenty-five. I tried for an hour. #135
Itsuki: So I swam to the buoy and just kept going? #136
Sayo (neutral): You were enjoying yourself. #137
Itsuki: Sixty people saw me come out on a hook! The Director was holding my bag! #138
Sayo (neutral): The Board was not there. The Board receives the card, at five, by wire, and once it has a figure that it likes it cannot be got to let go. #139
Sayo (neutral): The Director may tell them that his own records are false. They will then wish to look at all his other records. I do not think that he will. #140
Itsuki: Why not? #141
Sayo (neutral): He keeps them behind a steel door, and he walks past it faster than other doors. #142
She blotted the nought. Now that I was closer I could see that she was a very odd colour. #143
Sayo (sad): I have recorded some two million figures since I was five. Some were mistaken. That is the first false figure of my life. #144
@reveal swim
Sayo (sad): You swam four metres, and I have changed the record to say that you passed. I should like to put my head between my knees now. #145
She did. Her hair swung shut on both sides. #146
I found a jam jar, tipped out the pencils, and filled it at the sink. A hand came out from under the hair and took it. #147
Sayo (sad): You may report me. Form 30, in the second drawer. I have filled in my own particulars to save you time. #148
Itsuki: You filled it in before you did it? #149
Sayo (sad): I did not expect to be in a condition afterwards. #150
Itsuki: I'm not going to report you. #151
Sayo (neutral): Then I am in your debt by an amount that I cannot express in minutes, and I will not have that. You must name a price. #152
Itsuki: I don't want anything. #153
Sayo (angry): That is the most expensive thing that you could have said. I have savings. I have a very good barometer. #154
I thought about Odd Things, which stood at thirty-four. I'd asked the whole town about one or another of them, and been given a great deal of fruit. #155
Itsuki: One true answer a day. #156
Sayo (surprised): All my answers are true. #157
Itsuki: They're accurate. You told me you were going that way. #158
That went in. She sat up and put her hair back where it lived. #159
Sayo (neutral): Define the terms. #160
Itsuki: Once a day I say, "This is the question." And you tell me the real answer, the whole one, the one you'd think of first. #161
Sayo (neutral): They do not accumulate. If you forget, it lapses at midnight. #162
Sayo (sad): And there are things that I will not tell you. If the arrangement requires them, I would sooner have Form 30. #163
@choice #164
* [0] "How many things?" #165
  Sayo (neutral): Four. It depends how one counts. One of them has parts. #166
  Itsuki: That's not so many. #167
  Sayo (neutral): They are load-bearing. I propose that when you strike one, I say "Ask another", and you do. #168
  Itsuki: All right. I suppose that's fair. #169
* [-2] "No exceptions. That's the point of it." #170
  She opened the second drawer, took out the form, and turned it to face me. She uncapped the pen. #171
  I looked at it for as long as I could stand. Under Nature of Offence she had put "See attached", and there was an attachment. #172
  Itsuki: Fine. Exceptions. #173
  Sayo (angry): I shall say "Ask another". I am sorry to have had to show you the drawer. #174
* [+5] "Then say 'Ask another', and I will." #175
  Sayo (surprised): Without a reason? #176
  Itsuki: If you gave the reason it'd be the answer. #177
  Sayo (neutral): You would simply go round. Like a tram. #178
  Itsuki: Trams don't go round things. #179
  Sayo (smile): No. I withdraw the tram. It is a good clause. #180
@end
Sayo (neutral): There is a flaw. If I refuse only what matters, you can map it by the refusals. I shall have to decline some trivial ones as well. #181
Itsuki: This is the question. What's your favourite colour? #182
Sayo (neutral): Ask another. #183
Itsuki: That was quick. #184
Sayo (neutral): You see how well it works. #185
Itsuki: Why did you do it? #186
She lined the card up with the edge of the desk. The clock over the door said four minutes to five. #187
Sayo (neutral): Because there is somewhere that I need to go, and you are the only diver there has ever been who might get that far down. #188
Sayo (sad): It was not because you were frightened and jumped anyway. I noticed that, but it was not the reason. I would have done it if you were horrible. #189
It's a strange thing to be warmed by. I went over it several times that evening, and it kept working. #190
@bg high-street sunset
@ambience cicadas
@hide all
At five it went up on the board outside. AMAGAI, 40 m, PASSED. #191
The Director came by on his way back from Gate Three, and read it with my bag still in his hand. #192
Hatori (surprised): Forty. #193
Itsuki: I was enjoying myself. #194
He looked up at the chart-room window, where the blind had just come down. I've never seen a man so plainly add something up and wish he hadn't. #195
Hatori (sad): You will find a seasickness tablet in the side pocket. Keep it by you. I have not given up. #196

== the-pen
@date 4 July
@bg high-street noon
@music three-burglars
@ambience cicadas
That left the pen. #197
Sayo (neutral): Forgery was necessary. Theft is not. It must be back in his pocket before he marks Monday's register. #198
We had been following Mr Goto round the Saturday shops for twenty minutes, at a distance that she'd looked up. He had bought some leeks. #199
Itsuki: You could just say you found it. #200
Sayo (angry): I did not find it. I knew exactly where it was. #201
He stopped at the Institute's noticeboard, as he'd already done on the way down, and stood there with the leeks hanging from his hand. #202
Examiner: Miss Tokiwa. You're a scientist. Come here a minute. Is that my nought? #203
Sayo (surprised): It is extremely like one. #204
Examiner: It's got the little gap at the top. Nobody else does the little gap. #205
Sayo (sad): No. It would take hours. #206
Examiner: The Urabe girl's going round saying she put a hex on me. I don't hold with it. But I stood there and I said "Four", I heard myself. #207
Examiner: And I thought, that's him safe on the boat, then. And I went home and I couldn't eat my dinner. #208
He looked at me, and quickly back at the board. #209
Examiner: So what I'm asking is, could a man's hand do that by itself? If some of him wanted a lad to stay? #210
Sayo had gone rigid. I could see the whole of Form 30 coming up her throat, with the attachment. #211
Sayo (sad): Mr Goto, I must tell you that— #212
Examiner: Because I'd like to think it could. That's the daft part. I've been feeling quite fond of it. #213
He turned his right hand over, and gave it a small pat with his left. #214
Sayo (sad): ...There is a considerable literature on involuntary movement. #215
Examiner: Is there? Is there, now. #216
Sayo (neutral): This is your pen. #217
Examiner: So it is! There, you see. I was in such a state, I never even missed it. #218
He went off up the street, flexing his fingers. She got out the grey book and started him a page. #219
Sayo (sad): Every word that I said was true, and I feel as though I had eaten a candle. #220
Itsuki: Why would he want me to stay? He's known me for four metres. #221
Sayo (neutral): Is that the question? #222
Itsuki: Go on, then. #223
Sayo (neutral): I cannot tell you, because nobody will tell me. There is something that every adult on this island has agreed not to mention. #224
Sayo (sad): I have been walking round it since I was twelve. I know its dimensions very well. It appears to be about one hundred and seventy-three centimetres tall. #225

== forecast
@date 5 July
@bg bathhouse day
@music bathhouse-rules
On Sunday I was woken at six by Mrs Oda, who said that there was a person from the government downstairs. #226
Sayo (neutral): Good morning. I have not slept since Friday. #227
Itsuki: Because of the nought? #228
Sayo (sad): I can feel it from my house. #229
Oda (angry): Shoes, Sayo Tokiwa. Seven years you don't come through that curtain, and then it's at dawn with a plank. #230
Sayo (neutral): It is a float, Mrs Oda. I wish to hire the men's bath, before opening, on Sundays, Wednesdays and Saturdays. #231
Oda (neutral): What for? #232
Sayo (neutral): At four this morning I saw that a false statement and a forecast differ only in the date. #233
Sayo (smile): If Amagai swims forty metres by the end of the summer, the card is not wrong. It is early. #234
Itsuki: Do I come into this at all? #235
Sayo (neutral): Extensively. #236
Oda (angry): He's not going in any water. He's been in water. I had it from half the street, and I had to sit down on the milk fridge. #237
Sayo (neutral): He lives four metres below the sea, Mrs Oda. Would you rather that he could not swim? #238
Mrs Oda opened her mouth. I'd known her four days and hadn't thought there was anything that could go in there and stop it. #239
Oda (sad): The big bath's five metres. I'll not heat it specially. #240
Oda (angry): And I'll be sitting right there with the pole. Rule sixteen. #241
@hide oda
@music significant-figures
So I stood in the men's bath in my trunks, under a tiled Mount Fuji, while Sayo knelt on the edge with her sleeves pinned up and a library book. #242
Sayo (neutral): "The swimmer lies upon the water as upon a sofa." #243
Itsuki: When was that written? #244
Sayo (neutral): The principles have not changed. Lie upon the water. #245
Itsuki: You can swim, can't you? You're not getting this out of the book as we go? #246
Sayo (neutral): I swim correctly. I have never had to think how, so I cannot explain it. Somebody must have taught me. #247
She frowned, and tried for a moment to think who. Then she found her place again. #248
Sayo (neutral): You are less dense than the bath. I have weighed you, and there is no doubt about it. You could not stay on the bottom if you applied. #249
Itsuki: I managed on Friday. #250
Sayo (neutral): On Friday you breathed out in order to scream. What is your number? #251
Itsuki: Six. It's having it over my ears. #252
Sayo (neutral): Then I shall hold your head so that it is not. Lean back. I will tell you before I do anything, and I will not do anything else. #253
Her hand was cold and extremely level. I let it have the whole weight of my head, a little at a time. #254
A drip let go of the ceiling, and I watched it all the way down. It dawned on me that no part of me was touching the bath. #255
Sayo (neutral): That is floating. You are doing it now. It is ten seconds. It is eleven. #256
Sayo (neutral): The book says that at this point I should take my hand away secretly, so that you find you have been doing it by yourself all along. #257
@choice #258
* [-2] "Go ahead. Just don't tell me when." #259
  Sayo (angry): You are asking me to deceive you. #260
  Itsuki: For my own good. #261
  Sayo (sad): Yes. That is what it is generally for. #262
  The hand stayed where it was, but only out of duty. I sank soon afterwards, of awkwardness. #263
* [+5] "Count me down from three." #264
  Sayo (neutral): The book says that you will stiffen and go under. #265
  Itsuki: Probably. But I'll get back in. #266
  Sayo (neutral): Three. Two. One. I am removing it. #267
  I stiffened and went under. When I'd finished coughing I leaned back again without looking, and the hand was there. #268
  Sayo (smile): I did not care for that chapter either. #269
* [0] "Please never take it away." #270
  Sayo (neutral): That would make forty metres difficult. I should have to walk alongside. #271
  Itsuki: I don't mind. #272
  Sayo (neutral): The harbour is six metres deep. I would mind. #273
@end
She pencilled out that page of the book. From then on, whatever she was about to do to me, she counted down from three first. #500
By eight I had crossed the bath once, holding the plank, with Mrs Oda's pole following a hand's width above me. #274
Sayo (neutral): Five metres, assisted. I shall call it four and a half. At this rate you will finish in the spring of the year after next. #275
Oda (neutral): Milk. Both of you. It's going off. #276
It had been delivered ten minutes earlier. She held open the fridge. #277
@choice #278
* [set b1_coffee] Coffee milk. #279
  Sayo (neutral): I shall have plain. Flavoured milk is for children. #280
  She watched every centimetre of mine go down. I left the last two and said that I was full, and she disposed of them, to save washing the bottle. #281
* [set b1_fruit] Fruit milk. #282
  Sayo (neutral): Which fruit? It does not say. I have written to the dairy. #283
  She asked for a sample, for identification. It took her most of the bottle, and the findings were inconclusive. #284
@end
@hide oda
I walked her out through the yard, past the bicycle I'd been promised. It had been Mr Oda's, and the ivy had been riding it for some years. #285
It had no chain, one pedal, and a saddle with a fern in it. #286
Itsuki: This is the question. Do you really think I can do forty? #287
Sayo (neutral): I put it at one in five. #288
Itsuki: Oh. #289
Sayo (surprised): That is high. I have built my whole life round a one in thirty. #290

== bicycle
@date 6 July
@bg high-street noon
@music okinose-morning
@ambience cicadas
On Monday I went out to the yard to hang up my trunks, and the ivy was lying in a neat coil on the ground with nothing in it. #291
@near bicycle
The bicycle was by the gate. It had a chain. It had two pedals, hard tyres and a smell of fresh oil, and nobody in the house had heard a thing. #292
The fern had been moved to a flowerpot, and watered. #293
I wheeled it up the high street, because it seemed presumptuous to get on, and found Sayo coming away from the postbox. #294
Itsuki: Was this you? #295
Sayo (neutral): Is that the question? #296
Itsuki: No, it's just a question. #297
Sayo (neutral): It makes no difference. I once changed a light bulb, and the Director asked me to come to him first in future. #298
She walked round it with her hands behind her back, and crouched, and spun the front wheel. It went on spinning for the rest of the conversation. #299
Sayo (neutral): This will be Institute maintenance. On Thursday I submitted Form 8, Transport of Instruments. #300
Itsuki: They came on a Sunday night? #301
Sayo (smile): I have been submitting forms to them for four years, and I had begun to think that there was nobody there. It is very encouraging. #302
Itsuki: The brakes are on the wrong sides. #303
Sayo (neutral): Is that inconvenient? #304
I squeezed them. Every bicycle I've ever ridden has put me in a hedge, because I grab with my left and get the feeble one. This one just stopped. #305
Itsuki: No. It's the first time they've been on the right ones. Did you put that on the form? #306
Sayo (neutral): There is no box for it. #307
@sfx clank
Across the street a manhole cover slid aside, and Koharu Isobe came up out of it as far as the elbows, yawning so widely that her goggles moved. #308
Koharu (neutral): Tokiwa. Mainland. Heard you swam halfway home. #309
Itsuki: Look what maintenance did! #310
Koharu (neutral): Saddle's two centimetres low. Whoever it was guessed. #311
@farside bicycle koharu
  @show koharu neutral
  She hadn't guessed. She had set it for someone shorter, and noticed at four in the morning, and put it up as far as she could bear to. #312
  She had only gone round for her spanner. He'd picked Tokiwa, fine, people did, but a 19 mm was a 19 mm. #313
  And there was the thing in the yard with a plant growing out of it, and you couldn't just walk off and leave that. #314
  @show koharu sad
  It was the cables that bothered her. She'd been thinking about noodles, and looked down, and her gloves had crossed them over. Front brake to the left. #315
  She had undone it and done it properly. She'd gone to oil the chain. When she came back to check, she had crossed them again. #316
  Nobody had told her which hand he used. She had met him twice, and one of those times she'd been on top of him. #317
  She had also, for no reason, tested the luggage rack by sitting on it. She'd stayed there a minute in the dark, facing an empty saddle. #318
  @show koharu angry
  Institute maintenance was one man called Ueda, who had retired to his daughter's three years ago. #319
  Let Tokiwa have it. She looked so pleased. Koharu hadn't known that the face still did that. #320
@end
Sayo (neutral): It is excellent work, Isobe. You might learn something from it. #321
Koharu (angry): I'll bear that in mind. #322
@hide koharu
She went back down, and pulled the cover over herself rather hard. #323
Sayo (neutral): It has no bell. It is an offence to ride without an audible warning. And I am due at the tide gauge in six minutes, and it is a nine-minute walk. #324
She said these as two unrelated facts, and looked at the luggage rack as a third. #325
@choice #326
* [0] "You'd better run, then." #327
  Sayo (neutral): I do not run. It makes the readings bounce. #328
  She set off. I rode beside her at walking pace, wobbling, until she said that it was more dangerous to watch than to join. #329
  She sat on the rack sideways, and at each corner she said "Bell", clearly, to satisfy the by-law. #330
* [-2] "Hop on. Nobody cares about a bell." #331
  Sayo (angry): Somebody cared enough to draft it. #332
  Itsuki: There's one tram and it's asleep. #333
  Sayo (angry): I have broken one rule this week, Amagai, and I did not find that it gave me a taste for it. #334
  She got on in the end, because of the gauge. She said "Bell" at every corner, coldly, in my ear. #335
* [+5] "I've a vacancy for an audible warning." #336
  Sayo (surprised): The by-law does not say that it must be a device. #337
  Itsuki: You'd be doing me a favour. #338
  Sayo (smile): Then it would come off what I owe you. Hold it steady. #339
  She sat on the rack sideways, ankles crossed, holding one centimetre of my shirt. At the fish shop she said, "Bell." Mrs Nagi dropped a bream. #340
* [+5 far bicycle lend] Leave a rice ball and the spanner by the manhole. #341
  I don't know why. It was my lunch. She'd just looked like someone who had been up all night, and I'd been meaning to return the spanner. #342
  The cover lifted a finger's width. A glove took the rice ball, felt the spanner, and pushed it back out. #343
  Sayo (surprised): What do you owe Isobe? #344
  Itsuki: Nothing that I know of. It's in case. #345
  Sayo (smile): A payment against unknown liabilities. I had thought that I was the only one who did that. #346
  She got on the rack without being asked, and said "Bell" at all the corners. #347
@end
We made the gauge in four minutes. It's a white post in the harbour with numbers on it, and she looks at it every day although it's wired to her desk. #348
Sayo (neutral): One point four, rising. The Director has run out of reasons to postpone. The Board wants a paired dive from each keel by midnight tomorrow. #349
Itsuki: Tomorrow's the Star Festival. #350
Sayo (neutral): We are at a quarter past ten. You may attend the festival first. Do not eat anything that you would mind my seeing again. #351

== star-festival
@date 7 July
@bg shrine-hill festival
@weather drizzle
@music lanterns
@ambience crowd
The Star Festival was on Tuesday, in a drizzle. I had two hours before the dive and had been told not to eat, so I walked up and down smelling the stalls. #352
People kept stepping in front of one particular bamboo as I went by. I saw it anyway: a white strip, in square capitals, with no name. #353
It said, "Let him go home before the tide." I hoped that he would, whoever he was. #354
I found Sayo behind the shrine office in her white coat, holding her umbrella over a rain gauge. #355
Itsuki: Doesn't that spoil the reading? #356
Sayo (surprised): Yes. #357
She moved the umbrella. I had never seen her do a stupid thing before, and I looked at her more carefully. #358
Itsuki: What's your number? #359
Sayo (neutral): The scale is for divers. #360
Itsuki: Have you done a wish? #361
Sayo (neutral): I was given a strip. I do not see who is supposed to be reading them. Vega is twenty-five light years off, so the earliest reply would be in fifty. #362
It was sticking out of her pocket. She saw me looking and handed it over. It said, "High water 23:52, 1.7 m." #363
Itsuki: That's going to happen anyway. #364
Sayo (neutral): I have had my wish granted every year since I was twelve. I doubt that anyone else here can say so. #365
Sayo (neutral): Hold the umbrella. No, put it down, you will need both arms. Stand eighty centimetres behind me. #509
Itsuki: What for? #510
Sayo (neutral): You will go only as deep as I trust you, and I have until a quarter past ten to begin. I am going to fall over backwards. I did it once at a conference. #511
Itsuki: Did they catch you? #375
Sayo (neutral): I had put a mat down. #376
There was no mat behind the shrine office. There was a puddle, with gravel in it. She crossed her arms on her chest, and I bent my knees. #512
Sayo (neutral): Three. Two. One. #513
A drum started up round the front. I studied the back of her collar, which had a name tape in it. #514
Sayo (neutral): How far have I got? #515
Itsuki: Your hair moved a bit. #516
Sayo (angry): You gave me your whole head on Sunday, and you were terrified. It cannot be difficult. Three. Two. One. #517
This time she tilted about as much as a gatepost does. Then her left foot shot out behind her, on its own authority, and came down on mine. #518
Daigo (sad): Evening. Manabe's got Isobe at half nine and Urabe at eleven, and he's come round the back to ring his mum. Oh, is it falling? He can do falling! #519
Sayo (neutral): I should be glad to see the technique. #520
Daigo (laugh): Hold his octopus ball. There's no technique, Miss Tokiwa, you just assume there's somebody— #521
@sfx splash
I was two metres away, standing on one leg. #522
Daigo (sad): No, that's fair. He didn't call for it. #523
Sayo (surprised): You did not even look. Has that happened before? #524
Daigo (neutral): About half the time. You keep that, he's got to go and find some trousers. #525
@hide daigo
She watched him all the way to the corner, mud from neck to heels, with plain envy. Then she stood the octopus ball in the rain gauge. #526
Rain ticked into the gauge. She had taken hold of her left cuff, with the watch inside it. #372
Sayo (sad): I have had six divers, and none went below the Shallows. #529
Sayo (neutral): They tell me that it is like being locked in a refrigerator with a reference section. #368
Sayo (sad): One took to wearing a scarf. I liked her very much, and it made no difference at all. #527
Sayo (sad): I do not tell the foot to do that. I should like you to know. #528
Sayo (sad): So I have acquired the finest diver in the world, by fraud, and it may be that he will stand in my lobby all summer with his coat on. #377
Itsuki: Did any of them say goodbye? #501
Sayo (sad): They were all most polite. They went to the Director and asked whether Isobe had a vacancy. The wall between our offices is only plywood. #502
Itsuki: I'm not going to ask for Isobe. #503
Sayo (neutral): You have not been in yet. #504
Itsuki: Then if I want to, I'll tell you first. You won't get it through the wall. #505
She let go of the cuff. #506
Sayo (sad): Yes. I should much prefer that. #507
I still had the day's question. I had been saving it for the page in the grey book, the entry above the eleven minutes. #378
Itsuki: This is the question. What's the first thing on my page? #379
Sayo (neutral): Ask another. #380
It came in exactly the voice she'd used for the colour. She must have practised. #381
@choice #382
* [set b1_asked_cold] "Is it cold for you, in there?" #383
  Sayo (surprised): Nobody has asked that. They generally tell me. #384
  Sayo (sad): I do not remember the sea part. I remember the room, a little, as one does a dream. Yes. I think that it is. #385
  Sayo (neutral): I had assumed that it was the temperature of thinking. #386
* [set b1_asked_wish] "What would you wish, if somebody did read them?" #387
  Sayo (sad): To be told something that I did was an accident. #388
  She seemed as surprised as I was. The terms said the answer she thought of first. #389
  Sayo (neutral): It was not one, so there would be no point. That is a very dangerous arrangement, Amagai. I ought to have given you the barometer. #390
@end
Down in the town the Institute's roof had begun to glow, faintly, from inside. Somebody was warming up the rings. #391
Sayo (neutral): Three point five millimetres, less whatever I kept off, and allowing for the octopus. We should go. #392
On the steps she held the umbrella exactly halfway between us, so that we each got one wet shoulder of the same size. #393

== first-dive
@bg sounder-hall lit
@music shallows
@ambience hum
The two cradles lay side by side in the pool. Daigo was on the edge in a towel, saying that there had been a mackerel in the oven. #394
Hatori (neutral): The diver will locate the reading for Saturday, memorise it, and return. Duration, ten minutes. I shall be holding the plug. #395
Sayo (neutral): There is no plug, Director. #396
Hatori (sad): I shall be holding something. #397
@hide hatori
She lay down in the water in her coat, as if it were a thing people did, and folded her hands over the watch. #398
Sayo (neutral): Number? #399
Itsuki: Six and a half. #400
Sayo (neutral): Lie upon it as upon a sofa. #401
@sfx dive
@bg black
@hide all
@ambience underwater
@synchro
The bead went cold behind my ear. I sank through the warm dark, and this time there was something at the bottom of it: her mind, with the door on the latch. #402
@depth 1
@bg sea-library shallows
@music shallows
It was a library. The shelves went off in every direction, dead straight, and where the ceiling should have been was the underside of a frozen sea. #403
Daylight came through it, the colour of a peppermint. My breath went up in bubbles and rolled about on the ice. #404
Sayo (neutral): Good evening. Are you a member? #405
She was behind an enquiries desk, with a date stamp. #406
Itsuki: It's me. #407
Sayo (neutral): I know who it is. There is still a form. #408
I filled it in. It asked for my name, my purpose, and how long I expected to stay, and the last box was very small. #409
Sayo (neutral): Every tide that there has been is on the left. The next four days are on the right. I cannot read them myself. To me they are simply how I feel. #410
Itsuki: How do you feel? #411
Sayo (neutral): About one point six metres, with a slight swell from the south-east. #412
There was a rope across the end of the lobby, and a row of hooks. On one of them hung a woman's scarf, beautifully kept. #413
Sayo (neutral): That is lost property. She may come back for it. #414
Itsuki: It isn't as cold as they said. #415
Sayo (neutral): Your teeth are audible. #416
Itsuki: I didn't say it wasn't cold. #417
She thought about that. Then she reached under the desk and, with her eyes on the far wall, pushed something round the corner of it with her foot. #418
It was a one-bar electric fire. It still had the shop's label on, faded almost white. She must have got it in for the first of the six. #419
Itsuki: Did the others not want it? #420
Sayo (blush): It did not come up. They were only here for ten minutes, and one does not like to interrupt. #421
I stood in front of it until the backs of my legs were done. It made no difference to the library at all, and I wouldn't have moved for money. #422
@depth 2
@bg sea-library shelf
@music shelf
I came down through a ceiling of green ice into a library, past an enquiries desk, past a rope, and on down a staircase without touching it. #423
Sayo (surprised): You cannot be here. This is Staff Only. #424
She was up a ladder in her socks. #425
Itsuki: I didn't push anything. I just kept sinking. #426
Sayo (surprised): This is the Shelf. Nobody has ever been on the Shelf. I have not tidied. #427
It was the tidiest place that I have ever seen. Tide tables ran away into the blue on either hand, thousands of years of them, with their spines in line. #428
But there were things tucked in between the volumes. A caramel wrapper, smoothed flat. A party invitation with the reply slip filled in and not torn off. #429
Itsuki: What are all these? #430
Sayo (blush): Bookmarks. #431
I tilted my head to read one. It was a strip of paper that said, "Isobe has a cough. Third week." #432
The next said, "Urabe has grown out of her shoes and nobody has noticed." There was one for nearly every day, going back along the shelf for years. #433
Itsuki: I thought you three didn't know each other. #434
Sayo (neutral): We do not. We were at school together, and I believe we used to go about in a group. I cannot think what we found to say. #435
Itsuki: Did anyone get her some shoes? #436
Sayo (sad): A pair was left at the tower. They were the correct size. She told the listeners that they had been laid by a cormorant. #437
She came down the ladder one rung at a time and stood on the ice with her toes curled up. #438
Sayo (sad): It is only monitoring. One takes readings. It does not commit one to anything. #439
The newest bookmark was so fresh that it hadn't frosted. I didn't tilt my head. I could read it perfectly well upright. #440
It said, "Got back in." #441
Sayo (blush): That is a technical note. Saturday is this way. #442
@depth 3
@bg sea-library trench
@music trench
I fell through a ceiling of ice and a bright library and a blue one, with a girl's startled face going by on each floor, and landed in the dark. #443
The shelves down here were bowed with weight. The books had frozen together into one long book. #444
Somebody had pushed four small school desks into a square, and was sitting at one of them with her knees jammed underneath. #445
Sayo (surprised): It has been six days. This is supposed to be theoretical. #446
Itsuki: Where are we? #447
Sayo (sad): I have never seen it before. I appear to come here a great deal. #448
One desk had a spanner gouged into the lid. One had been slept on. She had the third. #449
The fourth was on her left. It was the only one with no frost on it, and her eyes went round it without touching. #450
Itsuki: Whose is that? #451
Sayo (neutral): Whose is what? #452
She was doing sums. As I watched she finished a line, and slid her exercise book a few centimetres to the left, and tilted it. She waited. She slid it back. #453
Itsuki: Why do you do that? #454
Sayo (neutral): I do not do anything. #455
She did another line, and slid it, and tilted it. She allowed about as long as it would take a slow person to copy. #456
I had seen her do it upstairs, in the real world, with the index cards. I'd thought it was to catch the light. #457
Sayo (tearful): It is very odd. I am perfectly content, and it keeps running down my face. #458
I didn't think I should sit in it. I crouched down next to it instead, about the right height, and the next time the book came across I looked. #459
Itsuki: Thanks. I'd got nine. #460
Sayo (tearful): It is twelve. You never carry the one. #461
Neither of us knew what she meant. It hung there in a bubble, and wobbled off up toward the ice. #462
Sayo (sad): I shall not remember this. Please do not tell me. Go and get Saturday. #463
@end
@bg sea-library shallows
@music the-quiet
@hide all
Saturday was a thin blue book on the right-hand side. I opened it and the figures walked into my head and sat down. High water 02:41, one point five. #464
I was on my way out when I heard a drip. #465
In all that frozen place, one thing was dripping. I followed it to the third of July. #466
Mr Goto's card had been shelved among the tides: the one false figure in her whole head. It was warm, and the books on either side had drawn away from it. #467
Each drop fell from the nought, and landed on the same spot, and had made a hole in the ice of the floor that I could have put my thumb in. #468
I got down and put my eye to it instead. I had thought that the library was the bottom. It was more of a lid. #469
Far down, under everything she had, someone was reading out the tides. #470
@sfx paper
Something tickled my neck. A scrap of paper had worked its way out of my collar, and it went twirling up through the ceiling before I could catch it. #471

== biscuit
@bg sounder-hall lit
@music nineteen-minutes
@ambience hum
@sfx splash
I gave the Director Saturday. He checked it against the computer's guess, and then asked me my name, my age and my father's name, and checked those. #472
@show sayo neutral
Sayo was sitting on the edge of the pool with a sandwich, wringing out one corner of her coat. #473
Sayo (neutral): It goes very quickly. I have an impression of having had a visitor. Was I civil? #474
Itsuki: You were very hospitable. #475
Sayo (neutral): The depth will be on the printout. I shall look at it tomorrow, when I am alone and sitting down. #476
Itsuki: You've got a leak, by the way. It's the nought you put on my card. It's melting through your floor. #477
I'd thought she would be mortified. She stopped chewing. #478
Sayo (surprised): Through the floor. #479
Itsuki: Only a little hole. #480
Sayo (surprised): I have been trying to get through that floor for four years. I have tried hypnosis. I have tried going without breakfast. #481
Itsuki: What's under it? #482
Sayo (neutral): You have had today's. #483
The clock over the door said twenty to eleven. She followed my eyes to it. #484
Sayo (neutral): And I shall be in bed at midnight, with the telephone in a drawer. #485
@if b1_coffee
  There was a bottle of coffee milk standing on my towel, with a luggage label round its neck. The label said, "2 cm, returned with interest." #486
@elif b1_fruit
  There was a bottle of fruit milk standing on my towel, with a luggage label round its neck. The label said, "Replacement. Possibly pear." #487
@end
Next to it was my biscuit, on a square of filter paper, with its diameter pencilled underneath. #488
@if b1_asked_cold
  I put one of my two jumpers on the bench beside her, without comment. She said that it was July. She had it on by the time I'd found my shoes. #489
@elif b1_asked_wish
  Her wish had fallen out of her pocket and was floating in the pool. I fished it out. It had an hour to go, and I felt oddly anxious for it. #490
@end
She finished the sandwich in equal bites, and folded the paper into eighths. #491
@bg itsuki-room night
@hide all
@ambience crickets
I rode home through the wet with nobody to say "Bell", and said it myself at the fish shop. #492
In bed I brought the notebook up to date. I started a new list, headed True Answers, and a shorter one opposite, headed Ask Another. #493
Then I put out the light and picked something to fall asleep to. I thought I'd have number six, since it's short. #494
@music off
I lay there and waited for it to start. It didn't. Five was there, and seven, and between them there was nothing at all. #495
I put the light on again and looked it up. "6. Sandpit, with a ruler." It was my handwriting. I'd described it to her on Thursday, with the distance. #496
It sounded nice. I wondered what it had been like. #497
