@ids 542
@title Hold This #1
@recap Koharu took Itsuki on as a clamp, and mended his bicycle instead of apologising. After their first dive he followed her to a shed on the embankment, where she means to drain the Low Quarter by herself. #2

== six-sharp
@date 2 July
@bg crank-room day
@music hold-this
@ambience cicadas
I reported to Gate Nine at two minutes to six, with the spanner held out in front of me so that I couldn't forget it again. #3
Koharu (angry): You're late. #4
Itsuki: You said you start at six. #5
Koharu (neutral): I start at six. I get here at five, so there's something to start. What's that? #6
Itsuki: It's yours. You left it in my shirt. #7
Koharu (smile): My nineteen! I had the whole bench out looking for that. #8
She took it, gave a nut on the wall a quarter turn, and put it back in my shirt. #9
The crank room was a stone box inside the wall, with one window and a smell of hot pennies. Every tool hung on a painted outline of itself. #10
Itsuki: So when do we dive? #11
Koharu (neutral): We don't. There's a memo. Read it out, I've got my mouth full. #12
@sfx paper
Itsuki: "Paired dives are postponed pending a review of the towels." #13
Koharu (neutral): He can keep that up till Tuesday, then the Board comes and sits on him. Read the bottom. #14
Itsuki: "In the interim, divers are at the disposal of their keels." #15
Koharu (smile): Disposal. #16
Itsuki: I think it's just an expression. #17
Koharu (smile): Three years I've been putting in for a second vice. Three years! And they send me one that does its own stairs. #18
She swallowed the last of a rice ball, found some chalk behind her ear, and wrote five words up the wall, starting at the skirting. #19
Koharu (neutral): Weight. Clamp. Lamp. Mate. Fitter. That's the ranks, bottom to top. Yesterday you were a Weight, and I'll be honest, you were a kilo short. #20
Itsuki: What are you? #21
She pointed at the ceiling. #22
Itsuki: How long does it take to get to Fitter? #23
Koharu (neutral): Five years. You've got nine weeks, so don't go buying the hat. Hold this. #24
It was two halves of a pipe. I held them together while she did something to the join that made it too hot to hold. #25
Itsuki: It's getting quite warm. #26
Koharu (neutral): Clamps don't know that. #27
Itsuki: Might there be a spare pair of gloves? #28
Koharu (neutral): Bucket by the door. Not now! After. And not these, ever, so don't ask. Now, rules. I've only got two, I'm not Mrs Oda. #29
Koharu (neutral): See the hatch in the floor? Valve pit. Don't stand on it. #30
I hadn't been going to. I'd walked round it on the way in, I noticed, by about the margin you'd give a sleeping dog. #31
Koharu (neutral): See the thing under the tarpaulin? #32
It stood in the middle of the room, chest high, with an iron elbow sticking out at one side. She had arranged the entire workshop so as to have her back to it. #33
Itsuki: Is that the crank? As in crank room? #34
Koharu (neutral): No, you don't see it. That's the rule. #35
Itsuki: What about the jars? Can I see those? #36
There were two, on a ledge over the bench. One was full to the neck with brass washers. The other was empty, and had been dusted. #37
Koharu (angry): Three rules. #38
@sfx clank
The pipe came apart in my hands. One half rolled under the bench, and a morning's worth of solder ran off the other and set on my shoe. #39
She looked at the shoe. She breathed in through her nose. #40
@choice #41
* [0] "Sorry. I'm so sorry. I'm not usually like this." #42
  Koharu (neutral): What are you usually like? #43
  Itsuki: Further away from things. #44
  Koharu (neutral): Well, that's two sorries and the pipe's still in half. I've never seen the use of them. Fetch the other bit. #45
* [+5] "I moved. Show me where my elbows go." #46
  She had her mouth open for something else, and had to put it away. #47
  Koharu (surprised): In. Against your ribs. You don't hold with your arms, arms get bored. You hold with your skeleton. #48
  She kicked my feet apart, shoved my shoulders down, and leaned on the pipe with all her weight. It stayed where it was. So did I. #49
  Koharu (smile): There. You've had that skeleton eighteen years and nobody's shown you what it's for. #50
* [-2] "Wouldn't it be quicker to buy a new pipe?" #51
  Koharu (angry): Buy. #52
  Itsuki: From a shop. #53
  Koharu (angry): This pipe's done thirty years in salt water and it's had one bad day. I hope nobody ever takes you to a shop. #54
@end
The second join held. She flicked it, listened, and hung it on the wall, where it turned out to be part of a pipe that ran off through the stone both ways. #55
Koharu (neutral): That goes all round the Ring, and down the pit. Radios pack up in the wet, so we knock. Get your spanner out. #56
Itsuki: Your spanner. #57
@sfx clank
Koharu (neutral): One knock's stop. Whatever it is, whoever says it. Three's tea. #58
Itsuki: What's two? #59
Koharu (neutral): Two's "you there?" And you do two back, for "still here". You always do two back. I don't care if you're sulking or on fire. #60
Itsuki: What if I don't? #61
Koharu (neutral): Then I come and get you, and you'd better be dead. #62
She said it cheerfully, hunting for the chalk. Then she drew a small arrow on the wall, a little way below Clamp, and wrote MAINLAND beside it. #63
I looked at that arrow a good deal, between pipes. #64

