@ids 553
@title The Crossing #1
@recap An inspector made Noemi sign a form to say that her grandfather is dead, and a minute later the drowned crossing bell rang. She and Itsuki rowed out in the fog and found nobody there. #2

== form-guide
@date 19 July
@bg bathhouse day
@music bathhouse-rules
@ambience cicadas
@sfx paper
Postcard: Dear Slack Water. I am in the form of my life and have been off beans since Thursday. Tell them to look out for me on Monday. Old Needle. #3
Itsuki: Who's Old Needle? #4
Noemi (neutral): The champion. Don't talk, I'm having my spine done. #5
She was in the massage chair, being slowly kneaded. It takes coins, but she had an understanding with it. #6
From beyond the curtain came the sound of a scrubbing brush being used as a weapon. #7
Koharu Isobe had owned up to the blackout. It had been a welder, she said, and she wouldn't be taking questions. She'd been given a month of Mrs Oda's baths. #8
Koharu (angry): This grout's rotten. I can get my whole finger in. Have you got any cement? #9
Oda (angry): You'll scrub it and leave it rotten. #10
Koharu (neutral): Urabe. You're calling the race tomorrow. #11
Noemi (neutral): Spanner. I am. #12
Koharu (angry): I've come second four years running, and Mrs Kanda thinks I've never finished. Last year you told her I'd been carried off by a ray. #13
Noemi (neutral): You were very brave. #14
Koharu (angry): Just say what happens. It's four hundred metres. It's people in washtubs. How hard can it be? #15
Koharu (sad): I'm going to win, this year. Dad'll be on the tram, he can't get off. He's only got the wireless to go by. #531
The chair went on kneading. Noemi had opened one eye. #532
Noemi (sad): I can't, Spanner. It's promised to somebody. #533
Koharu (angry): How can it be promised? It's not happened yet! #534
Noemi (neutral): I could have you beat the ray. I could have you beat it quite badly, and he could be ever so proud. #16
Koharu gave her a long look, and went back behind the curtain. The brush started up again, more slowly. #17
Noemi (sad): That's the first thing she's asked me for since the juniors. It would have to be that. #535
@hide koharu
Oda (neutral): You. Chin up. #536
She dropped a loop of string over my head. There was a tin whistle on the end. Since Friday she'd had a croak for a voice, and had been walking without knees. #537
Oda (neutral): That's for if you fall in anything. I tried all nine in the shop. This one's flat, so I shan't mix it up with Mr Goto's. #538
Itsuki: I'm not in the race, Mrs Oda. I'm only holding a cable. #539
Oda (angry): Did I ask? I've got to learn it from a distance. I'm going to the end of the yard. Count twenty and blow, and I'll stay there and see how it carries. #540
@hide oda
It took her nearer forty. I heard the back door, and the slow scuff of her sandals, and a bucket being turned over to sit on. #541
I blew. It was a nasty, wet, rattling note, and I hadn't finished it when the bucket went flying. #542
@sfx door
She came through the back door with the clothes prop held out in front of her, for me to catch hold of. #543
I was standing on the mat, next to the milk. #544
Oda (sad): Yes. Well. It carries. #545
Itsuki: You said you were going to stay there. Your knee's come through the bandage. #546
Oda (angry): I wanted the prop indoors. Don't you ever blow that for fun. #547
@hide oda
She went to see to her knee. She left the door open, and every time a gull cried, the tap stopped running. #548
Noemi (neutral): Hand it over. It's got a pea in it, it's cheating. You'll lose the incentive. #549
Itsuki: She's only just given it to me. #550
Noemi (sad): And you'll roll on it in bed, and she'll come down those stairs head first. Wear a bootlace in your collar. She'll never know. #551
Itsuki: What if I do fall in something? #552
Noemi (neutral): Then I'll have to be there, won't I, and scream. It's going to be a great tie. #553
It went into the raincoat. I never heard it land. #23
I had been keeping a list of things that I'd seen come out of that coat. It stood at fifty-three, and included a boiled egg, a tuning fork and a smaller coat. #24
Itsuki: What do I need for tomorrow? I thought we'd set up on the harbour office roof. You can see all three buoys. #25
Noemi (neutral): We go behind the ice house. #26
Itsuki: You can't see anything from behind the ice house. #27
Noemi (neutral): It's got a socket. #28
Itsuki: The roof's got a socket. I checked. I've drawn a plan. #29
Noemi (neutral): It's a lovely plan. I like the little us. #30
Itsuki: So, the roof? #31
The chair had got up to her neck, and was shaking her head for her. #32
Noemi (neutral): They fall in, you know. In the race. It's thought to be the best part. They go right under, and everybody counts till they come up. #33
Itsuki: I'd heard that. #34
Noemi (sad): And they laugh. I know that it's perfectly safe. But I can't watch somebody not come up, Caller, not even for a count of three. #35
Noemi (sad): I went to a practice, once. They had to stop, and get me out from under a trestle. #527
Itsuki: You watched me. At the swimming test. #528
Noemi (sad): Yes. You were a count of nine. #529
I remembered the boots on the bottom step, with the harbour coming in over the tops. I had thought that she'd come to gloat. #530
I looked at my plan. I'd used three colours. #36
Itsuki: There's a lot of wind noise on a roof. #37
Noemi (smile): There is, isn't there? I didn't like to say. You're the professional. #38
Itsuki: I've got the list of entries, anyway. There's no Old Needle on it. #39
Noemi (neutral): No, he doesn't bother with the list. #40

