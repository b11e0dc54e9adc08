@ids 543
@title Errata #1
@recap The Board trims every forecast, so Sayo broadcasts the true ones from a transmitter that Itsuki carried up the shrine hill. She has been seen to laugh, and her charts now show a third signal. #2

== the-cupboard
@date 18 July
@bg chart-room day
@music three-burglars
@ambience hum
It was in the cupboard marked OBSOLETE ISOBARS, under a tablecloth. #3
It was about the size of a washing machine, and parts of it had been one. #4
There were valves. There was a coat hanger. A cable ran out through the skirting board. #495
Sayo (neutral): It weighs thirty-eight kilos. I built it from a book. #5
Itsuki: You said you couldn't change a light bulb. #6
Sayo (neutral): It is supposed to weigh three. #7
Itsuki: What does it do? #8
Sayo (neutral): I should prefer you to carry it without knowing. Then if you are caught you will be merely stupid. #9
Itsuki: This is the question. #10
Sayo (angry): I had hoped that you would squander that on geese again. #11
Sayo (neutral): Very well. You may have why today, and what on Wednesday. Give me the thing that you keep in the back of your notebook. #522
I hadn't thought that she knew. The Official Forecast is pinned up daily in the post office, with a crest on it, and I'd been asking for the old ones. #523
It was because of the small print at the bottom. "Reading obtained by I. Amagai." I had never obtained anything before. #524
Itsuki: They're for my dad. For when I've told him. #525
Sayo (sad): I was afraid that they might be. This is your first. What did you bring up for that Saturday? #526
Itsuki: One point five. I'll know it when I'm ninety. #527
Sayo (sad): Now read the large print. #528
It said one point three five. I'd never once looked higher than my own name. #529
Itsuki: I got it wrong? #530
Sayo (angry): You did not. You have never been out by more than two centimetres. Try this morning's. #531
I had fetched one point eight two, and it said one point six seven. I laid them all out along the desk. I'm not quick, but it was the same sum every time. #532
Itsuki: They take off fifteen centimetres. #18
Sayo (neutral): It is called the Reassurance Adjustment. There is a man whose whole job it is. #19
Sayo (neutral): If the forecast passes two metres on more than ten days a year, the Board must raise the Ring. So it does so on nine. The sea managed thirty-one. #533
Sayo (neutral): They move the times as well, if a peak falls at night. The Director shuts the gates early and calls it a drill, but he cannot shut the steps. #534
Itsuki: Does it matter much? It's only this far. #29
I showed her with my hands. She took hold of one of them and moved it a centimetre in. #30
Sayo (sad): On the ninth of May Mr Hirano had himself carried down the outer steps with his nets, to the one that the forecast said would be dry. He is eighty-four. #31
Sayo (sad): They got him out. It was his good hip. I had known the right figure for four days, and I had initialled the wrong one, because that is my job. #32
Tomorrow's was in her tray, waiting to go across to the post office. I had it behind my back before I'd thought. #535
Itsuki: Then don't initial it. We'll write and complain. #536
Sayo (neutral): I have written to the Board sixty-two times. They send a card. #33
She showed me one. It thanked her for her interest in tides. #34
Sayo (neutral): If I refuse, they will send an analyst who does not, and I shall have to give up my key. I cannot be without my key. Please, Amagai. #537
She held out her hand, and didn't reach. It took me a long while to give it to her, and it took her no time at all: S.T., very small. #538
Sayo (sad): I can have your name left off. There is a form. #539
Itsuki: Can you have yours left off? #540
Sayo (neutral): No. #541
Itsuki: Then leave it. I'd have liked you to do something, that's all. Besides letters. #542
She said nothing, at some length. I found that I was looking at the coat hanger, and then at a library book on wireless, due back in May. #543
Itsuki: It's a transmitter. #36
Sayo (angry): That is Wednesday's. You are not to deduce things ahead of the schedule. #37
Itsuki: Why can't we move it tonight? #38
Sayo (neutral): The place that I have in mind is full of festival drums until Tuesday. And Monday is Sea Day, and I am told that we are in a tub. #39
Itsuki: We're in a what? #40
Sayo (neutral): The Institute enters two. The Director put your name down himself. I think he hopes that you will be frightened into leaving. #41
Itsuki: On the harbour? On top of it? #42
Sayo (neutral): For as long as possible. You did swim forty metres, Amagai. It would look odd if you refused. #43
She put the tablecloth back, and smoothed it down, and gave the thing a small pat. #44

