@ids 538
@title Borrowed Time #1
@recap The perfect burglary went wrong at every step, but Sayo and Itsuki got away with a dive log that they cannot read. She lost her mother's stopped watch in the archive, and next morning it was on her desk, going. #2

== the-plan
@date 2 August
@bg chart-room night
@music three-burglars
@ambience crickets
The plan for stealing the Sounder's log had thirty-six steps, and an index. #3
She had built the ground floor of the Institute out of index cards, at one to fifty, with doors that opened. Two caramels stood outside it in the road. #4
Sayo (neutral): This is me. The one that has been under the radiator is you. #5
Itsuki: Who's the pencil sharpener? #6
Sayo (neutral): Mr Abe. At half past seven on Saturday the first rocket goes up, and he goes up after it. #7
She put the sharpener on top of the desk lamp. #8
Sayo (neutral): At eight we enter by the boiler room, of which I shall have left the window unlatched. Steps one to four. #9
Itsuki: You've got a key to the front door. You work here. #10
Sayo (angry): If I use my key, then it is a member of staff. I want it to be a burglar. #11
Sayo (neutral): Five to nine, we proceed to this room, in silence. Ten, I pick the lock of the steel door. #12
Itsuki: Can you pick locks? #13
Sayo (neutral): I have ordered the book. #14
Sayo (neutral): Eleven to twenty. I mount the stepladder, which you will have brought, and exchange the cartridge for a bar of soap of the same weight. #15
Sayo (neutral): The noisy steps are timed to coincide with the larger fireworks. I have obtained the programme. The door is during Golden Willow. #16
Itsuki: What's twenty-nine? It just says "Contingency". #17
Sayo (neutral): That is two minutes in which anything may happen. #18
Itsuki: What if it happens during one of the others? #19
Sayo (neutral): Then it will have to wait. #20
The steel door was about four metres from where we were sitting. It's at the back of the chart room, behind the map chests. She hangs her umbrella on it. #21
Itsuki: What else is in there? #22
Sayo (sad): Everything from that night. He went round the island with a wheelbarrow, the next morning, before the mainland came. He took the log out of every machine. #23
Sayo (neutral): Then he wrote three findings, of one sentence each, and had a door put on. #24
Itsuki: And you've sat next to it for four years. #25
Sayo (neutral): I asked for this room. I said that I liked the light. #26
The chart room faces a wall. #27
Itsuki: Why haven't you done it before? There's been fireworks every year. #28
Sayo (neutral): Step twelve requires somebody to hold the ladder. #29
She said it without any self-pity at all. She'd had the other thirty-five since she was sixteen. #30
Sayo (neutral): Now, I should like you to find fault with it. I have been over it so often that I can no longer see it. Take as long as you need. #31
@choice #32
* [-2] "It's perfect. I can't see how anything could go wrong." #33
  Sayo (sad): Oh, dear. #34
  Itsuki: That was praise. #35
  Sayo (sad): I asked you to look for holes, and you have looked at me. Now it has been checked by nobody, and I shall feel as if it had. #36
* [+5] "Where's the crab?" #37
  She looked at the model. She looked under it. #38
  Sayo (surprised): I have done it again. #39
  Itsuki: He'll come. He comes to everything. #40
  Sayo (smile): He shall be shut in Mrs Oda's porch with a canteen of cutlery. That is step nought. You are developing a real gift for disaster. #41
* [0] "Do I have to be the one from under the radiator?" #42
  Sayo (neutral): It leans to the left. It was an obvious piece of casting. #43
  Itsuki: It's got fluff on it. #44
  Sayo (neutral): That is the tuft. #45
@end
Sayo (neutral): There remains the question of why we should both leave the quay at ten to eight, in the middle of the fireworks, and go off together into the dark. #46
Sayo (neutral): I have been through the possible reasons, and there is only one that nobody would investigate. #47
She moved the two caramels until their wrappers touched. #48
Sayo (blush): It would have to be established beforehand. I have allowed Wednesday afternoon. #49
Itsuki: You mean we pretend to be going out. #503
Sayo (angry): I have just gone to some trouble not to say that. #504