== the-race
@date 20 July
@bg quay regatta
@music tub-race
@ambience crowd
Sea Day came up bright and blowy, with flags on everything. I'm told that it was a memorable race. #41
We had two fish boxes to sit on and a view of a drainpipe. #42
Noemi put her hood up, pulled the strings until only her nose showed, and held out a sleeve for the sock. #431
@sfx radio-tune
Noemi (smile): Good morning, and what a sight. Sixty tubs, listeners, as far as the eye can see. The Swiss are here. #43
On the other side of the ice house, Mr Goto blew his whistle. There was a cheer, and a glug, and a voice saying that Manabe had lost the dressing room. #44
Noemi (smile): And they're away, and it's a wonderful start for young Manabe, who's dry as a bone and has time to wave. #45
Noemi (neutral): The Mayor's second, under sail. Then the Bishop. Then Isobe, who's stopped to mend somebody else's, and oh dear, here's that ray again. #46
A long way off, somebody who was busy winning screamed, "I CAN HEAR YOU." #47
Noemi (neutral): But where's the champion? I can't see him. He's not in the first twenty. Producer, can you see Old Needle? #48
The sock swung round. I hadn't been told that I'd be speaking. #49
@choice #50
* [-2] "I can only see a drainpipe." #51
  Noemi (angry): That's the Bishop. He's very thin. #52
  She took the sock back and covered it. #53
  Noemi (sad): He's sitting by the set with his cap on, Caller. He's been off beans. #54
  It took her most of the first leg to get the Swiss back. #55
* [0] "He's in the lead! He's miles ahead!" #56
  Noemi (neutral): That's a mirage, it's the heat. He never leads at the first buoy, he thinks it's vulgar. #57
  Itsuki: Sorry. It was a gull. #58
  Noemi (smile): An easy mistake, they've the same legs. No, there he is, right at the back, lighting his pipe. #59
* [+5] "He's last. I think he's in trouble." #60
  The nose turned toward me, with respect. #61
  Noemi (surprised): He's last! He's never been last! What is it, is it the shoulder? #62
  Itsuki: He's lost his paddle. He's looking in his pockets. He's got out some sort of, it looks like a needle. #63
  Noemi (laugh): He's netting a new one! In open water! Listeners, you'll tell your grandchildren! #64
@end
After that I lost all track of the other race, the wet one. There were some roars, and a splash that I'm told was Sayo Tokiwa. It seemed a thin affair. #65
Ours went twice round the island. There was a waterspout. The Swiss were disqualified for tunnelling. #66
@sfx pinch
@show pinch smile
Pinch did the sound of the paddles, in a bucket, with two spoons. #67
@hide pinch
Noemi (neutral): And he's coming up now through the old streets, he's taking the short cut, he's the only one who remembers the way. #68
Noemi (neutral): Down Cockle Lane. Left at the dairy. Past the house with the fig tree, and there's a woman at the gate with her sleeves rolled, telling him he's late. #69
Noemi (smile): He's saying something back. I won't repeat it. She's thrown a fig. #70
She wasn't gabbling any more. She gave every corner its name, and the right number of steps, and which dog. #71
Noemi (neutral): Over the crossing, and the gates are up for him. And it's the Bishop and Old Needle. It's the Bishop. There's nothing in it. Eighty-four years old. #72
Noemi (laugh): And it's Old Needle! By the length of a fig! For the seventh year running, and he isn't even breathing hard! #73
The real crowd had gone to lunch some time before. Her voice rang round the back of the ice house, and a cat looked out of a barrel. #74
@music okinose-morning
She loosened her hood, and came out pink and damp. #75
Noemi (neutral): Who won? #76
Itsuki: Koharu, I think. #77
Noemi (smile): Oh, good. She does like to. #78
She rummaged, and handed me an egg cup with two curtain rings glued on for handles. It had been painted gold. #79
Noemi (neutral): Bring the vehicle round. We have to do the presentation before he has his nap. #80

== the-presentation
@bg high-street sunset
@music okinose-morning
@ambience cicadas
We missed the nap, and had to wait for the far end of it. It was nearly sundown when Mr Hirano had himself put out on the pavement in a chair. #81
He had a towel round his neck. There were six gold egg cups on the windowsill behind him. #82
Hirano: I thought I'd left it too late, this year. When the Bishop came through on the inside. #83
Noemi (smile): We were all worried. #84
Hirano: It was the short cut that did it. I'd forgotten that dog. #85
Noemi (neutral): Biscuit. #86
Hirano: Biscuit! That's him. Horrible animal. #87
He turned the new egg cup round in his fingers. Sixty years of nets had bent them all the same way. #88
So this was Old Needle. He hadn't been in a tub since the flood, or on his feet. Once a year she took him home by wireless, and let him win. #515
Hirano: She did throw a fig, you know. Fifty-one years ago. I don't recall telling you that. #89
Noemi (neutral): You put it in a card about slugs. #90
Hirano: Did I? #91
Itsuki: Where is Cockle Lane? I haven't come across it. #92
Hirano: It's under four metres of water, just now. Second on the left after the telephone poles. #93
Hirano: I was the last house, right at the bottom. I'm a heavy sleeper, and I'd had my hip done. I was the very last one out. #94
Noemi (neutral): Well, we mustn't keep an athlete in the damp. #95
Hirano: I've been meaning to say, Noemi. Every year I think, when she brings the cup. It's only that it's so mixed up with the, with what we don't. #96
His eyes went to me, and skidded off. #97
Hirano: But there's a part that's only yours. I could maybe cut round it. When your grandad came in at my door— #98
@music off
Noemi (surprised): Is that the time? I've left a cormorant on. #99
Hirano: It wouldn't take a minute. #100
Noemi (smile): Save it for the memoirs. Lovely race. Keep off the beans. #101
@hide noemi
She didn't run. She just went away up the street, very smoothly, on castors. #102
The old man watched her go. He put the egg cup in his lap and covered it with the towel. #103
Hirano: Seven times I've started that sentence. I got as far as "door" this year. That's two words up. #104
Itsuki: You could put it on a postcard. #105
Hirano: I did. She reads ahead, that one. She told them it was about gutters. #106
Itsuki: You could tell me, and I'd pass it on. #107
He gave me a look of such plain fright that I stepped back off the kerb. #108
Hirano: No. No, not you, lad. You're very good. You've got a look of, you've got a very ordinary look. Go and catch her up. #109
@bg wall-walk sunset
@music low-quarter
@ambience sea
I found her on the wall, at the place where the street lamps give out. She was looking at the sea side. I'd noticed that she always did, along that stretch. #110
Noemi (neutral): He does go on. #111
Itsuki: You knew every house. #112
Noemi (neutral): I've had it all in the post. Seven years of cards about slugs. You put them side by side and it's a map. #113
Itsuki: What do you think he wants to tell you? #114
Noemi (sad): Last words, I should think. People feel that you'd like to have them. #115
Itsuki: Wouldn't you? #116
Noemi (neutral): It depends. Grandpa carried that man out on his back, and a few minutes later he was drowned. He may have had remarks to make about somebody. #117
Itsuki: About who? #516
Noemi (neutral): Did I say drowned? I meant delayed. #517
She yawned, hugely, until her eyes watered. #118
Noemi (neutral): It's a public holiday. You're owed an exaggeration. #119
Itsuki: Go on, then. #120
Noemi (smile): You were quite good today. #121