== stamps
@bg high-street noon
@music okinose-morning
@ambience cicadas
The post office shuts at noon on Saturdays. At six minutes to, in the middle of a sentence about buoyancy, she stood up and walked out of the building. #45
I followed, since I was holding the other end of the tape measure. #46
Postmistress: Cutting it fine, Miss Tokiwa. The usual? #47
Sayo (neutral): One stamp, please. #48
Postmistress: There's a new lighthouse. Or I've still got the sea slugs. #49
Sayo (neutral): It is of no importance. The slug with the frill. #50
@near stamps
It came to me that I had seen her at that postbox every day since I'd landed. One stamp, every day, paid for in exact change. #51
Itsuki: You can get them in sheets. #52
Sayo (neutral): If I had a sheet I should use them all at once. They are for journals. #53
Itsuki: You write to a journal every day? #54
Sayo (neutral): There is a great deal wrong with them. #55
Postmistress: Oh, she's a wonderful correspondent. I often say so, when I'm sorting. #56
Sayo (angry): It is not part of sorting. #57
She took the stamp over to the shelf with the chained pen, and did something behind her forearm. #58
There was a wireless behind the counter. It was playing last night's Slack Water, which the Postmistress tapes, so as to have it twice. #59
Radio: ...and if you've just joined us, it's dark. We're coming to you by pedal power, and the pedals would like a word with their union. #60
Sayo (angry): Must we have that? #61
Itsuki: Don't you like it? I listen most nights. #62
Sayo (neutral): It is an hour of unsupported statements. Last week she said that Thursday had been cancelled, and two people stayed in bed. #63
Sayo (neutral): I despise the radio. It comes into one's house and is familiar. #64
Itsuki: The postcards are good. People write in. #65
Sayo (neutral): I cannot imagine what kind of person would. #66
@farside stamps sayo
  @show sayo blush
  She could not imagine it. She had tried, from outside, and it always came out as somebody nicer, with a cat. #67
  Under her forearm was a typed card. "Dear Slack Water. Yesterday I was rescued. I had not been before, and wish to ask about the etiquette." #68
  "Does one send something? It seems too large for a melon. I have looked in three books, and they all stop at being lent an umbrella." #69
  "The party concerned is often to be found on the other end of my tape measure. I notice that I am slow to wind it in. Decimal Point." #70
  @show sayo sad
  It had begun three Novembers ago, as an enquiry. She had wished to know how long one has to keep a birthday card, and Urabe had nearly choked. #71
  On the ninth card there had been a space at the bottom. She disliked waste. She had put, "It is very quiet in my kitchen," and Urabe had read it out. #72
  Urabe had said, "Mine too, Decimal Point," and played a record. Sayo had stood by the refrigerator until it was over. #73
  She never made jokes in them. #74
  She only put down what had happened, and forty people laughed until they rang the tower, and for once it did not feel like a mistake. #499
  One a day. With a sheet of stamps in the house, she would have told them everything by Tuesday. #75
  @show sayo neutral
  The tape measure was identifying. In her other pocket was a second copy, which said "a piece of string". She gave the slug to that one. #76
@end
She carried it to the postbox face down against her coat, and stood there with it half in the slot. #77
@choice #78
* [-2] Try to get a look at the address. #79
  I only leaned. She posted it so fast that the flap rang. #80
  Sayo (angry): That is an offence under the Postal Act. #81
  Itsuki: I just wondered which journal. #82
  Sayo (angry): You have one question a day, and I answer it if it takes the skin off. I had thought that in return I might have the rest of the day. #83
  The tape measure came out of my hand and went home across the pavement with a snap. #84
* [0] "Do the journals ever write back to you?" #85
  Sayo (neutral): There is a form of acknowledgement. #86
  Itsuki: Like the Board's card? #87
  Sayo (smile): No. Not at all like that. #88
  She let go, and listened to it land. #89
* [+5] Go and read the tram timetable. #90
  It's not a long read. I went through it twice, with the footnote, until I heard the flap. #91
  Sayo (neutral): You did not need the tram timetable. #92
  Itsuki: I like to keep up. #93
  Sayo (smile): There is an error in the footnote. I have been saving it. You may have it, if you like. #94
* [+5 far stamps] "I bet the journals look forward to yours." #95
  Sayo (surprised): Why should you say that? #96
  Itsuki: I don't know. If I were a journal, I'd do yours last, to have something to get through the others for. #97
  Sayo (blush): They are generally taken at about ten past twelve. #98
  Sayo (blush): In the afternoon. I assume. That would be when an editor has lunch. Please stop looking at me, I am posting. #99
@end
Postmistress: And how's the young man? Any letters for the ship? I could do you a nice one with no postmark. #100
Itsuki: How did you know I'd want that? #101
Postmistress: Sorting. #102

== grouting
@date 19 July
@bg bathhouse night
@music spoon-thief
At four on Sunday morning I was woken by the boiler not being the loudest thing in the house. #403
I went down with Mrs Oda's pole. There was a light in the men's bath, and a small, regular, furtive scrubbing. #404
@show sayo surprised
She was on her knees in the empty tub, in a shower cap, with a toothbrush. #405
Sayo (neutral): I am early for your lesson. #406
Itsuki: By two hours. #407
Sayo (neutral): Isobe comes at five. If the baths are already clean she will have nothing to do, and can sit down. I have done nine hundred tiles. #408
Itsuki: How did you get in? #409
Sayo (sad): Mrs Oda left the key under a pot, with a note saying that it was not there. #410
I got a cloth. We did the deep end together, without talking, and at five to five we heard boots in the yard and climbed into the towel cupboard. #411
@hide sayo
It has a slatted door and four shelves. She took the second, and I folded myself in three, like the rest of the stock. #412
@sfx door
@show koharu neutral
Koharu put down her bucket, and looked at the bath, and ran one gloved finger along it. #413
Koharu (angry): Oh, very funny. #414
Koharu (angry): She's done them first. The old bat's done them first, so I'll see how it's meant to look. #415
Koharu (angry): Right. You want clean? I'll give you clean. #416
She went out, and came back with a ladder, and started on the ceiling. #417
I felt Sayo make a very small sound against my collarbone. #418
We were in there for the ceiling, the skylight and the whole of Mount Fuji. #419
Then Koharu took the taps apart and did the insides, and went through to the women's. #500
@hide koharu
@bg bathhouse day
@music significant-figures
We fell out with the towels. #420
Sayo (sad): I have added fifty minutes to her day. #421
Itsuki: She's done a lovely job on the snow. #422
Sayo (sad): She will do it tomorrow as well. She has never lowered a standard in her life. I have made it a month of ceilings. #423
Sayo (neutral): I could come at three and do the ceiling. #424
Itsuki: She'd do the roof. #425
Sayo (angry): Then what am I to do? She is being punished for my blackout. I cannot pay her without her knowing, and I cannot let her know. #426
She had taken off the shower cap, and it had left a red line round her forehead. Her fingertips were split. #427
@choice #428
* [+5] "Owe it, for now." #429
  Sayo (surprised): Simply go about, owing it? #430
  Itsuki: The toothbrush wasn't really for her. #431
  She started to say something, and I watched it fail an internal check. #432
  Sayo (sad): No. It was so that my knees would hurt. They do, and I had been finding it a great comfort. #433
  Sayo (neutral): Very well. I shall carry it forward, and it can be as heavy as it is. #434