== monday
@date 3 August
@bg crank-room day
@music the-quiet
@ambience cicadas
She had said that she would tell Koharu about the blackout on Monday. It was no longer safe to, but it was written down, so on Monday we went. #50
I had never been inside Gate Nine. There was a workbench, something chest high under a tarpaulin, and an iron hatch in the floor. #51
I went round the hatch. There was plenty of room to walk over it, but I went round, along the wall, with my back to the bricks. #52
@show koharu neutral
Koharu had eighty or ninety little black things laid out on the bench in rows, and was cutting one in half with a hacksaw. #53
Koharu (neutral): If it's oranges, put them with the others. #54
Sayo (neutral): It is not oranges. How is your toe? #55
Koharu (neutral): Black. Look at this, you're clever. That's a track sensor. It's cooked from the middle out. They all are, three thousand of them. #56
Koharu (angry): There's no power to them. There's never any power to them, they're ears. You can't stop a gate with ears. #57
Sayo (sad): It would be very unusual. #58
Koharu (angry): They're saying rust. On my gate. #59
She threw the halves in a bucket and picked up another. #60
Koharu (sad): They go to your machine. That's the only place they go. You were in it. #61
Sayo (neutral): One remembers very little. #62
Koharu (sad): I skipped the brake, Tokiwa. I ticked the box and I never looked. I was stood there watching it come and I thought, well, that's fair. #63
Koharu (angry): And then somebody let me off. I don't like it. I want to know who I owe. #64
Sayo took a small step back. She had thought that she was the only person on the island who talked like that. #65
She could have told her: my mother, and it cost a year. And Koharu would have picked that up, with the ceilings and the cable, and carried it till she dropped. #66
Sayo (neutral): I have been into it thoroughly, and I can tell you that there is no charge. #67
Koharu (surprised): What's that supposed to mean? #68
Sayo (neutral): That it has been put to another account. #69
Koharu (angry): Is that a joke? Mainland, is that one of her jokes? #70
Itsuki: She hasn't got any. They just happen near her. #71
Sayo (sad): There was another matter. It concerns the seventeenth of July. #72
Koharu (neutral): I did your pen for that. What's gone now? Is it the umbrella? Give it here. #73
Sayo (sad): No. It is that I... #74
It was very hot in there. A fly was walking round the top of the tarpaulin. #75
If she said it, Koharu would have to tell Mrs Oda, to get off the baths. It would be at the Director by lunch. And Saturday needed someone to unlatch a window. #76
I watched her get to the bottom of that column. #77
Sayo (sad): I think that you need not do the ceilings. Mrs Oda does not look up. She has a neck. #78
Koharu (neutral): That's it? You walked out here for that? #79
Sayo (sad): That appears to be it. #80
Koharu (neutral): Huh. Well. I might skip Fuji. #81
@hide koharu
@bg wall-walk noon
@ambience sea
Outside, she walked as far as the first lamp post and stood with her face almost touching it. #82
Sayo (sad): That is twice. Once may be an outlier. #83
Itsuki: You did spare her the other thing. #84
Sayo (sad): Yes. I kept one thing from her out of kindness and one out of cowardice, and they felt exactly alike going down. #85
Sayo (neutral): Why did you walk round the hatch? #86
Itsuki: Did I? #87
Sayo (neutral): You gave it a metre and a half. You give the goose only one. #88

== shoe-lockers
@date 4 August
@bg bathhouse night
@music spoon-thief
@ambience crickets
The book came on Tuesday. It was called Locks for Pleasure, and she got through it on the walk from the post office. #472
The only locks on the island that nobody would miss were the bathhouse shoe lockers. We started at closing time, with the lamp turned down. #473
Sayo (neutral): There are five pins. Real ones. One leans on the barrel very slightly, and asks each in turn whether it is the one that is holding things up. #474
Itsuki: And it tells you? #475
Sayo (neutral): It goes stiff and says that nothing is the matter. That is how one knows. #476
Number one took her fifty minutes, and contained a clog. By number twelve she was down to six minutes and had bitten through a hairpin. #477
Number twenty-three wouldn't go. She went at it until her fingers slipped, and wiped them, and went at it again. It got to be two in the morning. #478
Sayo (angry): It is the same as the others. It is mass-produced. There is no reason for it. #479
Sayo (tearful): Twenty-seven days, and I am being defied by a box for a sandal. #480
There was blood on the hairpin. She had been leaning harder and harder for about an hour. #481
@choice #482
* [+5] "What does the book say about leaning?" #483
  Sayo (angry): That beginners use too much, and bind the very pin that they are trying to... #484
  She took her hands away, and looked at them. She shook them out from the wrists, and went back in, hardly touching it. #485
  Sayo (surprised): Oh. #486
  Sayo (neutral): You are not to draw any general conclusion from that. #487
* [-2] "Give it here. Let me have a go, you're worn out." #488
  I had it open in ten seconds, by pure accident. I've seldom been so sorry about anything. #489
  Sayo (sad): Thank you. Now I know that it can be done by somebody who is not going to be doing it. #490
  She locked it again, and started from the beginning. #491
* [0] "Skip it. There's another seventeen to practise on." #492
  Sayo (neutral): I should know that it was there. #493
  She did go on to twenty-four. But she kept glancing back, and at about three she crept up on it from the side, and it gave. #494
@end
There was a pair of plimsolls in it, a child's, grey with dust. The laces had been tied left-handed, and never undone, just trodden out of. #495
They were about the size that a boy of ten would take. The left heel was worn down on the outside. #505
Sayo (surprised): He veered. #506
Itsuki: Lots of people veer. #507
She looked at my feet. I put one behind the other. #508
Oda (sad): That one's taken. #496
She was on the stairs in her hairnet. She came down and shut it, and stood with her hand flat on the little door. #497
Itsuki: Whose are they? #509
Oda (sad): A customer's. He went home in his wellingtons one night, and he's not been in to collect. I don't throw out what's been paid for. #510
Oda (angry): And if you're going to burgle me, do number thirty. I lost the key in the spring and it's got my good slippers in. #498