== washing-day
@date 22 July
@bg tower-roof noon
@music okinose-morning
@ambience cicadas
On Wednesday I went up at noon, with a message from Mrs Oda about a vest, and found washing on the aerial. #432
There were three collarless shirts, and a pair of long drawers. #433
There were some enormous grey socks, the left ones all worn through in a different place from the right. #434
Noemi was pegging them out with her eyes shut. #435
Noemi (neutral): It's the fourth Wednesday. They go musty, otherwise. Hold the basket, and don't look at his drawers. #436
Itsuki: Do you do this every month? #437
Noemi (neutral): And I wind his clock, and I move his bookmark on a bit. He's a slow reader. He's just getting to where they find the whale. #438
Itsuki: What happens when he finishes? #439
Noemi (neutral): There's an index. #440
A breeze had got into one of the shirts. It filled out, across the shoulders, and lifted one arm a little way, and thought better of it. #441
She stood with a peg in her mouth until it had gone flat again. #442
Noemi (neutral): I know, by the way. In case you were wondering whether to fetch somebody. I'm not cracked. #443
Itsuki: I wasn't. #444
Noemi (neutral): It's more like when there's a wasp in the room, and you know just where it is, so you needn't look. #445
@sfx door
The trapdoor banged, and a pair of goggles came up through it. #446
Koharu (neutral): Aerial inspection. There's a man coming from the Board tomorrow, and the foreman wants everything with a bolt in it looked at. What's all this? #447
Noemi (neutral): Flags. It's the national day of a very plain country. #448
Koharu had come face to face with a sock. I saw her work out whose it was, from the heel. #449
She went a bad colour, under the grease. I put it down to the stairs. #450
Koharu (sad): You can't hang things on that. It's load-bearing. It's, it's not rated for shirts. #451
Noemi (neutral): It's only till they're dry. #452
Koharu (angry): Well, it's against regulations. #453
She went round the guy wires with her spanner, very fast, keeping her head down. When she came to the thing under the canvas she reached for the lacing. #454
Noemi (angry): That's been done. #455
Koharu (neutral): It's on my sheet. #456
Noemi (neutral): Then tick it. #457
They looked at each other. It was a small roof, and neither had anywhere else to look. #458
Koharu ticked it. #459
Koharu (sad): He used to give me barley sugar. Your grandad. Out of his hat. #460
Noemi (surprised): Did he? #461
Koharu (angry): I don't know why I said that. Your north stay's slack. #462
@hide koharu
She went down the ladder without using the rungs. #463
@music low-quarter
Noemi (sad): That's the longest talk we've had since we were eleven. Did you think it went well? #464
Itsuki: You got on to barley sugar. #465
Noemi (sad): She can't stand me. She works three minutes away, and she goes round by the road. I don't blame her, she lost her house. #466
Itsuki: That wasn't your doing. #467
Noemi (smile): No, it was a lucky fault. It's on the plaque. Pass me that vest. #468
It was the last thing in the basket. It had been washed so many times, with nobody in it, that you could have read through it. #469
As she shook it out, it went. It didn't even tear; it just parted, all down one side. #470
She was left with half in each hand. #471
Noemi (surprised): Oh. #472
Noemi (sad): That's his second best. He's wearing his best. #473
Noemi (sad): I've worn it out. He never did it any harm in twenty years, and I've gone and worn it out with keeping it nice. #474
@choice #475
* [+5] Peg up both halves. #476
  I put them side by side, with the edges touching, and used four pegs. From the town you'd never have known. #477
  Noemi (sad): It won't do him much good like that. #478
  Itsuki: It's still got to dry. #479
  Noemi (smile): Yes. That's so. You can't make any decisions about a thing while it's wet. #480
  She moved one peg very slightly, so as to have had a hand in it. #481
* [0] "Mrs Oda could probably sew it." #482
  Noemi (neutral): She'd want to know why it was clean. #483
  Itsuki: We could say that it was mine. #484
  Noemi (sad): You'd go into it three times. No. But it was a nice lie, for a beginner. #485
* [-2] "Perhaps it's time to let some of it go." #486
  Noemi (neutral): Is it? I hadn't looked. What time do you make it? #487
  Itsuki: I just meant that it's been seven years. #488
  Noemi (angry): Thank you. I'd been getting it confused with a fortnight. #489
  She put both halves in her pocket, wet. #490