* [0] "You could dirty them a bit, so that she feels useful." #435
  Sayo (neutral): With what? #436
  Itsuki: I could have a bath. #437
  Sayo (neutral): You are about to. I had not thought of it as a contribution. #438
  She looked me over, and seemed to feel that I might be worth ten minutes. #439
* [-2] "Nine hundred tiles. I'd say you're about square." #440
  Sayo (angry): With whom? She has not received them. #441
  Itsuki: It's the thought that counts. #442
  Sayo (angry): The thought does not count. I count. The thought just stands there, looking pleased with itself. #443
@end
We filled the bath. It seemed a shame to put me in it. #444
I did nine metres that morning, with a turn, and without the plank. Through the wall, somebody was up a ladder, swearing steadily at a light fitting. #445

== tub
@date 20 July
@bg quay regatta
@music tub-race
@ambience crowd
Sea Day came up bright and blowy, with flags. Fourteen wooden washtubs were lined up at the harbour steps, two idiots to a tub, for three buoys and home. #103
Ours had a line painted round it, with numbers. Sayo had been up for two nights with a scale model and a washing-up bowl. #104
Sayo (neutral): A tub is round, and so has no opinion about forwards. Other crews lose sixty per cent of their effort in revolving. #105
Sayo (neutral): You will paddle when I say, on the side that I say. I have computed all two hundred and twelve strokes. We shall win by four seconds. #106
I was wearing two life jackets, one from Mrs Oda and one that had been left on the step anonymously by eight people. #107
Itsuki: How much have we got between the water and the edge? #108
Sayo (neutral): Thirty-one millimetres. I have weighed everything. Do not eat, or be given anything. #109
Koharu (smile): Nice ruler, Tokiwa. I'll tell you what the finish was like. #110
Sayo looked at her arms, which were raw with scouring powder above the gloves, and for once had no figure ready. #111
@hide koharu
Mr Goto blew his whistle. #112
@sfx splash
Daigo: And they're away, and Manabe's— no. No, Manabe's not. #113
Sayo (neutral): Left. Left. Right. Rest. Left. #114
And it worked. That's what people forget. All round us tubs were spinning on the spot, and we went straight through the middle. #115
Loudspeaker: The Institute takes the first buoy, pursued by a walrus. The walrus is not a member of the club. #116
Sayo (neutral): There is no walrus. Right. Right. What is your number? #117
Itsuki: Too busy! #118
Sayo (surprised): That is interesting. Left. #119
We were first at the second buoy. I could hear Koharu behind us, saying things to her partner that I hoped were nautical. #120
Sayo had risen on to her knees. Her hair had come out from behind her ears. The calls were getting louder than they strictly needed to be. #121
Sayo (angry): Left! Left! She is gaining! Hit it, Amagai, hit the water, it has been asking for it all your life! #122
We came to the last buoy a length clear, leaning into the turn at just the angle on the diagram, with thirty of our thirty-one millimetres in use. #123
@sfx pinch
Pinch: Click! #124
He had walked out along the bottom of the harbour to be with me. He hooked one claw over the rim, and held up a spoon that he'd found on the way. #125
Sayo (surprised): He weighs six kil— #126
@sfx splash
@music off
@hide all
It didn't capsize. It was too well designed for that. It went straight down, level, with both of us still in position. #127
The last buoy is on the sandbar. We sank until the tub touched bottom, and sat there in it, up to our chests. #128
Thirteen tubs went by, less Daigo. A long way off there was cheering. #129
Her two hundred and twelve strokes floated out of her pocket, page by page, and set off for the finish without us. #130
I didn't dare turn round. Something behind me creaked. #131
It came again. Then there was a sort of honk. #132
@music significant-figures
@cg sunk-tub #133
She had her head right back and weed on her shoulder. It was a terrible laugh. It had been in a drawer so long that it came out in the creases. #134
Sayo: It went down level. Did you see? It was, it was perfectly— #135
Itsuki: Are you all right? #136
Sayo: I weighed your shoelaces! #137
She honked again. On the quay, people were turning round and touching each other's arms. Mr Tamura had to be taken behind the tent. #138
Sayo: He brought a spoon. He thought that we might, he thought it would help to bail— #139
Itsuki: Breathe in. You're only doing the outs. #140
Sayo: I cannot. Oh, it hurts. Is it meant to hurt? Here, at the sides? #141
Her nose was running. She had a gap at the side, where a tooth was crooked, that I'd never been shown. #502
I was sitting in the sea up to my armpits, and it was a full minute before I remembered to be afraid of it. #503
The loudspeaker, which had been describing a mutiny, had gone quiet. #142
Loudspeaker: ...I've nothing to add to that, listeners. That one's really happening. #143
@cg off
@show sayo laugh
It ran down at last, in hiccups. She wiped her eyes with a sleeve that was wetter than they were. #144
Then she noticed the quay, and all the faces on it, and I saw her start to put everything back. #145
@choice #146
* [+5] "Left. Left. Right." #147
  I picked up the paddle and went on with the course, under water. #148
  Sayo (laugh): Do not. Do not, I have only just— that is the wrong side, it is right, left, right— #149
  We did all nineteen remaining strokes, sitting on the bottom of the harbour, and she called the finish. #150
  Sayo (smile): Four seconds. I told you so. #151