== four-metres
@date 3 July
@bg quay noon
@music spoon-thief
@ambience sea
The swimming test was on Friday at ten: twenty-five metres of harbour. I've been told that I did four, and that some of them were horizontal. #65
Mr Goto got me out with a boathook, through the waistband, in front of most of the town. None of them made a sound. One person did. #66
Koharu (laugh): Four! I've dropped spanners that got further! Oh, do the arms again. Mainland, do the thing with the arms! #67
I'd have liked to. I had a remark ready, too. But my jaw had locked, and I was lying on the stones with both hands round a mooring ring, shaking. #68
I was out of the water, and I knew I was. I couldn't get the news to my hands. #69
@music off
@show koharu surprised
I watched her see it. The laugh stayed on her face for a second with nobody behind it. #70
Koharu (neutral): Right. He's needed at Nine. Urgent job. Mind your backs. #71
@bg crank-room day
@ambience cicadas
She walked me there by the sleeve, two kilometres, on the side away from the sea. Then she stood me at the bench and put a small hammer in my hand. #72
Koharu (neutral): That's a flange. That's a sheet of cork. Cork goes on the flange, and you tap round the edge till the edge cuts it. Then it's a gasket. #73
Itsuki: I c-can't keep my hand still. #74
Koharu (neutral): Don't want it still. Want it going up and down. You're halfway there. #75
@music nineteen-minutes
I tapped. It's a very small noise, and it changes when you're exactly on the rim, from a thud to a tick. #76
Koharu (neutral): Hear that? Follow that. Don't look at me, I'm not cork. #77
Itsuki: What does it do? When it's finished? #78
Koharu (neutral): No two bits of metal are really flat. They think they are. Bolt them together and they leak. So you put something soft between, and it takes the difference. #79
Itsuki: And gets squashed. #80
Koharu (smile): That's the career, yes. #81
Thud, thud, tick. Somewhere around the second bolt hole my teeth stopped. I'd made a puddle on her floor, and she had stepped over it twice without comment. #82
Itsuki: That's the job gone, then. He said it was subject to the test. #83
Koharu (neutral): Bolt holes with the round end. #84
Itsuki: I don't know why I'm like that. I go under and it's as if my body's read ahead. #85
Koharu (sad): I thought you were just bad at it. Like funny bad. I thought you were putting some of it on. #86
She had picked up a file and was looking round for something that needed filing. Everything in that room was already perfect. I saw her eye fall on my shoes. #87
@choice #88
* [+5] Hold up the gasket. "Well? Be honest." #89
  Koharu (surprised): Honest honest? #90
  Itsuki: I've been pitied by a whole harbour. I could do with a change. #91
  Koharu (smile): It's a disgrace. It looks chewed. It's got five holes and the flange has four, and I was watching, and I don't know when you did it. #92
  It warmed me more than the towel had. She seemed better for it, too. #93
* [-2] "You laughed. You might at least say sorry." #94
  Koharu (sad): I might. #95
  She stood there with the file. I saw her throat move. She really was trying, and the word would not come up. #96
  Koharu (angry): You've put five holes in that. It's a four-hole flange. #97
* [0] "It probably was funny, from the side." #98
  Koharu (neutral): It was, a bit. Up to the ring. #99
  Itsuki: I'll try to finish earlier next time. #100
  Koharu (sad): Don't help, Mainland. Give it here. That's got five holes in it. #101
@end
She wrote a 1 on my gasket, knocked a nail into the wall, and hung it up. #102
Itsuki: Why keep it? #103
Koharu (neutral): So you can see it from number two. It's a long nail, don't worry. #104
Itsuki: I'll be on the morning ferry. #105
Koharu (angry): Then I've wasted a nail. #106
@sfx door
@music spoon-thief
At twenty past five Daigo Manabe fell in at the door, having run from the Institute. #107
Daigo (surprised): Extraordinary scenes! The result's up on the board, and it's gone to Amagai! Forty metres, passed! #108
Itsuki: The course was only twenty-five. #109
Daigo (laugh): That's what makes it such a performance! #110
Koharu (surprised): I was there. He went down like a bag of bolts. #111
Daigo (neutral): The Director's been looking at it for a quarter of an hour. He's tried it with and without his glasses. But it's gone to the Board, so it stands. #112
Itsuki: It's a mistake. I should tell someone. #113
Koharu (neutral): Maybe they measured the boathook. Leave it. If a thing's running and you don't know why, you don't take the lid off. #114
Itsuki: That's the second thing I've passed this week without doing it. #115
Koharu (neutral): Well, you failed the gasket. Six o'clock tomorrow, you can fail another. #116