@end
We sat against the south horn, in the shade of the drawers, and waited for things to dry. #491
Noemi (neutral): You've not asked why I don't just give them to the jumble. #518
Itsuki: My father's still got my mother's umbrella. He takes it to be re-covered. #519
Noemi (surprised): Does he? Does he ever put it up? #520
Itsuki: No. He gets wet. #521
Noemi (smile): I should like him. You can come next month, if you want. I've never had anyone to hold the basket. #522
It was the first time that she had mentioned next month with me in it. I kept quite still, in case she noticed. #523
@if c1_wish_whistle
  Noemi (neutral): Any word from heaven, about your mouth? #492
  Itsuki: Only an acknowledgement. #493
@elif c1_wish_listener
  Noemi (neutral): Still forty, by the way. I should write to the stars and ask for your strip back. #494
@else
  From below it must have looked as though the tower were surrendering. #495
@end
Noemi (neutral): This inspector. Do you suppose he'll be the kind that reads things? #496
Itsuki: He's only after the lightship. #497
Noemi (neutral): Yes. That's all right, then. I've nothing else to hide. #498

== third-week
@date 23 July
@bg sounder-hall lit
@music the-quiet
@ambience hum
The holiday had cost us Monday's dive, and I'd never seen her so well as she was that week. She had been spotted outdoors twice. #122
On Thursday she turned up with her arm in a sling. #123
Noemi (neutral): It's my mind. I've sprained it. #124
Hatori (sad): I would be delighted to accept that. However, the Board's inspector has been in the building since eight, and has asked to see this morning's reading. #125
Noemi (neutral): Couldn't you show him an old one? They're all much the same. Up, down. #126
Hatori (neutral): Five minutes. I shall be holding the watch myself. #127
@hide hatori
She took off the sling, and put it away for another time. Her knuckles had a red line across them, as if she'd been carrying heavy shopping. #128
Itsuki: Does it hurt you? My being in there? #129
Noemi (surprised): Me? #130
Itsuki: Daigo says his two come up wanting a sandwich. You come up looking as if you'd shoplifted. #131
Noemi (sad): No, Caller. It doesn't hurt me. It's the nicest thing that's ever happened to me, every single time. #132
She lay back, and the coat spread out. #133
Noemi (neutral): That's one of tonight's, obviously. #134
@hide all
@sfx dive
@bg black
@ambience underwater
@synchro
  The dark had got to know my weight by now, and hardly slowed me down. #135
  @sfx tram-bell
  Two strokes of the bell, and the slats of the seat. #136
@depth 1
  @bg sea-tram shallows
  @music shallows
  It was an excursion. There was bunting down the aisle, and the Swiss had taken the whole of the back seat and were sulking in four languages. #137
  Noemi (smile): Good evening, ladies and gentlemen, and welcome to the Mystery Tour. If you look out of the right-hand side, you'll see my childhood. #138
  She had a furled umbrella to point with. On the right-hand side, a piece of painted scenery went by on a raft. #139
  Noemi (neutral): That's the ledge where I was hatched. That's the finishing school. That's where I was kidnapped by the circus, and that's where they brought me back. #140
  Itsuki: You can see the props holding it up. #141
  Noemi (neutral): It was a very hard winter. #142
  The Bishop passed me a sandwich. We went by her first duel, and her years in oil. #143
  Then came one that wasn't painted. It was just a kitchen table, standing in the sea, with a lamp on it and two bowls. #144
  A pair of spectacles lay on an open green book. One of the chairs had been pushed back in a hurry. The soup was still steaming. #145
  Itsuki: What's that one? #146
  Noemi (neutral): That's not ours. That's another company's. #147
  Itsuki: It's keeping up with us. #148
  Noemi (smile): They're very competitive. Who knows a song? #149
  Everyone knew a song. It had nine verses and a dredger. I sang along, and the table slid beside us through the black water, never spilling a drop. #150
  Around verse six she came and strap-hung next to me, so that her sleeve happened to cover the window. #151
  Noemi (sad): You're a good passenger. Some people would keep on looking. #152
  Itsuki: I've got a sandwich. #153
  On the left, behind the blinds, the brakes sighed. She was a whole aisle away from the cord. I heard the doors open and close, and a small, light step. #154
  Noemi (sad): Oh, well done, Noemi. #155
  She punched my ticket so hard that the tide had a hole in it. #156
@depth 2
  @bg sea-tram shelf
  @music shelf
  It was the depot run, with the green water sliding in the aisle. #157
  She had tied the bell cord to her ankle, to leave her hands free, and was doing the lost property. #499
  Noemi (neutral): You can hold the labels, since you've got in. Don't read them out. #158
  It was all in a long locker under the seats. She took each thing out, dusted it, checked it against a list, and put it back. #159
  A pipe, with tooth marks. A tin of liniment. One built-up shoe. A cough, in a jar; she unscrewed the lid a little, to make sure that it still worked. #160
  Itsuki: These are all the same person's. #161
  Noemi (neutral): He's very forgetful. #162
  Itsuki: How long do you keep things? #163
  Noemi (sad): Till called for. #164
  There was a way of saying "Now then". There was the smell of a wet vest. There was a thing he did with a boiled egg, turning the empty shell over to fool her. #165
  Noemi (smile): Every morning for eight years. I had to be astonished every time. It was exhausting. #166
  She held the next one for longer. It was so worn that I couldn't see what it had been. #167
  Noemi (sad): That's his face. I've had it out too much. #168
  Itsuki: Haven't you got a photograph? #169
  Noemi (sad): That's what wore it. Now when I try, I only get the photograph. #170
  A lamp went past on the left, with a bench, and a small back. Her ankle jerked, the bell rang twice, and we ran on. #171
  Noemi (neutral): It's a stupid system, isn't it? The ones you want go to nothing, from handling. And the ones you mustn't have are all standing out there, good as new. #172
  Itsuki: Why mustn't you have them? #173
  Noemi (neutral): They're somebody else's lost property. #174
  At the next lamp she was putting the cough away, with both hands, carefully, and her foot was a moment late. #175
  She didn't turn round to see who had got on. She wrote out a label, and on the back of it was the tide. #176