* [-2] "You should laugh more often. It really suits you." #152
  That finished it. The hair went back behind the ears. #153
  Sayo (neutral): How much more often? #154
  Itsuki: I just meant it was nice. #155
  Sayo (sad): It was nice until it was a thing that I had done. Now I shall be waiting for it, and so will you. #156
* [0] "Sorry about the crab. We'd have won." #157
  Sayo (smile): We would. I shall always have that. #158
  Sayo (neutral): It was my omission. I allowed for wind, and for your breakfast, and not for anyone being fond of you. #159
  She accepted the spoon from Pinch, and thanked him. #160
@end
We waded in. They give a prize for everything on Sea Day, and we had our pick of what was left on the table. #161
@choice #162
* [set b3_duck] The rubber duck with a thermometer in it. #163
  Sayo (surprised): It reads two degrees high. #164
  Itsuki: We can swap it. #165
  Sayo (blush): No. It does so reliably. #166
* [set b3_rosette] The rosette that says GOOD EFFORT. #167
  Sayo (neutral): I have never been commended for effort. I have always simply been right. #168
  She pinned it on the inside of her coat, where it wouldn't mislead anybody. #169
@end

== the-method
@date 22 July
@bg sounder-hall lit
@music ferry-weather
@ambience hum
Hatori (neutral): It is Wednesday. Any lapse? #446
Itsuki: No. #447
It stood at five. He made his tick, and I waited to be told to mind the step, but he went on looking at the clipboard. #448
Hatori (neutral): I was not present at the regatta. I was at Gate Eight, with a seal. I understand that there was an incident. #449
Itsuki: We sank. It was only a metre deep. #450
Hatori (neutral): Subsequent to the sinking. #451
Itsuki: Oh. Yes. She did. #452
Hatori (neutral): I have had it from several sources, but they were emotional. I should like a factual account. What was the duration? #453
Itsuki: A bit over a minute. #454
Hatori (surprised): Continuously? #455
Itsuki: There were hiccups at the end. #456
Hatori (neutral): And the character of the sound. #457
Itsuki: Sort of a honk. #458
He shut his eyes. #459
Hatori (sad): Yes. That is correct. It used to be audible from the car park. #460
Hatori (neutral): I have made a number of attempts myself. In the second year I obtained a book of riddles. She solved them. #461
Hatori (sad): On her fifteenth birthday I wore a nose. #462
Itsuki: What did she say? #463
Hatori (sad): She asked whether I had seen Dr Kuroda. #464
The rings went round overhead. He turned to a fresh sheet and clicked his pen. #465
Hatori (neutral): If you would outline the method. #466
Itsuki: There wasn't one. She worked everything out perfectly, and then a crab got in. #467
Hatori (neutral): "Crab." #468
Itsuki: I don't think it'd work twice. #469
Hatori (sad): No. I do not suppose that it was the crab. #470
He looked at me over the clipboard. It took me a moment to place the expression, because nobody had ever envied me before. #471
Hatori (neutral): You place me in a difficulty, Amagai. I wish you to leave this island more than I have ever wished for anything but one. #472
Hatori (sad): And I find that I have put you both down for the three-legged race in October. #473
Itsuki: Why do you want me to go? #474
Hatori (neutral): I am not a party to your arrangement. Oh, I know of it. She has begun leaving a gap after my questions, to see whether they are the one. #475
Hatori (neutral): The Inspector lands at eight tomorrow. Tonight I shall be at home with the wireless turned up, and Mr Abe will be checking the far side of the building. #476
Hatori (neutral): He will be checking it from half past eleven until a quarter to twelve. I mention it as a matter of general interest. Mind the step. #477

== up-the-hill
@date 22 July
@bg high-street night
@music three-burglars
@ambience crickets
At half past eleven on Wednesday night, a bicycle went up the high street with an old lady on the back. #170
That was the idea, anyway. We'd roped the thing to the rack and put the tablecloth round it, and Sayo had added a hat. #171
Sayo (neutral): If anyone asks, I shall say that I have known her since May, and that she has trouble with her valves. #172
@sfx door
Oda (angry): Rule one. #173
She was at the bathhouse gate in her hairnet. She looked at me, and at Sayo, and at the coat hanger sticking out from under the hat. #174
Oda (neutral): Evening, madam. #175
Oda (neutral): I find my clock's three hours slow. I shan't get round to it until morning. There's rice balls on the gatepost, they're going off. #176
@hide oda
@bg shrine-hill night
The shrine has a hundred and eighty-eight steps. The bicycle managed none of them. #177
She had made me a harness out of chart straps. I squatted, she buckled, and I stood up in instalments. #178
Sayo (neutral): I shall go behind with the battery, and be encouraging. That is one. That is two. You are one per cent of the way. #179
Itsuki: Could you be encouraging more quietly? #180
At sixty I could taste pennies. At a hundred I'd stopped being a person with a transmitter and become a sort of bracket. #181
There's a landing at a hundred and twenty, with a stone fox. I backed the load on to its plinth, took a chip out of its paw, and hung there in the straps. #182
Sayo (sad): Your shoulders are bleeding slightly. I did not think of padding. I thought of everything that would happen to the apparatus. #183
She had the grey book out already, and was trying to see it by starlight. #184
Sayo (sad): I shall put it at triple time. And the shirt. You are now my second largest creditor, and I have known you for three weeks. #185
Itsuki: Who's the largest? #186
Sayo (neutral): Ask another. #187
Sayo (sad): I do this, you know. I find what a person is good for, and then I find that I have used it all. You ought to be keeping your own account. #188
@choice #189
* [0] "I am. It's mostly about the jars." #190
  Sayo (neutral): The jars were necessary. #191
  Itsuki: The third one wasn't. #192
  Sayo (neutral): No. That was a squid that I had been meaning to throw away. I shall add five minutes. #193