== establishing
@date 5 August
@bg high-street noon
@music spoon-thief
@ambience cicadas
On Wednesday at two I reported to the tram stop to be courted. #89
She'd been to the library again. She had read nine novels, and made a table. #90
Sayo (neutral): In seven of them it begins with a misunderstanding, and in two he is a duke. We have not time for either. I propose to go straight to being seen. #91
Itsuki: What do I do? #92
Sayo (neutral): Walk beside me at less than the efficient speed. From time to time, point at something. I shall look at it as though it were interesting. #93
We set off up the high street like two people carrying a sheet of glass. #94
I pointed at a drain. She looked at it. #95
Sayo (surprised): That is actually a very good drain. #96
Itsuki: Don't get distracted. #97
Sayo (neutral): At the chemist's I am going to laugh at something that you have said. Please say something, so that it does not look sinister. #98
Itsuki: Corn plasters are two for one. #99
Sayo (neutral): Ha, ha. You are incorrigible. #100
A man on a ladder turned round to see if she needed help. #101
Sayo (neutral): It is going well. Now there is to be one ice with two spoons, and then between the fish shop and the postbox we shall hold hands. It is thirty metres. #102
Mr Tamura gave us the two spoons, and then had to go and lie down among the crates. She ruled a line across the top of the ice, and we each kept to our side. #103
Sayo (neutral): You are supposed to gaze. #104
Itsuki: I am gazing. #105
Sayo (neutral): You are looking at my ear. #106
Itsuki: I'm working my way in. #107
Sayo (neutral): In the novels he tells her that she is not like other girls. I do not see how he can know, on the numbers. But you had better say something of the kind. #108
Sayo (neutral): Loudly, please. Mrs Nagi is at the limit of her range. #109
@choice #110
* [0] "YOUR EYES ARE LIKE TWO LIMPID POOLS." #111
  Sayo (neutral): THANK YOU. YOURS ARE ALSO A PAIR. #112
  Nagi: What's he say? Limpets? #113
  Sayo (neutral): That will do. It need not be understood, so long as it is overheard. #114
* [-2] "You're the most beautiful girl in the whole world." #115
  Sayo (neutral): Sample size? #116
  Itsuki: It's for the cover. #117
  Sayo (sad): I know that it is. I had not expected it to be so easy for you to say. It rather takes the value off the other things. #118
* [+5] "You blow on the iodine." #119
  I'd forgotten to do it loudly. #120
  Sayo (surprised): I do not. #121
  Itsuki: Every stripe. You did the fox's paw, too, where we chipped it. #122
  Sayo (blush): That is no use at all. Nobody heard, and it is not a compliment, it is an observation. #123
  She went over the line into my half of the ice, and didn't notice for three spoonfuls. #124
@end
@music significant-figures
Then we were at the fish shop, and there was nothing for it. #125
Sayo (neutral): I shall count you in. Three. Two. One. #126
I'd had her hand under my head three mornings a week since July. I thought I knew it. It turns out that the front is completely different. #127
Neither of us pointed at anything. I remember a cat, and a sign about rabies. #128
I remember that the watch was loose on her, and kept sliding down and knocking on my wrist. #499
Sayo (neutral): Your pulse is a hundred and four. #129
Itsuki: I think that one's yours. #130
Sayo (blush): It is difficult to separate the signals. #131
After a bit I noticed that the road had started going uphill, and that there were trees. #132
@bg shrine-hill sunset
Itsuki: Wasn't it supposed to be the postbox? #133
She looked back. It was a small red dot. #134
Sayo (surprised): That is four hundred metres. #135
Itsuki: Somebody's added a nought. #136
Sayo (blush): That would be three hundred. It is worse than a nought. #137
She let go, and looked at the hand, and put it away in her pocket. #138
Sayo (neutral): Well. I think that we may regard it as established. #139
Itsuki: Should we do it again tomorrow? In case anyone missed it? #511
Sayo (neutral): Nobody missed it. #512
Itsuki: No. #513
Sayo (blush): Mr Hirano may have been facing the other way. I shall make enquiries. #514
I walked home by myself. I'd been pretending all afternoon, and I couldn't find the place where I had had to make anything up. #515
@hide sayo
@bg bathhouse night
@music bathhouse-rules
@ambience crickets
When I got in, Mrs Oda had a length of dark blue cotton spread over the whole front room, and her mouth full of actual pins. #140
Itsuki: I suppose you've heard. #141
Oda (neutral): Heard what? That you've been walking about like a pair of hat stands, shouting? #142
Oda (neutral): The whole town's had you two down as settled since the tub. Now they think you must have quarrelled. #143
Oda (smile): This was her mother's. I've had it in camphor. Tell her it's to be collected Saturday, and it's not a present, it's taking up room. #144