== two-back
@date 4 July
@bg wall-walk noon
@music ferry-weather
@ambience sea
On Saturday the foreman came to see what had been delivered. She was a square woman with a rusted ladder rung in her hand, still partly wrapped in a form. #117
Foreman: Isobe. #118
Koharu (smile): Morning. Was that on your chair? That's dangerous, that is. #119
Foreman: That? #120
Koharu (neutral): Clamp. Institute's paying. He doesn't need feeding, he's got an old lady for that. #121
Foreman: Four. #122
Koharu (angry): I have not been through four. Three. The Sato boy left because of his chest. #123
Foreman: Twelve's short of a painter. He could paint. #124
I should say that painting sounded wonderful. It's done on the dry side of the wall, sitting on a plank, and I'd seen a man at it with a flask. #125
Koharu (neutral): He's halfway through a nail. Give me till tonight. If he's no good on the grease round you can have him, and I'll throw in the crab. #126
Foreman: Isobe. #127
It seemed to be a complete language. That one meant yes, and that she would be watching. #128
On the grease round, one of you goes inside the wall, down a gallery as wide as a wardrobe, and pumps. The other walks along the top to see it come out. #129
Koharu (neutral): Thirty strokes at every red mark. Not twenty-nine, I'll know. I'll be right over your head, and I'll knock. #130
Itsuki: Which side of the gallery is the sea on? #131
Koharu (neutral): The cold side. Don't lean on it and it won't lean on you. #132
@hide koharu
@bg black
@music off
@ambience hum
It was all right, actually. It was dark and dry, and the pipe ran along beside my ear. Thirty strokes, ten paces. Thirty strokes. #133
@sfx clank
Every few minutes the pipe said tink, tink, and I got out the spanner and said tink, tink. #134
I'd had longer conversations that I got less from. After an hour I could tell when she was eating. #135
@sfx pinch
At the nineteenth stop I put the spanner on the floor to wipe my hands, and heard it leave. #136
Itsuki: Pinch. That isn't a spoon. Pinch, look at it, it's got a hole in the end. #137
Pinch: Click. #138
Tink, tink, said the pipe. #139
Itsuki: Just a minute! #140
I tried my knuckle on it, which made no more noise than a moth. The crab had gone under a cable tray. I lay down and went in after him as far as the hips. #141
Tink, tink. #142
Tink, tink. Tink, tink. Tink-tink-tink-tink-tink— #143
Then it stopped. Good, I thought, she's got bored. #144
The nearest way in was the door at Gate Eight, two hundred metres back. There was also a ventilator directly above me, with a steel cover, held by six bolts. #145
@sfx clank
@shake
@flash
Daylight fell on me, and then most of a ventilator, and then a pair of hands took me by the ankles. #146
@bg wall-walk noon
@music falling-glass
@ambience sea
Koharu (angry): Where's the water? How deep is it? Did you swallow any? Look at me! What day is it? #147
Itsuki: Saturday. There isn't any water. The crab took the spanner. #148
Koharu (surprised): The crab. #149
Itsuki: It was only a minute or two. #150
Koharu (angry): It was three minutes and ten seconds! What did I tell you? What's the one thing I told you? #151
Itsuki: You told me three things, and then the jars. #152
Koharu (angry): You do two BACK! #153
A gull got up off Gate Eight. She was grey under the grease, and she still had me by one foot. #154
I looked at the ventilator. She hadn't undone the bolts. There was a crowbar lying beside it with a new bend in it. #155
Itsuki: It's a dry gallery. You told me yourself. It's never had a drop in it. #156
Koharu (sad): I know it hasn't. #157
Itsuki: Did somebody not knock back? Once? #158
Koharu (neutral): No. Never. Nobody's so much as cut a finger on my shift. You can look in the book. #159
Koharu (sad): I just don't like it when somebody's going on and on underneath you, and then they're not. #160
She seemed as puzzled by it as I was. She noticed my foot, and gave it back. #161
@music hold-this
@sfx pinch
@show pinch smile
Pinch came up through the hole with the spanner held over his head, hoping that it might be a spoon in a better light. #162
I took it off him. Then I pulled the lace out of my left shoe, put it through the ring end, and tied the other end to my buttonhole. #163
@hide pinch
Koharu (neutral): What's that supposed to be? #164
Itsuki: It won't happen again. #165
Koharu (neutral): That's a granny knot. #166
Itsuki: It may happen once more. #167
She cut it off, and did it again with a metre of orange cord out of her own pocket, and a splice. It took ten minutes. It would have towed a car. #168
Itsuki: Doesn't this make it harder to give back? #169
Koharu (angry): I'll cross that bridge when I want my spanner. #170
A square shadow fell across us. The foreman considered the hole, the cover, the crowbar and the six sheared bolts, in that order. #171
Foreman: Isobe? #172
Koharu (neutral): It was rattling. #173
Foreman: Painter? #174
They both looked at me. A long way round the Ring I could see the man on his plank, unscrewing his flask. #175
Itsuki: I've got twenty-six marks to go. I'd rather not hand over in the middle. #176
The foreman gave me the rung to hold, and walked away. I've since learned that people have retired from the gates with less. #177
Koharu (blush): Well, get back down, then. What do you want, a band? #178
@sfx clank
She knocked about twice as often for the rest of the day. I answered every one. #179