* [-2] "Put the book away. Friends don't keep count." #194
  Sayo (sad): Then how do they know? #195
  Itsuki: Know what? #196
  Sayo (sad): When they have had too much. I should simply go on taking, Amagai. This is the only thing that I have instead of being nice. #197
  She did put it away. She climbed the next flight with her lips moving, so as not to lose the figure. #198
* [+5] "Put the fox down too." #199
  Sayo (surprised): The fox? #200
  Itsuki: He's had half the weight for three minutes. #201
  She looked at me to see whether she was being laughed at. Then she turned to a clean page and wrote FOX. #202
  Sayo (smile): Everyone else tells me to stop keeping it. You are the first to have found an omission. #203
  She folded her coat in four and pushed it under the straps, and did the rest of the hill in her blouse. #204
@end
The drum store is behind the shrine, and smells of mice and old applause. We got the thing on to a shelf at ten to one. #205
She ran the coat hanger up a camphor tree. Then she took a cassette out of her pocket, and fed it in, and stood watching the dark with a finger on the switch. #206
Sayo (neutral): Have you Urabe's radio? Turn it all the way to the left, past the end of the numbers. #207
Itsuki: It only gets her. #208
Sayo (neutral): It gets one other thing. #209
@sfx radio-tune
@music the-quiet
@ambience static
Slack Water had just signed off. I rolled the wheel until it jammed, and got a steady hiss. #210
@sfx tape-click
Voice: Friday. High water, oh one twelve. One point seven one metres. Outer steps covered to the fourth. Friday. High water, thirteen forty. #211
It wasn't a man or a woman. It sounded like a very sad lift. #212
Sayo (neutral): That is the Sounder's synthesiser. I type the true figures into it at lunchtime. Every night at one, since the seventeenth of May. #213
Itsuki: But nobody's listening. It's off the end of the dial. #214
Sayo (neutral): If I gave them to the harbour master he would have to report me. If I gave them to the fishermen they would ask what I knew about fishing. #215
Sayo (neutral): It needed somebody who is awake at one, who listens to empty channels for company, and who will repeat anything. #216
Across the dark, on the next hill, there was one lit window at the top of the tower. #217
And I remembered the horoscopes. She does them every night, just before the shipping forecast. I'd thought that they were just unusually specific. #218
Itsuki: "Pisces. You will meet a tall, wet stranger at about twenty to two. Move your boat." #219
Sayo (neutral): "Taurus, avoid the fourth step." Mr Hirano is a Taurus. The whole fleet goes by them now. They think that she has a gift. #220
@reveal voice
Sayo (sad): So I am the voice on the dead channel. I send out the forecasts that the Board will not, to the one person on this island who would use them. #221
Itsuki: Does she know it's you? #222
Sayo (neutral): Certainly not. She would stop. She thinks that I am the keeper of a lightship, and have been left behind. #223
Sayo (sad): Ten weeks, and she has never dropped a decimal. She lies about her own age, her parentage and the day of the week, and she has not once rounded me. #224
Itsuki: You could tell her that. #225
Sayo (neutral): It is the best working relationship that I have. I am not going to spoil it by being in it. #226
The tape ran out. In the tower the window went dark, and lit again: twice, quickly. It could only have been a thank you. #227
Sayo (surprised): Does she always do that? One cannot see it from the cupboard. #228
She stood looking at the place where it had been. Then she picked up the torch, and thought about it, and put it down again. #229
We ate the rice balls on the top step. Mine had a plum in it. Hers, when she bit it, turned out to have been made round a caramel. #230