@depth 3
  @bg sea-tram trench
  @music trench
  No lamps, no wire, and the stars all the way down. She was kneeling on the back seat in the enormous coat, with her chin on the rail, looking out behind. #177
  I knelt up next to her. One of her feet was bare. #178
  A long way off across the water there was a light. It was going away from us, downhill somehow, and it dipped on every second step. #179
  Noemi (sad): It never gets any smaller. I think that's clever. #180
  Itsuki: Is that him? #181
  Noemi (sad): That's his torch. #182
  We watched it. Dip, and step. Dip, and step. #183
  Noemi (sad): There's a bit coming where he gets to the corner by the water tank. He stops there. Wait. There. #184
  The light had paused. It swung a little way round toward us, not quite far enough to show anything. Then it swung back, and went on. #185
  Noemi (tearful): He was going to say something. Or he was just changing hands. #186
  Itsuki: Which do you think? #187
  Noemi (tearful): I think he was waiting for me to call him back. I had the window open. I've got a very carrying voice. #188
  Noemi (sad): I had it all ready. And I thought, no, let him go, he's got to. I wanted him to go, Caller. I wanted him to hurry. #189
  Noemi (tearful): On that leg. I stood there thinking, faster, you silly old man. And I don't know what for. I've looked and looked. #190
  She hadn't known she was going to say it. She put both cuffs over her mouth, too late, and her eyes went round to me above them. #191
  I couldn't think of anything true that would help. I took off one of my socks, and put it on her bare foot. It came up past the knee. #192
  Noemi (sad): It's wet. #193
  Itsuki: We're under the sea. #194
  Behind us the yellow line lay under the door of the cab, and neither of us looked at it. The torch came to the water tank again. #195
  She leaned on me, for that part. While she was leaning, somebody small got on and sat down, and the ticket came fluttering out of the dark. #196
@end
@sfx splash
@bg sounder-hall lit
@music off
@ambience hum
Itsuki: One point four one. And there's fog coming, tomorrow night. The ticket was all furry. #197
Hatori (neutral): Four minutes fifty. Name of your first teacher. #198
Itsuki: Mrs Ando. She had a thing on her eyelid. #199
Hatori (sad): She did. That is, I dare say she did. #200
@hide hatori
Noemi was already squelching toward the door, saying something over and over under her breath so as not to lose it. It sounded like "wheelbarrow". #201

== the-inspector
@bg radio-booth day
@music three-burglars
@ambience cicadas
The inspector had been expected to stay at the Institute until his boat. #202
But by eleven he had been over it from top to bottom with a meter, and was asking the way to the tower. #500
We saw him start up the hill at noon. That gave us time to put the grey set in the hammock, under a blanket, with a hot-water bottle. #203
@sfx knock
Inspector: There are no wasps. #204
Noemi (neutral): They're at a funeral. #205
He was a small, damp, tired man, and he wasn't stupid. I'd been counting on his being stupid. #206
Inspector: I have here transcripts of seventy-six horoscopes. I should like to know your source. #207
Noemi (neutral): Saturn, mostly. #208
Inspector: Your lucky numbers agree with the harbour gauge to the nearest centimetre, two days in advance. #209
Noemi (surprised): Do they? Caller, it works. #210
Inspector: What's in the hammock? #211
@choice #212
* [set c3_aunt] "My aunt. She's had a bad crossing." #213
  Inspector: She's very square. #214
  Itsuki: It's the tablets. #215
  He took off his hat to it, and lowered his voice for the rest of the visit. #216
* [set c3_cormorant] "A cormorant. I wouldn't. She's sitting." #217
  Inspector: It has a flex. #218
  Itsuki: That's an eel. She's saving it. #219
  He had been bitten by something once, I think. He looked at the blanket for a while and wrote "Bird". #220
@end
He went round the room with his meter. He looked at the licence, which was in order, to Noemi's visible surprise. He began to put the cap on his pen. #221
We had won. She winked at me. And then, because he was the kind of man who straightens other people's books, he took down the log. #222
Inspector: This is very well kept. It's a pleasure to see. "Ring holding, nothing to report, T. Urabe." I ought to pay my respects to Mr Urabe while I'm here. #223
@music off
Noemi (neutral): He's popped out. #224
Inspector: I can wait. #225
Noemi (neutral): I shouldn't. He's a slow walker. #226
Inspector: He signed this last night, so he can't have gone far. I have him down as keeper since before I joined. He must be, let me see. #227
He turned up a page in his folder, and did the subtraction. Then he turned up another page, from a different part of the folder, with a black edge. #228
I watched him look from one to the other. They had been in the same folder for seven years, and had never met. #229
I had read that log every night for three weeks, and never looked at the end of the line. She had been signing it as her dead grandfather. #524
@music the-quiet
Inspector: Miss Urabe, there's a Tatsuo Urabe in the report on the Gate Nine incident. #230
Noemi (neutral): It's a common name. #231
Inspector: No Notice of Vacancy was ever filed. It has to come from the next of kin. Has somebody been drawing his salary? #232
Noemi (angry): It's in the drawer. It's all there. I haven't opened them, they're not addressed to me. #233
It was the deep drawer, under the turntables. Eighty-two brown envelopes, in date order. #234
He looked at them for a long moment, and I saw him wish that he had missed the boat. #235
Inspector: I don't think there's been any offence. I shouldn't like there to have been. But the siren must have a living keeper, or it has to be made automatic. #236
Inspector: They'd put in a box, and lock the tower. There wouldn't be any need for a wireless licence. #237
@sfx paper
Inspector: It's just the one side. You put the date that he died, and sign, and then you can be appointed. If it's on Saturday's boat, I needn't have noticed anything. #238
Noemi (neutral): They never found him, you know. #239
Inspector: No. There's a box for that. #240
He laid it on the desk, and squared it, and went away down the eighty-eight stairs, very quietly, on the edges of his feet. #241
Noemi stood looking at it from where she was. #242
@choice #243
* [0] "It's only paper. It doesn't change anything." #244
  Noemi (neutral): No. Like money, or a marriage. #245
  Itsuki: I meant that he'll be just the same. #246
  Noemi (sad): I know what you meant. It's a perfectly good thing to say. Put it with the others. #247