== sunday-round
@date 5 July
@bg high-street noon
@music okinose-morning
@ambience cicadas
Sunday was her day off, so we started at six, and I carried the toolbox. #180
She rode a delivery bicycle with a vice bolted to the rack. I ran behind. She was good about waiting at corners, and left as soon as I got there. #181
The prefabs stand in rows behind the high street. They were put up for the Low Quarter's families, for six months, seven years ago. #182
Koharu (neutral): Row A, Tamura, dripping tap. Row B, Nagi, freezer door. Old Hirano's wireless. Then gutters. #183
Itsuki: Did they ring you? #184
Koharu (neutral): They never ring. You have to go round and listen. #185
She went in at Mr Tamura's without knocking. He was standing in front of his sink in a clean shirt, with a plaster on each thumb. #525
Tamura: It's done, Koharu. I did it myself. I got a book out. #526
Koharu (surprised): You did what? #527
Tamura: So that's twenty minutes you've got spare. I've cut a melon. I've put the chair where there's a breeze. #528
She moved him aside and watched the tap. It didn't drip. She gave it a full minute, and then got into the cupboard and felt all round the joint. #529
Koharu (sad): That's a good job. You've even taped the thread. #530
Tamura: It took me three evenings. Do sit down. #531
Koharu (sad): Was it not lasting, how I did it? #532
Tamura: Oh, no. Oh, it isn't that. I only thought, a young girl, on a Sunday... #533
Koharu (neutral): No, it's handy. I'll take you off the round. You'll not want me traipsing through. #534
@hide koharu
She walked out past the melon. Through the window I could see her standing by her bicycle, twenty minutes early, with nowhere to be. #535
Tamura: Oh, dear. I've done it wrong. Young man, is that a spanner? Which way is undo? #536
I'd known since Thursday, so I showed him. He got down on his knees in the clean shirt, and three evenings began to patter into the cupboard. #537
Tamura: Koharu! It's gone again! Oh, it's all over the floor! #538
Koharu (smile): Well, what did you expect, out of a book? Shift. Mainland, bucket. #539
It took her twenty minutes. He stood behind her the whole time, holding the plate. #540
The rest of the round had more sense. People lifted their feet for her and went on with their breakfast. #542
Nagi: Get out of my freezer! You did it last week! Go and lie in the sun! Go and chase a boy! #189
Koharu (angry): It was humming flat. #190
Nagi: Take a bream, you wretched child! #191
Koharu (neutral): Just eaten. #192
Mrs Nagi stood there with the bream. I happened to look back from the gate, and she was still holding it out, and had stopped shouting. #521
At old Hirano's there was nothing wrong with the wireless, so Koharu went over it until there was, and put that right. #522
Hirano: Eh? Done, is it? Sit down a minute, then. She's gone. Has she gone? She always goes. #523
I kept a tally. By noon we had been in twenty-two homes and she'd refused two bream, a melon, eight cups of tea and a kitten. #193
The rest of the town she charged. I saw her take three hundred off the postmistress for looking at a hinge. #194
Itsuki: Why are the prefabs free? Why can't he even give you a slice of melon? #541
Koharu (neutral): Bulk discount. Last one. Wipe your feet, and don't be interesting, or we'll never get out. #196
@sfx door
@music bathhouse-rules
The last one was her own. It had a tram driver's cap on the peg, and a table laid under the awning. The door shut behind us without the smallest sound. #197
Misaki: You've brought somebody! Papa, she's brought somebody, put your shirt on. And this must be... #198
Her mother had a ladle in her hand. It tipped slowly forward and poured miso soup on her slipper. #199
Koharu (neutral): Mainland. He's my clamp. #200
Isobe: Now then. Well. How do you do. Mother, your foot. #201
He shook my hand, and went on shaking it, and then didn't seem to know how it came off. #524
Misaki: It's only soup. Sit down, dear. No, on the end, you'll want room for your elbow. Is that enough rice? That's not enough rice. #202
There were four stools. I took the end one, her parents took two more, and Koharu picked up her bowl and went and stood by the water butt. #203
Nobody remarked on it. Her stool had a cushion, with a pattern of goldfish, as plump as the day it was made. #204
Isobe: It's a bit of a squeeze. We'd a big table, in the old house. My grandfather made it. It sat ten. #205
Misaki: Papa. #206
Isobe: Oh. No. This is a good one too, Haru. I didn't mean anything. It folds. #207
Over by the water butt the chopsticks had speeded up. #208
Misaki: There's a seat here, Haru, if your legs are tired. #209
Koharu (neutral): Goes down quicker this way. #210
Her mother nodded. She had obviously asked at every meal for years. Then all three of them, for some reason, looked at me. #211
@choice #212
* [-2] Pat the cushion. "Come on. Your mum's made all this." #213
  Koharu (angry): I know who made it. #214
  Misaki: It's all right, dear. Leave her. Please. It's all right. #215
  Koharu (sad): I'll be at the bike. #216
  She left half a bowl on the lid of the butt. Her mother put a saucer over it, and I wished that I had been born without hands. #217
* [0] Ask her father about the tram. #218
  Isobe: The tram? Well. It goes from the pier to the school. Then I walk through to the other end, and it goes from the school to the pier. #219
  He took me through the stops, in both orders. Koharu finished her rice, rinsed the bowl and stood looking at the gutter, which was flawless. #220
  Koharu (neutral): I told you not to be interesting. I should've said interested. #221
* [+5] Eat fast. "Gutters next, is it?" #222
  Koharu (surprised): Rows C to F. #223
  Itsuki: Then I'll need seconds, Mrs Isobe, if it can be made to travel. So will the management. #224
  Her mother was already pressing rice into triangles. Six went into the toolbox. Koharu, who took nothing from anybody, could hardly search a colleague. #225
  Koharu (blush): They'll taste of grease. #226
  She ate four of them, up a ladder. #227
@end
@bg high-street sunset
@music okinose-morning
We finished at seven. I'd run about fifteen kilometres behind a bicycle, and I did the last stretch without bending my knees. #228
Koharu (neutral): What's wrong with your feet? #229
Itsuki: Nothing. I think one of them's burst. #230
Koharu (angry): Why didn't you say? Haven't you got a bike? #231
Itsuki: There's one in Mrs Oda's yard. There's a bush growing through it. #232
Koharu (neutral): Hm. #233
Itsuki: You've been very quiet about Friday's swim, by the way. Everyone else has told me about an uncle who sank. #234
Koharu (sad): What about Friday? Nothing about Friday. #235
She had turned red, and was picking at the tape on her handlebar. It had been two days since she laughed, and I seemed to be the only one who'd got over it. #514
Koharu (neutral): Which side of the yard? #236

== the-bicycle
@date 6 July
@bg bathhouse day
@music bathhouse-rules
@ambience cicadas
Oda (angry): Rule seventeen. No grinding of metal in the yard at three in the morning. #237
Itsuki: I was asleep. #238
Oda (neutral): I didn't say it was you. I'm telling you the rule. Go and look, and take that crab off my step. #239
The bush was stacked by the wall in lengths, tied with wire. Where it had been stood a black roadster with the sun running round its rims. #240
It had new tyres and a new chain. The saddle had been fed something. I lifted the back wheel and turned the pedal, and it was still spinning after breakfast. #241
Oda (sad): My husband bought that the year we married. It never went as well as that. Nor did he. #242
Itsuki: Did you see who it was? #243
Oda (neutral): I saw a pair of goggles and I heard some language. It might have been anyone. #244
@hide oda
@bg wall-walk noon
@music ferry-weather
I should explain about me and bicycles. Every one I have ever borrowed has thrown me. I grab with my left, being left-handed, and it's always the wrong brake. #245
I came down the ramp by Gate Eight much too fast, met a cat, and grabbed. #246
The bicycle stopped as if I'd thought of it. The cat and I looked at one another. I got off and followed the cables with my finger, and then did it again. #247
@bg crank-room day
@music hold-this
Koharu (neutral): You're early. What's happened, has the sea gone? #248
There was an ivy leaf in her goggle strap. She had the eyes of someone who has been awake since Sunday. #249
Itsuki: Somebody's mended Mrs Oda's bicycle. #250
Koharu (neutral): There's a lot of it about. #251
Itsuki: In the night. For nothing. #252
Koharu (neutral): Probably couldn't stand looking at it. Probably nothing to do with anything anyone said on any quay. Pass the grease. #253
@choice #254
* [0] "It was you, wasn't it? Thank you. It's beautiful." #255
  Koharu (blush): It's a bike. It's not beautiful, it's round at both ends. #256
  Itsuki: Well, I'm grateful. #257
  Koharu (angry): Well, do it outside, it's getting on the tools. #258