== inspector
@date 23 July
@bg chart-room day
@music spoon-thief
@ambience hum
The Inspector came on the early boat. He was small and damp and had a wand on a wire, which he pointed at things apologetically until they confessed. #231
By half past nine he had found an unauthorised toaster, Daigo's foot spa, and three hundred and six spoons. #232
Hatori (neutral): Those are being dealt with internally. #233
Inspector: And this cupboard? #234
Sayo (neutral): Obsolete isobars. #235
He opened it. There was a clean square on the floor, a hole in the skirting board, and a hat pin. #236
Inspector: It's empty. #237
Sayo (neutral): They are very obsolete. #238
Inspector: Only we've had reports of a signal, you see. At night. Somebody's been giving out tide heights in an alarmist manner. #239
Hatori (neutral): Are they incorrect? #240
Inspector: That's not really the Board's concern. #241
Hatori (neutral): No. I shall be in the hall, not hearing this. #242
@hide hatori
@music the-quiet
The Inspector sat down on the charts and wiped his glasses. Without them he looked a good deal less silly. #243
Inspector: I'm the one who sends the cards, Miss Tokiwa. I've read all sixty-two. The one with the appendix on hips, I took home. #244
Sayo (surprised): You read the appendix? #245
Inspector: I put it up to the committee. They thanked me for my interest. #246
Inspector: So I know you don't tell lies. It comes across very strongly. And I've only to ask you one plain question, and then I'll have to write down what you say. #247
She had gone the colour of the day of the nought. She put her heels together. #248
I could see it coming, and so could she. He'd say "Is it you?" and she would say "Yes", and probably give the frequency. #249
He got out his pen, and it didn't work. He shook it. I had about as long as it takes to find another pen. #250
@choice #251
* [-2] "It's me. I'm the signal. I do it for a hobby." #252
  Inspector: Do you? What's the wavelength? #253
  Itsuki: ...Medium. #254
  Sayo (angry): He is not the signal. He could not be the signal if he were struck by lightning. Amagai, I will not have false figures entered on my behalf. #255
  Sayo (angry): There is one person scrubbing baths already. #256
  Inspector: Well, that's one eliminated. It's a start. #257
* [+5] "Is your ferry the two o'clock?" #258
  Inspector: It is, why? #259
  Itsuki: Tokiwa, will he need boots? #260
  Sayo (neutral): The official forecast has the pier dry at two. I would stand on the second bollard from the hut, and hold your case up. #261
  He looked down at his shoes. They were suede, and had a white line round them from last time. #262
  Inspector: Nobody's ever told me that before it happened. #263
* [0] Knock the tin of pins off the desk. #264
  It went beautifully. All three of us spent four minutes on our hands and knees. #265
  Sayo (angry): There are only thirty-one. #266
  Inspector: I'm so sorry. It was in my mouth before I thought. #267
  It had put things off, but he'd found another pen under the radiator. #268
@end
He held the pen over the form for a moment. #269
Inspector: Here's my question, then. Is there, at this moment, any transmitting apparatus inside this building? #270
Sayo (surprised): Inside this building. #271
Inspector: At this moment. #272
Sayo (neutral): No. #273
Inspector: There. That's what I'm sent to ask. It's a badly drafted form, I've often said so. #274
Inspector: My mother's a Pisces. She's on the other island, she gets it quite clearly on a wet night. She moved her hens in June. #275
He blew his nose. #276
Inspector: They'll go on taking it off, you know. They'd take it off a typhoon. Now, I'm to watch a dive, if it's no trouble. I'm told there's a biscuit. #277