* [+5] Fill in the address and the postcode for her. #248
  There were fourteen boxes. I did the name of the installation, and the district, and the grid reference, and whether it had a lavatory. #249
  I did all the ones that were only boring. It left two. #250
  Noemi (sad): You've put "eighty-eight" under "Access". #251
  Itsuki: And wasps. #252
  Noemi (sad): Thank you. It was the amount of it, mainly. It looked like such a lot of him to have to do. #253
* [-2] "I could sign it. You'd never have to look." #254
  Noemi (angry): You'll do no such thing. #255
  Itsuki: I can do your writing. It'd be over in a second. #256
  Noemi (angry): You never met him. You don't get to be the one who kills him, you haven't put in the hours. #257
  She heard that at the same time I did, and went and stood with her face among the postcards. #258
@end
In the end she put the jar on top of it, so that it wouldn't blow away, and opened the window as wide as it would go. #259
@echo voice sayo
  @bg shrine-hill night
  @show sayo neutral
  At one that night the voice came from a new direction. Sayo was in the shrine's drum store with thirty-eight kilos of transmitter, being eaten by mosquitoes. #260
  She had expected Urabe to give the inspector the channel. It would have been rational. He had gone up with a meter, and come down blowing his nose. #261
  She sent the heights. After "That is all" she added "Received", which was in the vocabulary, and which was not strictly an answer to anything. #262
@end

== nine-strokes
@date 24 July
@bg radio-booth night
@music off
@ambience hum
The fog came on Friday, as per my ticket. By ten it had filled the town to the top of the wall, and only the tower stuck out. #263
The form hadn't blown away. The last collection for Saturday's boat was at six in the morning. #264
Noemi had cleaned both turntables. She had put the records in order, and they had been in order. At half past eleven she asked if I'd like my hair cut. #265
Itsuki: Not by you, in this mood. #266
Noemi (neutral): I haven't got a mood. I'm between moods. #267
Noemi (neutral): It wouldn't be so bad, a box. It'd be very reliable. It wouldn't go off unless there was a reason. #268
Itsuki: Who'd tell them that it's holding? #269
Noemi (sad): They could look. #270
Itsuki: Who'd do Mr Hirano's race? #271
Noemi (angry): You're meant to be a lamp. #272
She sat down. She moved the jar. She got out the pen that she did the log with, and then put it back, and borrowed mine. #273
She wrote the date. It was the thirty-first of August, and she didn't have to think about the year. #274
Then she signed. I had never seen her sign her own name. It was round and sloping, and about eleven years old. #275
Noemi (sad): There. That's him done. #276
Noemi (sad): I thought there'd be more of a noise. #277
The clock said five to twelve. #278
@sfx crossing-bell
It came up through the fog from the wrong side of the tower, the side where there isn't anything. #279
It was a flat, cracked, busy sort of note. Tang, tang, tang. You'd know it anywhere. It means that a tram is coming, and to wait behind the line. #280
The pen rolled off the desk. #281
@sfx crossing-bell
I counted, because I do. Seven. Eight. Nine. #282
Itsuki: I didn't know there was a level crossing. #283
Noemi (surprised): There isn't. #284
@music low-quarter
Noemi (surprised): It's at the bottom of the Low Quarter. There's just the top of the mast sticking out. There's been no wire to it for seven years. #285
Itsuki: The wind, then. #286
We both looked at the fog. It lay against the glass without stirring. #287
@near bell
Noemi (tearful): It only works with a key. There's only ever been one key, and it lived on that nail, and Grandpa took it with him. #288
@sfx telephone
The telephone started. I lifted it, and a woman's voice said, "Did you," and couldn't go on. I put it down, and it started again. #289
Itsuki: It's two minutes to. I can put the lighthouse on. You don't have to do anything. #290
She was feeling about on the desk for her headphones. They were on her head. #291
@sfx radio-tune
The red light came on. She didn't say the name of the programme, or the time. She didn't even say that the Ring was holding. #292
The Nanny's needle began to creep round. Twenty seconds. Thirty. #293
@quote
Noemi (tearful): I heard you, Grandpa. Same time next week? #294
@farside bell koharu
  @bg pump-house night
  @show koharu surprised
  Koharu was sitting on the floor with the burnt end of a cable in her glove. #295
  She'd only wanted a float switch. There had been twelve dead pairs of wires in the old signal box, and she had got as far as seven. #296
  Nine strokes, before the line melted. She had stood there saying "stop, stop, stop" and hitting it with a sandwich. #297
  She had turned on the wireless to find out how much trouble she was in. She'd had her confession ready. It was two words long, and one was "wiring". #298
  @show koharu sad
  And then that voice, with all the paint off it. She hadn't heard that voice since they were small enough to share a coat. #299
  There was a telephone at the tram shed. Double-four. My fault, Urabe, crossed line, he's still dead. #300
  She tried it aloud. She tried it with "unfortunately". #301
  The cable was finished; you could have drawn with it. It would never ring from here again. So that was that, and nothing to be done. #302
  @show koharu angry
  Three hundred metres out, though. Eight minutes, with rags round the oars. There was a ladder up the mast, and the striker was on the outside. #303
  She had no free nights. She got out her pencil, and looked at Friday, and crossed out "sleep". #304
  @bg radio-booth night