== third-dive
@date 6 August
@bg sounder-hall lit
@music shallows
@ambience hum
The Director had stopped coming to the dives. He sent a technician, and a note each time saying that he was at a gate. #145
Somebody had put a second padlock on the glass case. #146
Sayo (neutral): You are not to speak to her. Not even good morning. If she begins a word, you are to put your fingers in your ears and hum. #147
Itsuki: I know. #148
Sayo (neutral): At a day a word, she has twenty-five left. It is less than a postcard. #149
She lay back and crossed her hands over the watch. She never takes it off for the pool. It's past being harmed, she says. #150
Sayo (neutral): Number? #151
Itsuki: Two. #152
That was for the water. I had another one for the roll call, by then, and it was higher. #153
@sfx dive
@bg black
@hide all
@ambience underwater
@synchro
The travel poster had been taken down. I could see the four pinholes from a long way up. #154
@depth 1
@bg sea-library shallows
@music shallows
The lobby was full of Sayos. #155
One was climbing in at a window that stood by itself in the middle of the floor. One was kneeling at a lock. One was going up a ladder, over and over. #156
Sayo (neutral): Do not mind them. They are rehearsing. I have had them at it day and night since Sunday. #157
The real one was at the desk, with a megaphone. #158
Itsuki: Is there one of me? #159
Sayo (neutral): By the hat stand. #160
He was holding the ladder. He was a good deal taller than I am, with a jaw, and he was looking keenly into the distance. #161
Itsuki: That's not very accurate. #162
Sayo (blush): It is only a working model. It was correct when I made it. It seems to have drifted. #163
Itsuki: You measured me. #164
Sayo (angry): I am aware of that. I put him back to one hundred and seventy-one point five every morning, and by lunchtime he has done it again. #165
The other me said something in a low, amused voice, and the Sayo on the ladder dropped the soap. #166
Sayo (angry): From the top, please! And he is not to have lines! #167
They all trudged back to the window. I noticed that whenever they got to the end, with the cartridge safely out, they simply stopped. #168
Itsuki: What happens after thirty-six? #169
Sayo (neutral): We return to the quay separately. #170
Itsuki: The fireworks go on until nine. There'd be half an hour left. #171
Sayo (neutral): I have never seen them. I am generally here, noting the effect on the barometer. #172
Itsuki: We'd have to watch a bit. For the cover. #173
She tapped the megaphone against her teeth. #174
Sayo (neutral): It would be suspicious not to. #175
When I looked back from the door, two more had been set up in a corner, behind a screen. They weren't doing anything. They were sitting on a box, looking up. #176
@depth 2
@bg sea-library shelf
@music shelf
On the Shelf it was ticking. I'd never heard a clock in there before. #177
She was sitting on the floor between two bookcases with a shoebox on her knees, and the ticking was coming from the box. #178
Sayo (sad): It is only the sound. I kept it when the watch stopped. I do not take it out often, in case it wears. #179
Itsuki: Can I listen? #180
She moved over. It was quick and light, with a tiny limp in it, every fifth beat. #181
Sayo (neutral): She dropped it in a rock pool before I was born. It has had that ever since. #182
Sayo (neutral): She was not a person who picked one up. I do not say it as a complaint. She did not see what it achieved. #183
Sayo (sad): But when I could not sleep she would come and sit by the bed and mark papers. And she would put her left arm down on the pillow, to keep it out of the way. #184
Itsuki: Out of the way of what? #185
Sayo (sad): That is what I have since wondered. There was plenty of room on her other side. #186
Sayo (smile): It was about here. I could feel the hairs on her wrist. She would keep it there for two hours, and mark with the papers on her knee, very badly. #187
Sayo (neutral): In the morning she could not lift the teapot. She said that it was a draught. #188
The box ticked, and limped, and ticked. #189
Itsuki: Do you sleep now? #190
Sayo (neutral): I lie in the correct position. #191
I leave my own watch with my trousers. I looked at my wrist, which had nothing on it but a goose bite, and put it down on the shelf next to her head. #192
Itsuki: It's just to keep it out of the way. #193
Sayo (blush): It does not tick. #194
Itsuki: It does a bit, if you get close. #195
She went into the question thoroughly. Then I felt her ear, small and very cold. #196
Sayo (sad): It is very irregular. #197
Itsuki: It isn't usually. #198
We used six of the nine minutes like that. Up in the hall, the technician noted that the sea had been unusually calm. #199
@depth 3
@bg sea-library trench
@music trench
At the bottom there was a folded towel lying on the ice, all by itself, under a light. #200
A little girl in a wet school skirt was standing in front of it with her back to me. Sayo stood a few paces off, with her arms folded. #201
Sayo (angry): Watch her. She does it every time. #202
There was a watch on the towel. The girl picked it up. She got her thumbnail behind the crown, and pulled, and the second hand stopped. #203
Then it was on the towel again, going, and she picked it up. #204
Sayo (angry): She thinks that if it does not get any later, it will not have been very long ago. She thinks that it can still be put back. #205
Sayo (angry): She has been top in science for five years. #206
Itsuki: She's a child. #207
Sayo (angry): She is the eldest in her class, and she knows perfectly well what a watch is. #208
Itsuki: What's she just done? Before this? #209
Sayo (sad): That is in the next room. We are not going in there. #210
The girl picked it up. Her hands were so cold that it took her three goes. #211
Itsuki: Do you ever talk to her? #212
Sayo (neutral): I tell her the running total. #213
Itsuki: Has anyone given her the towel? #214
Sayo (surprised): It is Mother's towel. #215
Itsuki: She's soaked. She's been soaked for seven years. #216
Sayo (angry): She does not deserve to be dry. #217
It rang round the shelves. I don't think she had known that she thought so. Down there, she finds things out at the same time as I do. #218
I didn't go and do it. It wasn't mine to do. I only stood where I was, being somebody who had heard. #219
The girl picked up the watch. The girl picked up the watch. #220
Sayo (tearful): She will catch cold, and then she will be no use to anybody. #221
She did it at arm's length, and roughly, at first. She did the hair, and behind the ears. #222
The girl didn't look round. But she leaned, very slightly, into the rubbing. #223
@end
@bg sea-library shallows
@music the-quiet
@hide all
I tiptoed past the hole with Monday under my arm. It had taken the cone by then, and two of the bookcases. #224
The tides were still coming up out of it, about as loud as a pencil. #225
@sfx paper
Three slips, that day. One of them turned over as it went by my face, and I saw a bit of a desk, and some sun, and a protractor. #226
Number fourteen. I'd been hoping to keep that one. #227