== second-dive
@bg sounder-hall lit
@music shallows
@ambience hum
Sayo (neutral): He read the appendix. #278
She said it to the roof, lying in the cradle. She had been saying it at intervals since the chart room. #279
Sayo (neutral): Number? #280
Itsuki: Five. The shoulders sting. #281
Sayo (sad): It is salt water. I shall add that on. #282
@sfx dive
@bg black
@hide all
@ambience underwater
@synchro
I'd had half an idea that I would find the place wrecked, after Friday. But I came down toward it through the dark, and all the lamps were lit. #283
@depth 1
@bg sea-library shallows
@music shallows
There was a trestle table in the lobby, with a pot of paste on it. She was working her way through a stack of Official Forecasts with a brush. #284
Sayo (neutral): Errata. You may do the pressing down. #285
Each slip was the size of a bus ticket. "For 1.67, read 1.82." She pasted, I leaned, and she put it on the finished pile, which went up through the ice. #286
Itsuki: Do you do all of them? #287
Sayo (neutral): Everything that has gone out wrong with my initials on it. It is restful. Nobody reads them, but the book lies flatter. #288
After a dozen or so I noticed that they weren't all tides. #289
"For 'I have had supper', read 'I have had a cracker'." That went into the thirteenth of July. #290
"For 'The instruments are unharmed', read 'It was me'." She used a lot of paste on that one, and it still curled. #291
Itsuki: Should I be seeing these? #292
Sayo (neutral): This is the public counter. They are all available on request. It is not my fault if there is no demand. #293
I pressed down the next without looking, to show that I could. She waited. She moved it a little nearer to my side of the table. #294
Sayo (neutral): That one is not straight. You had better check it. #295
"For 'satisfactory instrument', read", it said, and then there was a blank, with a lot of rubbing-out. #296
Itsuki: It's not finished. #297
Sayo (blush): I know that the original is wrong. That is sufficient for a slip. The correction can follow in a later edition. #298
Itsuki: When's that coming out? #299
Sayo (neutral): We have had difficulties with the printer. #300
In the corner of the lobby, roped off like something in a museum, there was a wooden tub half full of harbour. #301
Every so often, when she thought I was busy pressing, she glanced across at it, and her shoulders gave one small jump. #302
@depth 2
@bg sea-library shelf
@music shelf
I sank past the lobby and landed in a part of the stacks where somebody had put a kitchen table. #303
It had two chairs, and two places laid. On one plate was a piece of toast with one bite gone, under a glass dome, furred with frost. #304
Sayo (sad): Do not lean on that. It is the thirty-first of August. #305
Itsuki: Whose is the toast? #306
Sayo (neutral): She was called in early, because of the storm. She said that she would finish it later, and she did not say things that were not so. #307
There was a menu propped against the teapot, from the noodle shop. It had been corrected in green ink. So had the cereal packet, and the calendar. #308
So had a birthday card, in a child's writing. "To the best mother in the world." A green line, and in the margin, "Sample size?" #309
Itsuki: Ouch. #310
Sayo (surprised): Why? Turn it over. #311
On the back, in the same green, very small: "Result nevertheless gratefully accepted." #312
Sayo (smile): I was seven. It was my first publication. #313
She sat down in the smaller chair. It took her a moment to get her knees under. #314
Sayo (neutral): We had a game at breakfast. She would ask me something that nobody could know. How many fish are looking at the Ring. What the Director weighs in the bath. #315
Sayo (neutral): I had until she finished buttering. If the true figure could conceivably lie within my range, I was given the crust. #316
Itsuki: Was that good? #317
Sayo (neutral): It was the highest award that there was. #318
Itsuki: Who do you play it with now? #319
Sayo (sad): I set them for myself. But I can always see them coming. #320
I stood behind the big chair, being careful not to touch it, and cleared my throat. #321
Itsuki: Go on, then. How many fish? #322
Sayo (tearful): Between nine and fourteen thousand. #323
She straightened the dome, which was straight. #324
Sayo (sad): You did it too kindly. She used to bark it. But thank you. #325
@depth 3
@bg sea-library trench
@music trench
I went down past the lit floors to where the shelves lean together overhead, and followed a noise. #326
It was coming from a packing case, roped and nailed and stencilled NOT WANTED ON VOYAGE. Something inside it was honking. #327
Sayo was sitting on the lid. #328
Sayo (angry): It got out on Monday. I have had the greatest difficulty. #329
The case bucked. She rose a few centimetres, with dignity, and came down again. #330
Itsuki: Why does it have to be in there? #331
Sayo (neutral): It was eighty-one seconds. In the tub. I have checked it against the commentary. #332
Sayo (sad): For eighty-one seconds I did not think about her at all. #333
Itsuki: That's not very long. #334
Sayo (tearful): It is the longest that there has been. I do it in my sleep. I did it throughout my appendix. #335
Sayo (sad): Nobody else believes that she is there, you see. So if I stop, then for that time there is nobody. I have always felt that she might go out. #336
Itsuki: Like a pilot light. #337
Sayo (sad): It is not a scientific view. That is why it is kept down here. #338
There were other cases behind her, stacked up into the dark. I could read some of the stencils. SINGING. BEING CARRIED. SECOND HELPINGS. #339
A new one stood open near the front, with straw in it, and no stencil yet. It was about a hundred and seventy-three centimetres long. #340
I didn't mention that. #341
Itsuki: I was thinking about her. In the tub. #342
Sayo (surprised): You were not. #343
Itsuki: When we hit the bottom. I thought, I wish whoever it is down there could hear this. #344
Sayo (surprised): For how long? #345
Itsuki: Most of it. Say a minute. #346
Sayo (tearful): Then it was covered. There was only a gap of twenty-one seconds. #347
Itsuki: I could do Mondays regularly, if you wanted a rota. #348
She didn't answer. But she shifted her weight, and one corner of the lid came up, and something small got out and went honking away among the shelves. #349
@end
@bg sea-library shallows
@music the-quiet
@hide all
I fetched Monday from the right-hand side. On the way out I looked in at the hole, which had got to the size of a well. #350
The reading was going on down there as usual. Then it broke off, and I had that feeling of the doorpost again. #351
Voice: ...Shoulders. #352
Itsuki: They're fine. It's only where the straps were. #353
Voice: One point two metres, falling. ...Iodine. #354
@sfx paper
Two slips of paper went up that time, one from each cuff. I watched them go. I was getting quite good at not grabbing. #355

== the-bollard
@bg pier noon
@music ferry-weather
@ambience sea
We saw the Inspector off at two. #478
The Official Forecast was pinned up on the ticket hut, promising a dry pier, with the sea just beginning to lap at the drawing pins. #501
Eight passengers were standing in it with their shoes in their hands. The three who were Pisces had brought boots. #479
He was up on the second bollard, holding his case over his head, perfectly dry. #480
Inspector: Look at that. Right up to the rust mark. Twenty-six years I've been in Tides, and I've never once stopped to watch one. #481
Sayo (neutral): It will turn in four minutes. You may then step across to the plank. #482
Inspector: Miss Tokiwa, there's a desk going in our office. I'd put in a word. I'm not much good, you see. I know it's wrong, and I go home and tell my mother. #483
Inspector: It wants somebody who'd go on saying it. You'd be in the same room as the man who does the fifteen. #519
Sayo (surprised): In person? #484
Inspector: He sits by the radiator. He's not a bad man. He's got two girls. I don't think he's ever seen it come over a pier. #485
I saw her see it. A mainland, a lift, a man by a radiator to be gone at daily for as long as it took. She'd have had the Ring raised by spring. #486
Sayo (sad): It is the nicest offer that I have ever had. But I cannot be away from the island at four o'clock. #487
Inspector: Which day? #488
Sayo (neutral): Any. #489
He didn't ask. He said that he would keep the desk empty as long as he could, by putting things on it, and stepped across to the plank. #490
Inspector: Do go on writing, won't you? I know it's only the card you get. I do pick out the stamp myself. #520
She had no reply ready. She lifted one hand as far as her shoulder, and was still holding it there when the boat had turned. #521
Itsuki: Have you ever been? To the mainland? #491
Sayo (neutral): The conference was here. I have been as far as the lighthouse. #492
Sayo (neutral): You need not make that face. I have the whole Pacific twice a week. Very few people of my age have travelled so much. #493
Itsuki: What happens at four o'clock? #504
Sayo (neutral): I have an appointment. What is it like, where you live? You need not make it interesting. #505
Itsuki: There's a bypass. There's a shop that only sells blinds. You can walk all day in one direction and not come back to where you started. #506
Sayo (surprised): How does one know when to stop? #507
Itsuki: You get tired, and there's a bus. #508
Sayo (sad): A bus. I have seen diagrams. #509
Itsuki: I was glad when you said no. Sorry. It was only for a second. #510
Sayo (blush): It was nearer three. You let go of the railing. #511
She watched the ferry all the way out, though, and told me its speed. #494