* [+5] "Whoever it was, we're square about Friday." #259
  She went on greasing. It was a small bearing, and it was disappearing from view. #260
  Koharu (blush): They did the hubs as well. You can't see the hubs. #261
  Itsuki: Then they can laugh at me once more, free. #262
  Koharu (smile): They'll save it for something good. #263
* [-2] Get out your wallet. "Those tyres weren't free." #264
  Koharu (angry): Put that away. #265
  Itsuki: Just for the parts. #266
  Koharu (angry): If you pay for it, it's only a bike! Then I've got to go and do something else! #267
  She heard that, and went and put her head in a cupboard. #268
@end
I reached over and took the leaf out of her goggles, and laid it on the bench between us. #269
Koharu (angry): Fine. Five hours. There was a nest in the saddlebag and I had to rehouse it. #270
Itsuki: Can I ask one technical question? How did you know to swap the brakes? #271
Koharu (neutral): I didn't swap the brakes. #272
Itsuki: The front's on the left. #273
Koharu (angry): Front's on the right. It's always on the right. I've cabled two hundred bikes on this island, I could do it in a sack. #274
@music off
I wheeled it in. She squeezed one lever, and then the other. She crouched, and followed the cable with a leather finger, as I had. #275
It crossed over under the handlebar in a neat small loop. The left lever had been bent inward, too, to shorten the reach. #276
Koharu (surprised): That's extra work, that is. You have to cut a longer outer. I'd have had to go back to the bag for it. #277
Itsuki: You've seen me use a hammer. You must have noticed. #278
Koharu (neutral): I noticed it was the wrong hand. I never thought about it for brakes. I wasn't thinking at all, it was three o'clock, I was thinking about noodles. #279
@music the-quiet
@reveal bicycle
Koharu (sad): I mended your bike, all right? But I never told my hands to set it left-handed. They just went and did it. Like they'd done it before. #280
She was holding them a little away from her sides. #281
Itsuki: It's a good thing. It saved a cat. #282
Koharu (sad): And why've I bent that in? You've got great long fingers. That's set for a kid. #283
Itsuki: People do things on automatic. #284
Koharu (angry): I don't. I don't let them. They do what I say, when I say, and I know the reason. That's the whole... #285
She tightened the buckle on one wrist, and then on the other, by a hole each. #286
Koharu (neutral): Do you want it put back? #287
Itsuki: No. It's the first one that's ever fitted. #288
Koharu (neutral): Then get it out of my workshop. #289
@music hold-this
Itsuki: It hasn't got a bell, I noticed. #290
Koharu (angry): It's had five hours! I tried three bells and they were all wrong for it. You'll get a bell when I find the bell. Till then, shout. #291
@hide koharu
I put it in the notebook that night as Odd Thing thirty-one. It was the first on the list that had frightened somebody other than me. #292

== star-festival
@date 7 July
@bg shrine-hill festival
@weather drizzle
@music okinose-morning
@ambience crowd
The Star Festival celebrates two lovers who are allowed to meet once a year, provided it doesn't rain. It was raining. #293
Everyone else had come in cotton robes, to hang wishes on the bamboo. We had come with a ladder, because the lanterns were on Koharu's circuit. #294
Koharu (neutral): Once a year, across a river, and they wait for magpies to make a bridge. She's a weaver! She's got rope! #295
Itsuki: I think it's meant to be sad. #296
Koharu (angry): It's badly organised. Foot on the ladder. #297
Priest: A strip for the young man? One wish each. Nothing about the lottery, it only upsets them. #298
Itsuki: Aren't you doing one? #299
Koharu (neutral): Did it. Same as every year. #300
It was just over my head, on orange paper. It said 6-INCH IMPELLER, BRONZE, and gave a part number. #301
I leaned mine on a rung and sucked the pencil. #302
@choice #303
* [set a1_wish_gasket] "To make one gasket that doesn't leak." #304
  Koharu (neutral): That's not wishing, that's practice. You've wasted a star. #305
  Itsuki: You've seen number five. #306
  Koharu (smile): True. Tie it high up, where they'll get to it first. #307
* [set a1_wish_swim] "The other twenty-one metres." #308
  Koharu (neutral): You've got a certificate for forty. #309
  Itsuki: I'd like to have been there. #310
  She read it again, and tied it on for me with a knot that would have held a barge. #311
* [set a1_wish_sit] "To see my employer sit down." #312
  Koharu (angry): I sit. I sit on the bike. #313
  Itsuki: You stand on the pedals. The saddle's still got the label on. #314
  Koharu (neutral): They're stars, Mainland, they're not miracle workers. #315