== mr-abe
@date 7 August
@bg sounder-hall lit
@music spoon-thief
@ambience hum
On Friday evening, with twenty-five hours to go, we passed Mr Abe's cubbyhole and saw the deckchair in the wastepaper basket. #228
Guard: Oh, it's you, Miss Tokiwa. No, I shan't be going up this year. No. I thought I wouldn't. #229
Sayo (surprised): You have gone up for nineteen years. #230
Guard: Yes, well. That was before. I went off in that boat, you see, and all the lights went out. I shouldn't have gone. I knew it wasn't my birthday. #231
Guard: And your mum on that machine, in the clinic. I keep thinking, what if the battery had been flat? I think about it when I'm doing my round. #518
Guard: So I'll be sat outside your chart room, seven till morning. I've got some cotton wool. I shan't hear a thing. #232
He had pictures of fireworks all round the walls, cut out of magazines, with their names and birthdays underneath. #233
Guard: It's a Triple Crown Chrysanthemum this year. Twenty past eight. It's got a changing pistil. Well, it's only a firework. #234
She took me behind a pillar. #235
Sayo (sad): It is the blackout again. I keep thinking that I have come to the end of it. #236
Itsuki: Is there a step for it? #237
Sayo (neutral): There is a sleeping draught in Appendix B, but I was never happy with it. Or I could tell him that the Director wishes the roof guarded. #238
Itsuki: Does he? #239
Sayo (sad): He would not wish it stolen. #240
She looked round the pillar. Mr Abe was trying the cotton wool for size. #241
Sayo (sad): I am so tired of being accurate at people. Wait here. #242
She went back and stood in front of the cubbyhole with her hands behind her. #243
Sayo (neutral): Mr Abe. It was I who sent you round the harbour. I wanted you out of the building, for a reason of my own. And I had tested that battery three times. #244
Guard: Had you? Three times? So she was all right? She'd have been all right whatever I did? #245
Sayo (sad): For two hours and five minutes. I could have told you so three weeks ago. It did not occur to me that anybody else was lying awake about her. #246
Guard: And would you be wanting me out of the way tomorrow, at all? #247
Sayo (sad): Yes. Very much. #248
I put my head in my hands. #249
Guard: Is it anything that'll hurt the building? #250
Sayo (neutral): It will be lighter by ninety grams, and then heavier by some soap. #251
He thought about it. He took out one piece of cotton wool, and looked at it. #252
Guard: She always said good evening, your mum. Every night. I was on the door, you know, when it happened. I held it open for the barrow. #253
Sayo (surprised): What barrow? #254
Guard: Oh, dear. No. I never said that. I do my round at a quarter to nine, Miss Tokiwa. I'll have to report what I find. A quarter to nine, that is. #255
He got the deckchair out of the basket and began picking the pencil shavings off it. #256
She came back to the pillar, not walking quite straight. #257
Sayo (surprised): I simply told him. It took half a minute. Appendix B is fourteen pages. #258
Itsuki: You could try it on other people. #259
Sayo (sad): Mr Abe has nothing that I cannot bear to lose. Do not generalise from one guard. #260

== the-quay
@date 8 August
@bg quay fireworks
@outfit sayo festival
@music lanterns
@ambience crowd
@sfx firework
The first rocket went up at half past seven exactly, and three thousand people said "Oh". #261
I was by the goldfish stall in Mr Oda's summer kimono and a pair of quiet shoes. The stepladder was down the back of the kimono. I'd been told to look natural. #262
Somebody in dark blue had been standing next to me for a while, and I had moved over to give her room. #263
Sayo (neutral): You are looking for me over my own head. #264
@show sayo blush
Without the white coat she had no edges. The cotton smelled of camphor, and had been shortened by a hand's length, in tiny furious stitches. #265
Sayo (blush): Mrs Oda did it. I was not consulted. I cannot take a step of more than thirty centimetres, and I have had to recalculate the entire approach. #266
Sayo (neutral): The soap is in the bow. You have not said anything for eight seconds. #267
Itsuki: I'm rounding. #268
Sayo (blush): That is my expression. You are not using it correctly. Which way? #269
Itsuki: Down. A lot. Or we'll be late. #270
We had a quarter of an hour to be seen in. She had budgeted for one stall. #271
@choice #272
* [set b5_goldfish] Goldfish scooping. #273
  She studied the paper scoop, asked the man for its wet strength, and lifted out a small black one at the first attempt. #274
  Sayo (surprised): I had not expected to succeed. There is no step for a fish. #275
  It came with us, in a bag, on her little finger. She called it Remainder. #276
* [set b5_apple] A toffee apple. #277
  Sayo (neutral): It is fruit, fundamentally. #278
  It was nearly as big as her head. She had made no impression on it by ten to eight, and refused to leave it behind. #279
@end
Mr Hirano went by in his chair, wearing a big yellow raincoat. I couldn't see its owner anywhere, and thought nothing of it. #280
Sayo (neutral): Ten to. Look at me as though you could not wait another moment. #281
Itsuki: I can't. The ladder's slipping. #282
Sayo (smile): That is excellent. Keep exactly that face. #283