== fog
@date 24 July
@bg shrine-hill night
@music nineteen-minutes
@ambience crickets
The battery in the drum store has to be changed every other night. On Friday we went up with it through a fog so thick that the steps arrived one at a time. #356
It stopped just below the shrine. We climbed out through the top of it, and there was the tower, and nothing else in the world. #357
We were an hour early. Neither of us had remarked on it when she set the time. #358
@show sayo neutral
@if b3_duck
  She had brought the duck. She stood it on the step between us, and said that it was twenty-four degrees, and therefore twenty-two. #359
@elif b3_rosette
  When she sat down her coat fell open, and I saw that GOOD EFFORT had been moved to the clean one. #360
@end
She dusted the step below hers with a sheet of graph paper, and pointed to it. #361
Sayo (neutral): Take off your shirt. #362
Itsuki: Sorry? #363
Sayo (blush): Lower it. To the extent of the injury. I have been told to put iodine on you, and it is the first instruction that I have had in seven years. #364
I'd given her the two words on Thursday, as soon as the Inspector had gone. She had been to the chemist and bought the litre size. #365
It stung abominably. She did it in parallel strokes, and blew on each one, and I don't think she knew that she was blowing. #366
I knew. I could have drawn a map of it. I found myself wishing that the transmitter had been heavier. #512
Sayo (sad): Three words in three weeks, and all of them about you. #367
Itsuki: I'm the only one who goes by. #368
Sayo (neutral): I am not jealous. I am merely noting the distribution. #369
@music off
@sfx crossing-bell
It came from under the fog, away to the left, where there's nothing but water. A flat, cheerful, everyday clanging, the sound of a tram about to cross a road. #370
It rang nine times. #371
Sayo (surprised): That is the Low Quarter crossing. It has been standing in the sea since I was twelve. There is no current to it. #372
Itsuki: What time is it? #373
Sayo (sad): Five to midnight. It would be. #374
The cotton wool had stopped against my shoulder. I got out the pocket radio, and we waited for the hour, and for once she didn't say what she thought of it. #375
@sfx radio-tune
There was no signature tune. There was just somebody breathing, close to the microphone. #376
@quote
Noemi: I heard you, Grandpa. Same time next week? #377
@music low-quarter
Then a record, started in the middle. #378
Sayo (sad): He kept the siren. He was the only one who died. #379
Itsuki: What do you think it was? #380
Sayo (neutral): It has not been determined. #513
Itsuki: You could just say "I don't know". I've never once heard you. #514
Sayo (neutral): Nor will you. My mother banned it at breakfast when I was four. She said that it was where thinking went to lie down. One gives a range instead. #515
Itsuki: You haven't said it for fifteen years? #516
Sayo (sad): It is the only rule of hers that I am still in a position to keep. #517
Itsuki: Give me a range, then. #518
Sayo (neutral): I can think of three explanations, and she is not to be told any of them. #381
Itsuki: I thought you couldn't leave an error alone. #382
Sayo (sad): I am sitting on a hill, applying iodine on the advice of a tide table. I am not well placed. #383
@echo stamps sayo
  @show sayo sad
  Tomorrow's was written already. It was about the Inspector's shoes, and she had been pleased with it. It would have to wait. #384
  "Dear Slack Water. I do not believe in ghosts, and I also have someone who gets in touch. I find that the two can be kept in the same house." #385
  "Wrap up warmly if you go out to listen." No. Too much. She would be recognised by the concern. #386
  She would put it in anyway. It was only a stamp. #387
@end
She did the other shoulder. Then she screwed the cap back on, and took a long roll of paper out of her sleeve, and held the torch in her teeth to unroll it. #388
Sayo (neutral): I was not going to show you this until I had more. It is the trace of Thursday's dive. This line is me. The untidy one is you. #389
Itsuki: What's the fuzz along the bottom? #390
Sayo (neutral): Noise. It has been on every trace since the machine was restarted. We subtract it. I have subtracted it myself, twice a week, for four years. #391
Sayo (neutral): You told me when she spoke, to within a few seconds. So I went and looked at what I had been throwing away. #392
She put her fingernail under the place. The fuzz ran along, ran along, and stood up in two small spikes. #393
Sayo (sad): "Shoulders." "Iodine." #394
Sayo (tearful): There are three people on this chart, Amagai. There always have been. I have been filing her under Interference. #395
I held the end of the paper so that it wouldn't roll up. #396
Itsuki: This is the question. It's after midnight, so it's Saturday's. Who is she? #397
I knew, of course. She knew that I knew. But there's knowing and there's being told, and she has always been strict about the difference. #398
Sayo (neutral): I should like to answer that one properly, and it cannot be done here. May I owe it to you? #399
Itsuki: They don't accumulate. #400
Sayo (sad): I am asking for an exception. Visiting hours are from four until five. It will take me about a week to get used to the idea. #401
Sayo (neutral): You will need a shirt with a collar. #402