@end
We worked our way along the grove, changing bulbs. She read each wish as a fault report. The new hip she had to pass over, but she took down an address or two. #316
The last bamboo stood by itself behind the water trough, where the lanterns hardly reached. It had one strip on it. All the others in the grove were coloured. #317
@music the-quiet
@sfx paper
This was white, and written in square capitals. There was no name. #318
@near wish
LET HIM GO HOME BEFORE THE TIDE. #319
Koharu (neutral): Bulb. Mainland. Bulb. What've you found, something mucky? #320
Koharu (surprised): Oh. #321
Itsuki: It might not be me. There must be lots of hims. #322
Koharu (neutral): There's two on this island with a home to go to, and nobody's spending a wish on Manabe. #323
It was wet right through, so it had been there since before the festival opened. Someone had climbed the hill early, in the rain, to be alone with it. #324
@farside wish noemi
  @show noemi sad
  Noemi was nine metres away, behind the drum tower, being a heap of tarpaulin. She had come back to take it down. #325
  She'd been coming back to take it down since twenty-five to six. The trouble was that she still meant it. #326
  She had picked that bamboo because the bulb above it was dead. Nobody would ever go there. She had forgotten who does the bulbs. #327
  Now he was reading it, with his head on one side and the tuft sticking up, wet. #328
  It was supposed to be for the stars. They were a long way off and didn't know anybody, so you could tell them the truth. #329
  There hadn't been room on the strip for the rest. Let him go home, and get a dull job, and go bald. Let him be eighty, somewhere with no view. #330
  He was going to think that somebody hated him. She turned that over, and saw that it might work, and felt sick. #331
  @show noemi tearful
  And there was the Spanner, coming down the ladder with her chin out, getting between him and a piece of paper. #332
  She didn't even know why she was doing it. She just went and stood there, where she had presumably always stood. #333
  "Good," Noemi told the drum, not on any frequency. "Bite whoever wrote it." #334
@end
I'd had a week of free squid, and had begun to think that I was liked. Now I went back over all those kind faces, wondering which of them wanted me gone. #335
Koharu (angry): That's Hatori. Square letters, no manners. He's been trying to post you home since you got here. #336
Itsuki: Would he ask the stars? He'd send them a memo. #337
Koharu (angry): That is a memo. And which tide? We get two a day. If you're going to threaten my clamp, put a date on it. #338
She had her side cutters out. She'd got the jaws round the string, and there she stopped, and looked at me sideways. #339
Koharu (neutral): Well? It's your curse. Do you want to go home? #340
@choice #341
* [-2] "Maybe I should. You'd get on faster without me." #342
  Koharu (angry): Course I would. What's that got to do with it? #343
  Itsuki: I only thought, if I'm in the way... #344
  Koharu (angry): Don't fish. I can't stand fishing. If you want telling you're wanted, go and see the ice man, he'll cry on you. #345
  She put the cutters away and left it hanging. #346
* [0] "I'd like to know who wrote it, first." #347
  Koharu (neutral): I've told you who. #348
  Itsuki: You've told me who you'd enjoy it being. #349
  Koharu (neutral): That's how I do all my diagnosis. Leave it up, then. Evidence. #350
* [+5] "Can't. There's a lot of nail left." #351
  Koharu (surprised): There is a lot of nail. #352
  Itsuki: It'd look silly with only five on it. #353
  Koharu (smile): It'd look like I gave up. Right. Let it hang there and watch you not go. #354
  She snapped the cutters shut on nothing, twice, in the general direction of the Institute. #355
* [+5 far wish lend] "Don't cut it. Can we get it out of the rain?" #356
  Koharu (surprised): It wants you deported. #357
  Itsuki: It says "home". If you hated someone you'd just say "away". #358
  She read it again with her lips moving. Then she cut the side out of a bulb carton, and wired it over the strip for a roof. #359
  Koharu (blush): You're soft, you are. You're practically cork. #360
  Behind the drum tower, some tarpaulin sniffed. #361
@end
She screwed in the last bulb. It lit up the white strip beautifully. #362
Koharu (neutral): Nine o'clock. Towels have passed their review. Come on, let's go and get you lost in my head. #363

== first-dive
@date 7 July
@bg sounder-hall lit
@music significant-figures
@ambience hum
Hatori (neutral): To all present. The Board requires paired dives to begin by the seventh. It is half past nine on the seventh. I regard this as prompt. #364
Koharu (angry): Been up the shrine at all, Director? Done any handwriting? #365
Hatori (neutral): I have been counting towels since Thursday, Isobe. Amagai: ten minutes. Find the reading and come out. Do not browse. #366
Itsuki: Sir, may I ask you something? Do you want me to go home? #367
Hatori (neutral): Yes. #368
Itsuki: Before any particular tide? #369
Hatori (surprised): Before all of them. I believed that I had been clear. I have put a ferry timetable in your pigeonhole every day. #370
Koharu (angry): Write something down. Go on. Capitals. #371
Hatori (neutral): To what end? #372
Koharu (neutral): Pen test. I'm servicing all the pens. #373
@sfx paper
He wrote THIS PEN IS SATISFACTORY on the corner of his clipboard. It all sloped hard to the right. There wasn't a square letter in it. #374
Koharu (neutral): He's disguising it. #375
Hatori (neutral): When I wish for a thing, Isobe, I sign it, and keep a copy. Why do you ask? #376
Itsuki: It's only that somebody agrees with you. #377
Hatori (sad): Do they? I should like to meet them. We might have lunch. #378
He looked at me for a moment over the clipboard. I've been disliked by teachers, and I know the expression. He only looked worried. #379
Hatori (neutral): Your left shoe has no lace in it. See that it is remedied. There are a great many steps on this island. #380
@hide hatori
Koharu (angry): It's him. Did you see him not do it? That takes practice. #381
Itsuki: He seemed a bit lonely. #382
Koharu (neutral): So's a conger eel. Come here, let's see that clip. Who's put this on? It's not an earring. #383
She took the tether off me, blew in it, and seated it again with her thumb. Then she ran the whole cord through her fingers, right back to the wall. #384
Technician: It was inspected this morning, Miss Isobe. #385
Koharu (neutral): Not by anyone who has to train up another one. #386
She got into her cradle in overalls, boots off, gloves on. The technician didn't even glance at them. There was a dent worn in each armrest by the buckles. #387
Koharu (neutral): It's the meter under the stairs. Read it and get out. Don't tidy. If I say anything, it's not me, it's the sea, and I shan't remember most of it. #388
Itsuki: Are you nervous? #389
Koharu (angry): Are you? #390
Itsuki: I've been sick twice. #391
Koharu (smile): Well, that's all right, then. One of us has seen to it. #392
@hide all
@sfx dive
@bg black
@music off
@ambience underwater
@synchro
  The water shut over my ears. I went down through the warm dark with my eyes screwed up, and my feet touched a doormat. #393
  It was a blue door, a bit blistered, with a horseshoe on it. I wiped my feet and a little cloud of sand went up. #394