== burglary
@bg black
@music three-burglars
@ambience crickets
Step one went perfectly. I'd like to dwell on that. It was "Arrive". #284
The boiler-room window had been latched again, by somebody conscientious, and there was a note on it from the Director about draughts. #285
We went in by the front door, with her key. #286
@bg chart-room night
@ambience hum
Steps five to nine were to be in silence. The quiet shoes, which I'd never tried on lino, turned out to go "weep, weep, weep". #287
Sayo (angry): Take them off. #288
Itsuki: I can't bend. I've got a ladder. #289
@sfx pinch
Pinch (smile): Click. #290
He was sitting on her desk. He had brought the canteen of cutlery with him, and part of the porch. #291
Sayo (neutral): I am not going to look at that. We are at step ten. Hold the torch. #292
@hide pinch
She knelt at the steel door with two hairpins and the book open on the floor. She had been practising all week on the bathhouse shoe lockers. #293
Her record was ninety seconds. After four minutes a drop of sweat fell on the diagram. #294
Sayo (angry): It is going the wrong way. It feels quite unlike the lockers. It is as though it wanted to be— there! #295
@sfx clank
She turned the handle. It didn't budge. #296
Itsuki: Did you try it before you started? #297
Sayo (neutral): Why should I have tried it? It has been locked for seven years. #298
Itsuki: Only that sounded like a bolt going in. #299
@sfx firework
Golden Willow came and went. #300
Sayo (surprised): I have locked it. It was open, and I have picked it shut. #301
Itsuki: That's probably harder. #302
Sayo (angry): Who leaves a sealed archive open? What kind of person? There are people trying to break into this! #303
It took her five more minutes to get it back to how she'd found it. #304
@sfx door
@bg chart-room archive
It was a long thin room with one high window, and the fireworks came in through that and went along the shelves in red and green. #305
Everything had a luggage label. An open padlock. A small yellow boot. A fish barrow, stood on end. Four walkie-talkies in a row, with stickers on. #306
There were fresh footprints in the dust, and two clean oblongs on a shelf where things had been. #307
Sayo (angry): We have been burgled. #308
Itsuki: Tokiwa, why are there four of those? #309
Sayo (neutral): We are nine minutes behind. We cannot afford to notice things. Ladder. #310
I got it out. That is, I undid my belt and it fell on my foot. #311
It had been folded for so long against my spine that it wouldn't open, and then it did, in two pieces. #500
Box 114 was three metres up. #312
Sayo (neutral): This is the contingency. I am declaring it now. Bend your knees. #313
@if b5_goldfish
  She hung Remainder on my ear, gathered up her mother's hem, and climbed me. #314
@elif b5_apple
  She put the toffee apple in my mouth, to have both hands free, and went up me like a sailor. #315
@end
She stood on my shoulders, just where the iodine had been. It wasn't enough. She put one foot on the fifth shelf. #316
Sayo: I can touch it. I have the lid off. Amagai, it is here, it is not spoiled at all, it has her writing on it. #317
Sayo: I have it. Now the soap. I cannot reach the soap, it is behind me. Why do they put the bow at the back? #318
Itsuki: Leave the soap! #319
Sayo: I told Mr Abe that there would be soap. #320
She let go with the other hand, to get at it. #321
@sfx firework
@flash
It was twenty past eight. I'm told that the Triple Crown Chrysanthemum was the finest ever seen on Okinose. It lit every corner of that room. #322
So I had a very clear view of the top of the shelves coming away from the wall. #323
@sfx clank
@shake
@bg black
@music off
They went over quite slowly, with her on them, shedding the evidence as they came. #324
I've since been told, again, that the correct response is to step aside. #325
@bg chart-room archive
@show sayo surprised
When it had all stopped arriving, I was on my back under seven years of minutes, and she was on top of me with her left arm through a shelf bracket. #326
She wrenched it free. The other fist was up in the air, with a grey cartridge in it. #327
Sayo (surprised): Are you broken? #328
Itsuki: I don't think so. Something's frothing. #329
Sayo (neutral): That is the soap. Then it has been left. That is step twenty. #330
Her hair had come down. Her face was about four centimetres off, going red, and green, and gold. #331
Sayo (blush): There are nine seconds of the contingency remaining. #332
I don't know what we would have done with them. Pinch came in with the cutlery, to help, and we ran. #333

== the-wrist
@bg shrine-hill night
@music significant-figures
@ambience crickets
We ran out of the front door, and left it swinging, and didn't stop until the stone fox. She did the steps with the kimono bunched in both fists. #334
@sfx firework
Sayo (laugh): Thirty-five! Thirty-five out of thirty-six! I could not have got so many wrong by guessing! #335
Itsuki: We arrived beautifully. #336
Sayo (laugh): I picked it shut! #337
She was honking so hard that she had to hold on to the fox. The whole sky was going off behind her, and she hadn't looked at it yet. #338
@if b5_goldfish
  Remainder had come through without a scratch. She held him up to show him the cartridge. #339
@elif b5_apple
  The toffee apple had come through without a scratch, though it had dented a filing cabinet. She gave it to the fox. #340
@end
We sat there getting our breath for a quarter of an hour, going through it step by step, and it was better each time. #341
Sayo (smile): Oh, dear. Oh, I am so happy. Is this what crime is like? No wonder there is so much. #342
Sayo (smile): What time is it? We ought to note the time. #343
And she did what she always does, though it has told her the same thing for seven years. She pushed back her sleeve. #344
@music off
There was a long graze there, from the bracket. Under the graze was a band of very white skin. The watch had gone. #345
@show sayo surprised
She pushed back the other sleeve. She looked at the step, and the step below. She shook out the bow. #346
Sayo (surprised): The strap was going, at the pin. I knew that it was. I would not have anybody touch it. #347
Then she was going down the hill, and I only caught her because of the thirty centimetres. #348
Itsuki: Look. Tokiwa, look at the roof. #349
@music falling-glass
You can see the Institute from there. A tiny figure was folding up a deckchair. A torch came on, and went in at the skylight door. #350
It was a quarter to nine. #351
Sayo (angry): Let go. I can be there in six minutes. #352
Itsuki: He'll be there in two. #353
Sayo (angry): It has her name on the back. He will find it, and he will have to report it, and it will be put in a box with a label on. #354
Sayo (tearful): It will be in there, in the dark, with the boot. Let go of me, Amagai. I will give back the cartridge. I will give back anything. #355
She would have, too. She'd have walked in and swapped her mother for her mother's watch. I had her by the sleeve, and it was only cotton. #356
@choice #357
* [-2] "It's only a watch. It doesn't even go." #358
  She stopped pulling. She turned round and looked at me as if I'd been a long way off all this time, and she had only now got the range. #359
  Sayo (neutral): That is correct. #360
  Itsuki: I didn't mean— #361
  Sayo (neutral): Both statements are correct. Thank you. You may let go now, I am not going anywhere. #362