@end
Then she put on a record, and did the ferries, and Bad Knee, and the horoscopes. #305
It was the best show I ever heard her do, and I don't believe that she was there. #501
At one she took down the tide. At two minutes past she stood up. #306
She went along the shelf, and straightened the logbooks. She took the shirts off the back of the door, and put them back, and tried them over her arm. #502
Noemi (surprised): The place is a tip. He'll see the hammock. I've had jam in the standby, Caller, and I've let a crab on the desk. #503
Itsuki: I don't think that he's coming here. #504
Noemi (neutral): No. No, he wouldn't, with the stairs. He'd expect me to go to him. He always said that it was for the younger party to call. #505
Itsuki: There are nine people holding on the telephone. #506
Noemi (neutral): What do they want? #507
Itsuki: Mostly they want to know if you've got somebody with you. #508
Noemi (sad): What have you been saying? #509
Itsuki: I've been saying it's only me. #510
Noemi (neutral): And does that satisfy them? #511
Itsuki: It seems to make it worse. Mrs Oda says that on no account am I to go near any water tonight, and that she's sitting in the porch with the door open. #512
Noemi (neutral): Quite right. You should do as she says. #513
She had found the hurricane lamp, and was shaking it next to her ear. #514
Noemi (neutral): There's a dinghy at the end of the embankment. I'm just going to go and see if he wants anything. #307
Noemi (neutral): You needn't come. It's water. It's quite a lot of water, and it's got houses in. #308
@choice #309
* [-2] "There'll be an explanation. Wait until it's light." #310
  Noemi (neutral): I'm sure there will. That's why I want to go now. #311
  Itsuki: Noemi, it can't really be— #312
  Noemi (angry): Don't finish that. I've had it for one hour. You can have it in the morning and take it to bits. #313
  She was on the stairs before I'd found my shoes. I went after her anyway. #314
* [0] "I'll hold the rope, from the bank." #315
  Noemi (neutral): It's three hundred metres. We haven't that much rope. #316
  Itsuki: I'll hold the first part. #317
  Noemi (smile): Come and hold the first part, then. #318
  I meant to. But there turned out to be no rope at all, and by then I had one foot in. #319
* [+5] "Should we take him anything?" #320
  She stopped with one arm through the door. #321
  Noemi (surprised): I hadn't thought. Seven years, and I was going to turn up empty-handed. #322
  She went through the coat, and came up with a boiled egg. #323
  Noemi (sad): You said "we". #324
  Itsuki: I know. I'm hoping not to notice until we're out there. #325
* [+5 far bell] "Let's leave a flask. It's cold work, ringing." #326
  Noemi (surprised): He doesn't feel the cold. I shouldn't think. #327
  Itsuki: No. But if it's going to be every week. Whoever has to come all that way might like something hot, and a rice ball they can eat standing up. #328
  Noemi (smile): He always sat down to eat. But people change. #329
  She made it herself, with three sugars. We left it on the embankment. Every Saturday from then on it was empty, and once the lid had been rethreaded. #330
@end

== the-boat
@bg low-quarter fog
@music off
@ambience sea
@sfx oars
I rowed. It meant that I could face backwards and hold on to two things. #331
I had never rowed before, and I was rather put out to find that I could. My wrists did a little turn at the end of each stroke that I hadn't asked for. #332
The embankment went out. After that there was a circle of black water about as big as a room, and we took it along with us. #333
Noemi (neutral): Left a bit. This is Dairy Street. Mind the chimney. #334
Itsuki: How deep is it here? #335
Noemi (neutral): Ankle. #336
Itsuki: Thank you. #337
A telephone pole came by, with a wet band round it as wide as my hand, as if the water had lately been further up. It had been a dry summer, people said. #338
Somewhere off in the white, something was thudding, slow and regular. #339
Itsuki: What's that noise? #340
Noemi (neutral): Frogs. Straight on. #341
@music lanterns
@cg fog-boat #342
She knelt in the bow with the lamp held out. The fog took the light and kept it close, and into it, by degrees, came the mast. #343
It was striped black and yellow. It had two crossed boards, and two dead red eyes, and on top, under a little tin hat, the bell. #344
There was nobody there. There was no boat, and no ripple where a boat had been. #345
I shipped the oars, and we drifted up until she could put her hand on it. #346
Noemi: It's warm. #347
I reached past her. The iron was as cold as you would expect. But the little box beneath, where the coil is, was as warm as a hand. #348
All round the lip of the bell, the rust had been knocked off in one bright spot the size of a thumbnail. #349
Noemi: Hello. It's me. I've grown. #350
The water ticked against the planks. #351
Noemi: This is the producer. He's from the mainland. #352
Itsuki: Good evening, Mr Urabe. #353
Noemi: He won't say anything. He never did, with company. He once had a man to stay for a week, and at the end of it he said, "Well." #354
She tied us to the mast with the belt of the raincoat, and sat down in the bottom of the boat, with her back against my shins. #355
Noemi: I was three when I was left with him. It was only meant to be for a regatta. He hadn't any idea what I was for. #356
Noemi: So he put me in the log. "Wind north-east four. Child cried. Gave it an onion." #357
Itsuki: Did that work? #358
Noemi: It says, "No improvement." #359
Noemi: I'm all through it. "N. has a tooth." "N. says she has seen a wolf. Searched tower." He always searched, that's the thing. Every time. #360
Noemi: I'd say there was a wolf, or a Russian, or that the moon had come off, and he'd put down his spoon and get his torch. Eighty-eight stairs, with his leg. #361
Noemi: And he'd come back up and say, "Must have just missed him." #362
Itsuki: Didn't he know you were making it up? #363
Noemi: I asked him that. He said, "Very likely. But a keeper goes and looks." #364
Noemi: He said the day he didn't go would be the day that there was one. #365
She pulled her knees up inside the coat, until there was just a yellow heap with some hair on it. #366
Noemi: So I got worse, of course. It was so lovely, hearing him go all the way down and all the way up. It was like being told something. #367
Itsuki: And the night it flooded? #368
Noemi: The siren went. He put this on me, because I was wet. And he got his torch. #369
I waited, but that was the end of that sentence. #370
Noemi: He knocked on a hundred and thirty doors. Then he rang this, to say that they were all out. Five to twelve. #371
Noemi: There's a switch for it up on the embankment, in the dry. And there's one in a hut, about seven metres under your bottom. #372
Itsuki: Which did he use? #373
Noemi: Well, he's not on the embankment. #374
So he had rung it from the hut, at the very bottom, with the sea about to come in. I lifted my feet off the planks, and then felt rude, and put them back. #525
@cg off
@show noemi sad
The lamp had begun to hiss. She turned it down, and the room got smaller. #375
Noemi (sad): I sign a bit of paper to say he's dead, and not one minute later. It's just like him. He never could let an error stand in the records. #376
Noemi (sad): Only I can't tell how he meant it. It's just the one note. It might be "Here I am." #377
Noemi (tearful): Or it might be, "I went and looked, Noemi, and there wasn't any wolf." #378
I didn't understand that, then. I could feel her backbone through the oilskin, waiting for what I'd say. #379
@choice #380
* [+5] "What would he put in the log?" #381
  She thought about it. She sat up a bit, and her voice went stiff and upright, like the handwriting. #382
  Noemi (neutral): "Twenty-fourth July. Fog. Tested bell." #383
  Noemi (sad): "N. came out. Had a boy with her." #384
  Itsuki: Anything about the boy? #385
  Noemi (smile): "Rows adequately." Oh, that's high praise, Caller. He only gave the Emperor "punctual". #386
  She wiped her nose on my knee. #387