@depth 1
  @bg sea-house shallows
  @music shallows
  Inside was a kitchen full of morning, and also of water. The curtains stood out from the rail. A shoal of sardines was going round the lampshade. #395
  I breathed, by mistake. It went in and out like ordinary air with a better opinion of itself. #396
  Koharu (neutral): Shut the door, you're letting the mackerel out. #397
  She was on her back under the sink, with her ponytail drifting straight up. #398
  Itsuki: What are you doing? #399
  Koharu (angry): There's a leak. #400
  I looked round the kitchen. An eel was coming out of the toaster. #401
  Itsuki: How can you tell? #402
  Koharu (neutral): I can hear it. Drip, drip. Seven years I've been after it. Don't sit there, that's the Landlord's. #403
  At the head of an enormous table, in the chair with arms, was a grouper the size of a sofa. He looked at me as if I were behind with something. #404
  Itsuki: Does he talk? #405
  Koharu (neutral): Never says a word. That's how he gets you. #406
  Itsuki: Is this your old house? #407
  Koharu (smile): Fourteen, Net Lane. Good, isn't it? Dad did the shelves, that's why they're like that. That burn's mine. That other burn's mine. #408
  She showed me round from under the sink, pointing with her foot. She was proud of everything, down to the fly paper, which had caught a prawn. #409
  Everything had been mended. The cups had rivets. The calendar had a splint. Even the sunlight on the floor had a neat line of stitches across one corner. #410
  Itsuki: You said it was a tip. #411
  Koharu (neutral): This is the front. I keep the front nice. #412
  There was a passage beyond the stove, going off into greener water. I took a step toward it, and found that I'd arrived back at the doormat. #413
  Koharu (smile): Six days, I've known you. Stairs are on your left. #414
  Under the table, as I went by, I saw a rug that had been nailed down at all four corners. The shape beneath it was round, with a hinge. #415
@depth 2
  @bg sea-house shelf
  @music shelf
  Inside was a drowned green kitchen, with sardines asleep in the plate rack. A grouper the size of a sofa sat at the head of the table. #416
  Koharu (surprised): How'd you get in this far? Divers stop on the mat. The last one did the whole summer from the mat. #417
  Itsuki: It was open. Who's that? #418
  Koharu (neutral): The Landlord. Don't catch his eye. Well, you're here now, you can carry something. #419
  She led me down a passage that was longer than the house. It was lined with racks, and the racks were full, and everything on them had a brown label. #420
  A sewing machine. A school trumpet. A wedding photograph, a set of false teeth, half a boat. #421
  Itsuki: "Tamura, gramophone, his mother's." "Nagi, height chart." What is all this? #422
  Koharu (neutral): Jobs. #423
  Itsuki: People have asked you to mend these? #424
  Koharu (sad): They mention them. They don't know they're doing it. You're under their sink and they say, we used to have a lovely clock. #425
  She took down the lovely clock. It came apart softly in her gloves, and she put the crumbs back on the rack and straightened the label. #426
  Koharu (neutral): That one's waiting for a part. #427
  Itsuki: How far back does it go? #428
  Koharu (neutral): Hundred and thirty-one houses. It's fine. It's all in order, I know where everything is. #429
  Near the door there was a nail, much newer than the rest. Five rings of cork hung on it, swaying in the current. #430
  Itsuki: Those aren't broken. They're just bad. #431
  Koharu (blush): I had to put them somewhere. It's the only thing in here that's getting better. #432
  Koharu (angry): That was the sea said that. #433
  On the way back I caught my foot on the kitchen rug. It was nailed down, over something round and made of steel. #434
  Koharu (sad): Not that one. #435
  Itsuki: No. I wasn't going to. #436
  Koharu (neutral): Stairs are on your left. #437
@depth 3
  @bg sea-house trench
  @music trench
  The mat gave way. I went down through a kitchen, and the same kitchen darker, and came to rest in a third, where the only light was from the fish. #438
  A vast grouper hung over the table. Beneath him someone had turned a child's bicycle upside down on a newspaper. #439
  Koharu (surprised): Nobody comes down here. I don't come down here. #440
  Itsuki: You're here now. #441
  Koharu (sad): I'm only with them. #442
  She meant her hands. They were working on the bicycle, quick and happy, while she kept her face turned to the wall. #443
  They crossed the cables over. They bent the left lever in. They spun the wheel, and then undid it all and began again. #444
  Itsuki: Whose is it? #445
  Koharu (neutral): Nobody's. Mine was red. #446
  The right hand picked a rice cracker out of the dark, snapped it, and held half out to one side, at about the height of my ribs. #447
  It waited. Then it let go, and the half sank to the floor. There was a drift of them there, up to the skirting board. #448
  Koharu (sad): They do that all day. They cut everything in two and take the small half. They hold doors after I've gone through. #449
  Koharu (sad): They keep putting spanners down on thin air, just here, about pocket high. I've lost dozens. I thought I had something wrong with my brain. #450
  Itsuki: And then last Wednesday one didn't drop. It landed in my shirt. #451
  Koharu (tearful): Don't. I haven't noticed that. I've been really careful. #452
  The hand had found another cracker. Snap. Out it came, patiently, for what must have been the ten thousandth time. #453
  I had to stoop. It was soy flavour, and perfectly dry. #454
  Both hands stopped. They hung there in the water with the fingers a little apart. #455
  Koharu (surprised): What did you do? It's gone quiet. #456
  Itsuki: Nothing. I was peckish. #457
  Under the newspaper I could feel the rim of something steel, shut tight. I moved my foot off it. #458
  Koharu (sad): I shan't remember this. Go and read the meter. Go slowly, though. #459