* [0] "I'll go. I'll say I borrowed it off you." #363
  Sayo (angry): And be put on the ferry. Then I should have a watch and no diver. #364
  Itsuki: That's what you were about to have. #365
  Sayo (tearful): I know that it is. It sounded different when I was doing it. #366
* [+5] "I'm letting go. Three, two, one." #367
  I opened my hand. #368
  She went down four steps. She went down a fifth. She stood there with her back to me and the cartridge clutched against her stomach. #369
  Sayo (tearful): You might have held on. Then it would have been your fault. #370
  Itsuki: I know. #371
  Sayo (tearful): Twenty-three days. It is the cartridge. It is obviously the cartridge. Oh, I hate being able to add. #372
@end
The torch moved along the ground floor, window by window. It got to the chart room, and stayed there. #373
She sat down on the step. #374
@music lanterns
Sayo (sad): People think that it stopped when it happened. From shock, or the water. They think that it is rather beautiful. #375
Sayo (sad): I pulled out the crown. It was going perfectly well. It was going on to eleven minutes past, as if that were a reasonable thing to do. #376
Sayo (sad): I meant to push it in again when she woke up, so that she should not have missed anything. I thought that it would be about an hour. #377
Sayo (sad): After a year I tried it, just to see. It had seized solid. #378
Itsuki: You never took it to anyone? #379
Sayo (tearful): They would have mended it. #380
She had her right hand wrapped round the white place, so tight that the fingers were going blue. #381
Sayo (tearful): It is so light. It keeps floating up. How do you all keep your arms down? #382
I took hold of it just above her hand, and let mine be heavy. About ninety grams, I was aiming for. #383
Sayo (tearful): A little more. #384
@sfx firework
They finish with a thing called Niagara, all along the top of the Ring. She watched it right through, with water running off her chin. #385
Sayo (sad): So that is what does it to the barometer. #386

== the-cartridge
@bg itsuki-room night
@music the-quiet
@ambience crickets
She wouldn't go home, in case they were waiting, and she wouldn't go to the Institute, in case they weren't. #387
Mrs Oda found that her clock had stopped altogether. #501
So it was on my futon, at one in the morning, that she plugged the cartridge into a reader the size of a lunchbox, and we saw what we had stolen. #388
@show sayo neutral
It was gibberish, from edge to edge. It went on being gibberish for nine thousand screens. #389
Sayo (neutral): It is enciphered. She did it to the shopping. It will be a number of twelve figures, which she thought that nobody could forget. #519
Itsuki: Can't the reader just try them all? #520
Sayo (neutral): In three weeks. That is for strangers. I knew her for twelve years, and I shall need about five minutes. #521
She tried pi, and the mean height of the sea. She tried the patent number of the hinge. Each time the reader gave a small, polite cough. #522
By two o'clock she'd had sixty coughs, and had stopped telling me what they were. #523
Itsuki: You haven't done your birthday. #524
Sayo (neutral): It has only eight figures. #525
Itsuki: You could put noughts in front. You did for the hinge. #526
Sayo (angry): She was not sentimental. I am going to try the hinge backwards. #527
Her right hand had gone round her bare wrist again. She was having to type with the other. #528
Sayo (sad): I thought of it first. I thought of it on your shoulders. So long as I do not put it in, it may be that, and I have lost enough for one evening. #529
Itsuki: I could do it. You could look at the fan, and I needn't say anything either way. #530
Sayo (sad): I should hear it cough. #531
I put my thumb over the little speaker. She considered the thumb. Then she wrote the date on the back of my hand, and turned round to face the fan. #532
I did it carefully, and then I did it with the noughts behind. Both times it buzzed against my thumb like a fly. #533
I hadn't thought about what came next. There were twenty-two days, and only one thing to do with them, and no way of doing it quietly. #534
I gave her as long as I could. Then I set it going from nought, and it began making a noise like someone very small knitting. #535
Sayo (sad): Yes. That is the sensible course. #536
Sayo (tearful): It would have been a very weak password. I should have been ashamed of her. #537
I shut it in the cupboard, under both my jumpers. You could still hear it. #538
Sayo (neutral): The Director comes in at eight, even on Sundays. Mr Abe's report will be on his desk, with the watch on top of it. I shall be sent for at five past. #401
Sayo (sad): If I am not allowed in the building, you will have to go on without me. I have written out what to do. It is mostly apologising to the bee man. #402
Itsuki: This is the question. It's tomorrow. Are you frightened? #403
Sayo (sad): Nine. #404
Itsuki: The goose was only eight. #405
Sayo (sad): I could see the goose. #406
She fell asleep at about three, sitting up against the cupboard, in the middle of saying that she wouldn't. Her left arm kept drifting. I put the spanner on it. #407
I stayed by the window, where I could see her. I didn't try for an old memory. I went through the fireworks again instead, from the front. #516