* [-2] "I'm sure he forgives you, whatever it is." #388
  Noemi (neutral): Are you? That's a weight off. What for? #389
  Itsuki: I don't know. #390
  Noemi (sad): No. It's easier, that way round. #391
  She leaned forward to see to the lamp, and when she had seen to it she didn't lean back. #392
* [0] "It sounded friendly to me." #393
  Noemi (neutral): It's a warning bell. It's to stop you being hit by a tram. #394
  Itsuki: That's quite friendly. #395
  Noemi (sad): I suppose it is. It's about as far as he ever went. #396
@end
Before we left she took out a boiled egg and ate it, neatly, through a hole in one end. #397
Then she turned the shell over so that it looked whole, and stood it on the crossbar of the mast, under the tin hat. #398
Noemi (smile): He'll be astonished. #399

== the-crate
@bg low-quarter fog
@music nineteen-minutes
@ambience sea
@sfx oars
We got lost going back. Noemi said that they had moved the dairy. #400
I didn't mind as much as I should have. I'd been on the water for an hour and a half, and had been too busy to be more than a six. #401
She had come to sit on the thwart beside me, to take an oar, and had then not taken it. Her head was getting heavier by the stroke. #402
Noemi (neutral): I haven't paid you. #403
Itsuki: It can wait. #404
Noemi (neutral): No, I'll get behind. One, I knew the way all along. Two, I'm only leaning on you for the trim of the boat. #405
Noemi (sad): Three. When you were eight you went to sleep in a wheelbarrow, and some girls wheeled you all round the town and charged people to look. #406
Itsuki: What did they make? #407
Noemi (smile): Ninety, and a pear. You were awake from the post office on. You kept your eyes shut so as not to spoil the business. #408
Itsuki: The third one's always about me. #409
Noemi (neutral): Is it? I'm running out of material. #410
Itsuki: I like him, that boy. I wish I'd been more like that. I don't seem to have done much, when I look back. #411
She said nothing to that. After a bit I felt something warm soak through my sleeve, but it was a very wet fog. #412
I had seen the embankment some minutes earlier, over her head. I'm terrified of water, and I rowed us round again. #526
@if c3_aunt
  Noemi (neutral): We must get back. Your aunt's been in that hammock since yesterday. #413
@elif c3_cormorant
  Noemi (neutral): We must get back. Somebody ought to turn the cormorant. #414
@end
Itsuki: The form's still on the desk. Are you going to send it, now that he's rung? #416
Noemi (smile): Oh, yes. It doesn't matter now, does it? It's just another thing I've told the government. #417
@music off
@sfx clank
The bow knocked against something. #418
It was a fish crate, sailing along by itself with a candle stump on the lid. It had NAGI stencilled on the side. #419
@music three-burglars
I lifted a corner. There was straw in it, and in the straw were two steel rings as big as plates, brand new, in greased paper. #420
Someone had draped a piece of seaweed over them, artistically. #421
Itsuki: Noemi, what's— #422
A sleeve came down over my mouth. #423
Not five metres away, in the blank white, somebody was wading. Somebody large, trying to do it on tiptoe. #424
Nagi: Has it gone? Give it another poke. #425
Tamura: I can't see it. Oh, I hope they're the right ones. Was it sixty-one twice, or sixty-two once? #426
Nagi: Sixty-one twice! Don't you listen to the programme? #427
The wading went away. The crate turned round once, and bobbed off in the direction of the frogs. #428
Noemi took her sleeve back. Her eyes were shut, and she was breathing slowly and evenly, with a slight snore. #429
Sixty-one is a song called My Heart Goes Round and Round. I had played it on Wednesday, twice, for a friend. #430