@end
@bg sea-house shallows
@music shallows
The meter was in the cupboard under the stairs, behind an octopus. It had a row of little dials, and they told me the next four days of the sea. #460
@sfx splash
@bg sounder-hall lit
@music significant-figures
@ambience hum
@hide all
I sat up and said sixteen numbers. A technician wrote them down, looked at them, and went to show somebody. #461
Koharu (neutral): Did I say anything? #462
Itsuki: You introduced me to a fish. #463
Koharu (surprised): Funny. I've got a taste of melon ice. I can't stand melon. #464
Hatori (sad): Amagai. Do you feel in any way reduced? #465
Itsuki: Only damp, sir. #466
Hatori (neutral): Then that will be all. Next pair at a quarter past ten. Isobe, go home to bed. That is not a figure of speech. #467
Koharu (smile): Straight home, Director. #468

== the-pump-house
@date 7 July
@bg high-street night
@music three-burglars
@ambience crickets
The way to the prefabs is to the left of the Institute gate. She turned right. #469
I only went after her to give back the spanner. I'd like that understood. It's just that the bicycle was so quiet, and had no bell, and I didn't like to shout. #470
She stopped behind the tram shed and came out with a sack. She stopped at the school incinerator, and came out with a longer sack. #471
@bg low-quarter night
@music low-quarter
Then she rode up on to the old embankment, where the rails go along the edge of the Low Quarter, and put out her lamp. #472
The rain had stopped. On my right the water lay flat and black all the way to the wall, with the telephone poles wading out into it in pairs. #473
A long way out there was a mast with a bell on it, where a level crossing used to be. I kept to the left-hand rail and thought about pottery. #474
At the far end stood a brick shed marked DANGER, ASBESTOS, WASPS. The three words were in the same fresh paint. There was light under the door. #475
@sfx door
@bg pump-house night
@music off
@ambience off
I had been expecting a still, or a boyfriend. #476
It filled the shed to the rafters. It had a tram's motor, a trawler's gearbox, and a great snail shell of a casing that I later learned had been a cement mixer. #477
A pipe as thick as my body went out through one wall and down into the water. On the casing, very small and straight, she had painted a 1. #478
@sfx clank
Koharu (surprised): Who's that? I've got a blowlamp! #479
Itsuki: It's me. You left your spanner. #480
Koharu (angry): Can't you read? There's wasps! It works for Urabe, she's had nobody up that tower in years! #481
Itsuki: What is it? #482
Koharu (neutral): Sculpture. #483
Itsuki: It's got an inlet. #484
Koharu (angry): Six days! Six days ago you didn't know an inlet from your ear! This is what comes of teaching people! #485
On the wall behind her was a street map, drawn from memory on the backs of twelve memos. Every house had a number, and nearly every number had a name. #486
Net Lane. Cockle Lane. School Steps. I looked at the map, and at the pipe, and out of the door at all that level darkness. #487
@music low-quarter
Itsuki: You're going to drain the Low Quarter. #488
Koharu (neutral): Don't be stupid. It's half a million tonnes. #489
Itsuki: You've worked out the tonnes. #490
Koharu (sad): The Board sent a man, the first winter. He said it could be done in a month with proper pumps. Then he said what it'd cost, and they got the plaque. #491
Koharu (neutral): It's only water. It's not clever. You pick it up and put it over the wall, and you keep doing that, and then there's a street. #492
Itsuki: How long have you been building this? #493
Koharu (neutral): Four years in October. The first one blew up. The first two. #494
Itsuki: Then why is it Pump One? #495
Koharu (angry): Because they don't count if they blow up! #496
Four years ago she had been fourteen. There was a box by the vice, worn hollow on top, that she must have had to stand on. #515
I'd gone closer to the map. One house had been rubbed out and redrawn until the paper was furry. #516
Koharu (sad): That's ours. I can't get the step right. I thought it was two steps, and then I dreamt it was one. #517
Itsuki: Your mother would know. #518
Koharu (sad): Yes, she would. #519
Koharu (neutral): Don't lean on it. Nobody's ever seen that. I don't know if it stands being looked at. #520
Itsuki: Who else is in on it? #497
She didn't seem to understand the question. There was one jam jar on the shelf, and one pair of chopsticks. #498
Itsuki: But they'd help. The whole of the prefabs would come. Your father would bring the tram. #499
Koharu (angry): No. They're not to lift a finger. They're not to know till it's dry and swept and they can walk in and put the kettle on. #500
Itsuki: Why does it have to be you? It was a gate that failed. You were eleven. #501
The blowlamp was still going. She turned it down, a little at a time, until it went out with a pop. #502
Koharu (neutral): I like a project. #503
She walked round me, shut the door, and stood with her back against it. I watched her look me over, as she had the cement mixer once, I suppose. #504
@music hold-this
Koharu (neutral): You talk in your sleep, Mainland? Keep a diary? #505
Itsuki: More of a list. #506
Koharu (neutral): Hm. Only I heard you tell Hatori that your dad knows roughly which country you're in. #507
Itsuki: I don't see what that has to do with it. #508
Koharu (smile): No, nor do I, yet. What's his ship called? #509