== ticking
@date 9 August
@bg chart-room day
@outfit sayo everyday
@music off
@ambience cicadas
We went in at ten to eight, so that she could clear her desk before she was asked. #408
There was tape across the steel door. Mr Abe was just going off, with his bicycle clips on. #409
Guard: Shocking business, Miss Tokiwa. Shelf down, things gone all over. More than ninety grams, I'd have said. It looked like there'd been a coach party. #410
Sayo (sad): And what did you find? #411
Guard: Soap. #412
Sayo (surprised): Only soap? #413
Guard: I went over that floor on my hands and knees. I told you I was thorough. Did you see the pistil change? I cried like a child. #414
He went off down the corridor. She stood looking after him, and then she turned round to the desk, and I walked into her back. #415
It was lying on the blotter, a little to one side of the middle, on a clean square of rag, with the strap laid out straight. #416
Neither of us moved. It's a very quiet room, the chart room. That's how we heard it. #417
@sfx watch-tick
@near watch
It was going. #418
@music nineteen-minutes
Quick and light, with a limp on every fifth beat. The glass was new. It said seven minutes to eight, and while we watched, it said six. #419
Sayo (surprised): It was solid. I have had it under a microscope. There was not a part in it that could move. #420
Itsuki: The door was locked. Mr Abe was outside it all night. #421
Sayo (surprised): It is right. Amagai, it is right to the second. #422
@farside watch koharu
  @show koharu neutral
  Of course it was right. She had set it by the hall clock at twenty past five, after stepping over Abe. #423
  She'd only come back to see through the window if it was keeping time. And they had come in ten minutes early, who does that, and here she was on the sill. #424
  It had been lying under the shelves with its glass cracked, and Abe's torch already at the door. She hadn't thought. You see a thing, you pocket it. #425
  @show koharu sad
  A hundred and twelve parts, washed in a sake cup. Seven years of oil gone to varnish. #426
  The crown had been pulled, she'd seen that straight off, and there was a little dent behind it, from a thumbnail. #502
  She knew what it was to keep a thing broken on purpose. She had left that until last, and it was nearly light before she could make herself push it in. #427
  There was a bent tooth on the escape wheel, too, that gave it a hop. She'd had the tweezers on it. It would have taken a second. #428
  But that was older than the rust. That was how it had sounded when somebody was wearing it. It was the first fault she had ever left in. #429
  @show koharu angry
  Now Tokiwa was making a noise. Oh, no. She wasn't staying for that. She'd sooner drop. #430
  It was only a metre, and there was a hydrangea. #431
@end
She picked it up in both hands, and held it against her ear, and her knees went. #432
I got the chair under her. It had charts on it. #433
Sayo (tearful): It has the limp. #434
Sayo (tearful): There are sensors in this building. There are some in that wall. If she could do three thousand, then she could do a, it is only a very small gate— #435
Sayo (tearful): No. That is absurd. She could not polish it. She could not have put it on a rag. #436
Sayo (sad): But she might have wanted to tell me that it is time to get on. That it is all right for it to be later. It is the sort of thing that people's mothers do. #437
She looked up. I had never seen her want something to be so, with no evidence, and know it, and ask anyway. #438
Sayo (sad): What do you think? You may be as unscientific as you like. #439
@choice #440
* [-2] "It's a sign from her. I'm sure it is." #441
  Sayo (smile): Are you? #442
  Then it went out of her face, from the top down. #443
  Sayo (sad): You are not. You said it because I wanted it so badly. And if it was her, it cost her days, and you have just told me that you are sure. #444
  She went and measured the morning's trace. It took her twenty minutes to be certain that it was no thinner. #445
* [+5] "I don't know. Somebody took trouble." #446
  She flinched a little at the first part. She always does, when I say it so easily. #447
  Sayo (sad): That is all that the data will bear, is it not? #448
  Itsuki: Hours of it, I should think. #449
  Sayo (tearful): Hours. For me, and without sending a bill. It is very nearly as unlikely as the other thing. #450
* [0] "It could be Institute maintenance again." #451
  Sayo (neutral): I did not submit a form. #452
  Itsuki: Perhaps they're getting ahead. #453
  Sayo (sad): It would be like them. They are so self-effacing. #454
* [+5 far watch] "Say thank you. Out of the window, maybe." #455
  Sayo (surprised): Why the window? #456
  Itsuki: I don't know. It's where I'd be. #457
  She pushed up the sash. There was nobody there, only the wall, and a hydrangea with a hole in it. #458
  Sayo (tearful): To whom it may concern. You left the limp in. I noticed. #459
  The hydrangea kept very still. #460
@end
She put it on. It slid down to the usual place and stopped there, and she sat with her arm on the desk, being ticked at. #461
Eight o'clock came, and the Director's feet went by, and slowed at the tape, and went on. Five past came. Nobody was sent for. #462
Sayo (sad): I do not altogether like it, you know. It used to be ten past twelve, and there was no hurry. #463
Sayo (sad): Now it is using them up. Listen to it. There goes another. #464
She opened the tin, for something to do, and took out a pin, and stopped with the lid in her hand. #465
She was looking at the label. She tilted it to the light, and put her thumb on the first smear of marker pen. #466
Sayo (surprised): That is odd. I have just thought of something that I cannot possibly know. #467
Itsuki: What? #468
Sayo (neutral): It is probably nothing. Amagai, how is number thirty-one? #469
Itsuki: Present. Under a table, with a marker pen. Half a metre, level, from the right. #470
It had gone on Thursday. I was getting it off the card. #517
Sayo (sad): Yes. That is just what you said before. #471
