@ids 571
@title Salvage Rights #1
@recap They won the tub race for a trophy that turned out to be plaster, and then the very parts they needed began washing up in fish crates. Koharu woke the drowned bell by accident, and has decided to keep it ringing. #2

== hard-labour
@date 18 July
@bg bathhouse day
@music bathhouse-rules
@ambience cicadas
The trial took four minutes. The sentence was Mrs Oda's baths, both sides, every morning until the seventeenth of August. #3
By nine o'clock the prisoner had redesigned the brush. #4
Oda (angry): What is that on my broom handle? #5
Koharu (neutral): Three brushes and a hinge. It does the corner and both walls at once. #6
Oda (angry): It's a punishment. It's meant to take a long time. #7
Koharu (neutral): I'll go round twice, then. Your drain's slow, by the way, and Mount Fuji's coming away from the wall. #8
Oda (neutral): You'll leave Mount Fuji alone. You're not to improve anything. And what's he doing in there with his trousers rolled up? He wasn't sentenced. #9
Itsuki: I dropped something. #10
Oda (neutral): You've been dropping it for an hour, with soap. #11
@hide oda
She went off to count the milk. Koharu worked her way along the tiles until we were scrubbing the same one. #12
@music three-burglars
Koharu (neutral): I had the lid off the pump this morning. Don't look round. You know I made the impeller out of woks? They've gone. #13
Itsuki: Gone where? #14
Koharu (sad): Sort of inward. It looks like a cabbage. Eight seconds, and it's folded every blade. #15
Itsuki: Can you make another? #16
Koharu (neutral): There's not a wok left on the island. People are starting to talk. No, it's got to be bronze, six-inch, left-hand thread, and they're ninety thousand. #17
Itsuki: How much have you got? #18
Koharu (neutral): After the cork? I've got the money for your radiogram. #19
Itsuki: So that's that. #20
Koharu (smile): Go and look at the calendar. By the milk fridge. Casually. #21
I went and had a casual look. It was the Fishermen's Co-operative calendar, and July was a photograph of two wet men holding up a trophy. #22
It stood on a black plinth. It was golden brown, with six curved blades. It was an impeller. #23
Itsuki: That's never. #24
Koharu (smile): The Harbourmaster's Cup. Came out of the first pump they ever had here. Six-inch. I've been to the prize-giving with callipers up my sleeve. #25
Itsuki: You want to steal it. #26
Koharu (angry): I want to WIN it. What do you take me for? Winner keeps it a year. I'll have it back on the plinth by next July, with a bit of a polish. #27
Koharu (neutral): Sea Day tub race, Monday. Four years I've come second to the Nagi brothers, who've one neck between them, and all for want of a bailer. #549
She rapped on the big cedar tub where the lost property lived, and raised her voice. #550
Koharu (smile): Mrs Oda! All right if I have this, same as usual? #551
Oda (neutral): If you'll behave. Last year you threw the runner-up's ham over the ferry. Your sandbag's in the coal hole. #552
Koharu (neutral): Shan't need the sandbag. #553
@music off
Mrs Oda had begun lifting out umbrellas. She looked at Koharu, and then at my rolled-up trousers, and began putting them back. #554
Oda (neutral): It's in use. #555
Koharu (surprised): You just said! #556
Oda (angry): It's got worm. Take the Manabe boy, and it might not have. #557
Koharu (angry): Manabe weighs as much as the tub! What rule is it? Go on, what number? #558
Oda (sad): It hasn't a number. I stood on that quay a fortnight ago and watched them get him out with a hook. He's not going in again in anything of mine. #559
Koharu had nothing to say to that. She picked up her brush. I had been let off, without even having to be a coward, and I waited to enjoy it. #560
But my gasket was in that pump. It had been on duty for eight seconds in its life. #561
Itsuki: Does anyone else have a tub, Mrs Oda? #562
Oda (angry): Nobody who'd lend it you. I'll see to that by dinner time. #563
Itsuki: There's half an oil drum behind the tram shed. #564
Oda (angry): That would go down like a stone! It's all edges! You'd be cut to ribbons! #565
Itsuki: I'd much rather have the cedar. #566
Oda (sad): Is she making you? #567
Itsuki: Not this bit. #568
She looked at me for so long that an umbrella slid off the heap and opened. Then she took the tub by the rim and emptied the lot on the floor. #569
Oda (angry): You'll wear a vest. And it has to have a name, for the programme, so I'll know what to tell the coroner. #570
@hide oda
@music three-burglars
Koharu (neutral): You do it. I'd only call it Tub One. #42
She said it without looking at me. She had been scrubbing the same tile since the oil drum. #571
@choice #44
* [set a3_tub_welder] "The Welder." #45
  Koharu (surprised): They'll boo us. There's people lost a whole episode of something last night. #46
  Itsuki: Then they'll be watching. #47
  Koharu (laugh): Oh, that's horrible. I'll paint sparks on it. #48
* [set a3_tub_rule] "Rule Nine." #49
  Koharu (neutral): What's rule nine? #50
  Itsuki: Something to do with another man's mackerel. #51
  Oda: IT'S NO ANSWERING BACK. #52
  Koharu (smile): That'll do for a bailer. #53
* [set a3_tub_land] "Dry Land." #54
  Koharu (neutral): Why? #55
  Itsuki: So that whatever happens, I can tell myself I'm on it. #56
  Koharu (smile): That's the saddest thing I ever heard. I'll do it in capitals. #57
@end
@music bathhouse-rules
She went back to her corner. After a while the brush slowed down. #58
Koharu (sad): It's the same harbour. It goes right past that ring. #59
Itsuki: I know. #60
Koharu (neutral): About half of them sink. I'm telling you so you've got the figure. #61
Itsuki: I'll have the waistcoat. #62
Koharu (sad): It's not allowed. Mr Goto says it's buoyancy. #63
Itsuki: Ah. #64
Koharu (neutral): What time does she fill these, tomorrow? #65
Itsuki: Five. #66
Koharu (neutral): Be here at ten past. Bring your trunks, and don't have breakfast. #67

== floating
@date 19 July
@bg bathhouse day
@music nineteen-minutes
@ambience hum
The big bath on the men's side is five metres long and comes up to my thigh. At ten past five on Sunday it was tepid, and perfectly smooth, and waiting. #68
Koharu was standing in the middle of it in her overalls. #69
Koharu (neutral): I'm not going to teach you to swim. Swimming's just showing off. I'm going to show you that you're a bad shape for sinking. #70
Itsuki: Is there a good shape? #71
Koharu (neutral): Anvil. I've been all over you, and there's no anvil in it anywhere. #72
She took a bar of soap from one pocket and an empty bottle from the other, and let go of both. #73
Koharu (neutral): Soap sinks. Bottle floats. You think you're soap, but you've got six litres of air in your chest. You're a bottle. Just keep the cork in. #74
Itsuki: I lie in the Sounder twice a week. I don't know why that's all right and this isn't. #75
Koharu (neutral): That's got a cradle. You trust the cradle. So I'm the cradle. Turn round, sit down, and go over backwards. #76
Itsuki: Your gloves will get wet. #77
Koharu (angry): They've been in worse than you. Back. #78
One hand went between my shoulders, and the other took the back of my skull like a part that she was thinking of buying. #79
The ceiling came round. It had a skylight that I'd never noticed. The water crept up my neck and put a finger in each ear. #80
@sfx heartbeat
Itsuki: I'd like to stop. #81
She had me upright before I'd finished the word. #82
Koharu (neutral): That was two seconds. Good. #83
Itsuki: You actually stopped. #84
Koharu (surprised): You said stop. One knock, whoever says it. Did you think I was going to tell you it's for your own good? #85
Itsuki: That's how it's usually done. #86
Koharu (neutral): Well, it's a rotten way to test anything. You'd only find out where it breaks. Again when you like. #87
The second time was five seconds. The third was four. The sixth time I got as far as noticing that my feet had come up by themselves. #88
Koharu (neutral): What's it like? When it comes on? I can't fix it if I don't know the noise it makes. #89
Itsuki: It's the ceiling. I keep thinking the ceiling's going to come down. That there's only a little bit of air, and it's getting thinner, like a slice of ham. #90
Koharu (neutral): It's five metres up. #91
Itsuki: I know. And I feel as if I've got to keep talking. As though it's very important to somebody that I sound all right. #92
Koharu (sad): Well, it's not to me. Sound how you like. #93
Her face was upside down over mine, with the skylight behind it. From there I could see that she had a freckle under her chin, where it was no use to anyone. #94
Koharu (neutral): Now, I've got about a teacup's worth of you on this bottom hand. It's only there for show. Are we ready to launch? #95
@choice #96
* [+5] "You're the fitter. Would it hold?" #97
  Koharu (surprised): Would what? #98
  Itsuki: Me. If I were a job. #99
  She gave it real thought. She pressed me down a centimetre and watched how I came back. #100
  Koharu (smile): I'd sign for it. #101
  Itsuki: Then take it away. #102
* [-2] "Just hold me under till I get used to it." #103
  Koharu (angry): No. #104
  Itsuki: It'd be quicker. I wouldn't blame you. #105
  Koharu (angry): You'd be banging and shouting and I'd be stood here not letting you up. Don't ever ask me that. I've gone all cold. #106
  She had, too. I could feel it through the leather. It was five minutes before either of us was fit to launch. #107
* [0] "Could we have the soap demonstrated again first?" #108
  Koharu (neutral): The soap's not changed its mind. #109
  Itsuki: Then I name this ship. #110
  Koharu (neutral): God help all who sail in her. Chocks away. #111
@end
The place between my shoulders went cool. Nothing else happened. It went on not happening. #112
I was lying on the water, with my head in one leather hand, going up a little when I breathed in. #113
Koharu (smile): There you are. Bottle. #114
Itsuki: Don't let go of the top end. #115
Koharu (neutral): Wasn't going to. You've got a bit that sticks up back here, did you know? Even wet. #116
Itsuki: You've found it? I've been looking for years. #117
Koharu (surprised): It's just here. It's where it's always... #118
Her thumb had gone straight to it and was flattening it down, with a sort of double stroke. It sprang up. She did it again. #119
Koharu (blush): Where it's always been, I should think. Right. That's floating. Now we'll do holding your breath, and that's with your face in, so you can't look at me. #120
@music bathhouse-rules
I did nine seconds. She wrote it on the tiles in wax crayon, low down behind the buckets, and ruled a long column underneath. #121
Oda (angry): Rule two! #122
Itsuki: So that's what it is. #123

== the-race
@date 20 July
@bg quay regatta
@music okinose-morning
@ambience crowd
Sea Day was bright and blowy. Fourteen tubs were knocking together at the foot of the harbour steps, and the whole town had come to see them go down. #124
@if a3_tub_welder
  We were booed all the way along the quay. Koharu bowed to both sides. #125
@elif a3_tub_rule
  Mrs Oda had read the name on our bow, if a tub has a bow, and was telling people that she had nothing to do with us, from the best seat. #126
@elif a3_tub_land
  She'd painted DRY LAND on the inside, at my end, where I could see it. #127
@end
Koharu (neutral): Tactics. I paddle. You bail. When I say lean, lean, and if a Nagi speaks to you, don't answer, it's a trick. #129
Itsuki: Why is the bottom so slippery? #130
Koharu (neutral): Candle wax. Six coats. It's not against the rules, I've read them, it's only against the spirit. #131
Two tubs along, Sayo Tokiwa was sitting bolt upright with a chart on her knee, explaining something to a technician who had thought it was his day off. #132
Koharu (angry): What's she doing here? She's never entered. She doesn't even like outdoors. #133
Daigo (laugh): And Manabe's gone for a solo entry! They said it couldn't be done in a laundry basket! He's lined it with a shower curtain! #134
@hide daigo
Examiner: Competitors! Round three buoys and back! No sails, no motors, and no biting, Isobe! #135
Koharu (angry): That was ONCE. #136
We were right beside the mooring ring. I looked at it. It had been a good friend to me, and I could have reached it from where I sat. #137
@sfx knock
Two knocks came through the cedar, from her end. She hadn't turned round. #138
I gave her two back with the saucepan. #139
Examiner: Go! #140
@sfx splash
@music tub-race
Daigo: And he's away to a flying— #141
That was all of Daigo's race. He went straight down with his arms folded, still in the starting position. #142
Noemi: And they're off, listeners, under a light fall of snow. The Bishop's made a good start on the inside. #143
Itsuki: What's she talking about? #144
Koharu (angry): She does it with her eyes shut! BAIL! #145
A tub is a thing for staying where you are in. It takes any other suggestion as an invitation to spin. #146
Koharu dug a hole in the sea in front of us, and we fell into it, and she dug another. #147
About a third of each hole came in over my side. I put it back. #148
Koharu (angry): Faster! Don't look at it, you're not choosing a melon! Scoop and chuck! #149
We were sixth at the first buoy. The postmistress and the priest had locked together and were slowly revolving. The school staff went under in a body, singing. #150
Koharu (neutral): Lean! #151
I leaned. My ear touched the harbour. We went round the buoy on our rim, and came out fourth. #152
Noemi: A whale has been sighted, and disqualified. #153
Fisherman: Oi, Mainland! Your shoelace is undone! #154
Itsuki: Thank you, it's meant to— #155
Koharu (angry): THAT'S A NAGI! #156
It cost us half a bucket. #157
The brothers went by, shoulder to shoulder, and Koharu said something that made a mother on the quay cover a pram. #158
At the second buoy we were third. And out in front, a long way off to the left where nobody else had gone, was Sayo, hardly paddling at all. #159
Koharu (surprised): She's found a current! There's no current there! She's gone and worked one out! #160
Itsuki: Can we get in it? #161
Koharu (angry): I'm not using her current! #162
Itsuki: It's ninety thousand yen! #163
Koharu (angry): I'll use the EDGE of it! #164
The edge of it was plenty. We came up on the Nagis hand over hand. #165
I'd found a rhythm by then, and the saucepan had stopped touching wood at all. #166
@sfx splash
Ahead of us, Sayo arrived at the last buoy at precisely the time she had predicted, and was met by a wave that she hadn't. #167
It filled her tub exactly to the brim. She sank to the armpits, still holding the chart. #168
Koharu (laugh): Ha! Round that off! #169
So it was us and the brothers, rim to rim, with sixty metres to go. That was when I noticed that I was bailing as fast as ever and the water was winning. #170
There was a bung in the bottom of Mrs Oda's tub. Or there had been. It had six coats of wax on it, and it was floating past my knee. #171
I lunged, and it went over the side. A neat column of harbour stood up between us, as thick as my wrist. #172
@show koharu surprised
Koharu looked round. She saw the hole, and the water round my waist, and my face. She saw the finish. And she took her paddle out of the water. #173
Koharu (sad): Steps are just there. I can have you on them in ten seconds. Say stop. #174
@choice #175
* [0] "I don't know! You decide!" #176
  Koharu (angry): I can't! I want it too much, I'm not fit to! #177
  While we were discussing it, the wash from the Nagis knocked me over, and I sat down hard in the middle of the tub. #178
  The fountain stopped. We both considered what that meant. #179
* [-2] "Never mind me. I'd drown to get you that cup." #180
  Koharu (angry): Don't you EVER say that! Not for a joke! Not for anything! #181
  She was actually turning for the steps. I had to throw myself on the hole, seat first, and shout that I took it back and was only in it for the ham. #182
  She gave me a look that I could have done without, and swung us round. #183
* [+5] "I'm a bottle. Paddle." #184
  I put down the saucepan, turned round, and sat on the hole as hard as I could. #185
  Koharu (surprised): Is it sealing? #186
  Itsuki: It's taking the difference! #187
  Koharu (laugh): Oh, you beauty! You gasket! Hold that! #188
@end
@shake
I saw the next fifty metres backwards. The paddle bent. She was screaming on every stroke. #189
We had two fingers of tub left above the water. #190
The sea was round my ribs, inside and out, and I remember thinking quite calmly that the ceiling was a long way up. #191
Examiner: Isobe! By a handle! #192
Crowd: Hooooo! #193
Noemi: And it's Old Needle, for the seventh year running, with the Bishop nowhere. A black day for the Church. #194
@sfx splash
A metre past the line she stood up to cheer, and the tub went out from under us. #195
I kept the cork in. I went over backwards and looked at the bunting, and my feet came up. #196
When the boathook arrived, I was able to tell it that I was all right, thanks. #197
@music okinose-morning
@hide all
The prize-giving was on the fish dock. We stood on a pallet, draining. #198
Examiner: Quiet! Second, the Nagi brothers. Come and get your ham. Walk! #199
Nagi: Beaten by a girl and a cork! Don't you bring that ham home! I shan't look at it! #200
Examiner: Manabe, did not start. I don't care what you call it, boy, you went down in the same place you got in. #201
Daigo (laugh): It's a record, and they can't take it away from him! #202
@hide daigo
Examiner: And the Harbourmaster's Cup goes to Isobe, K., and bailer. Amagai, didn't I have you for swimming? #203
Itsuki: Briefly, sir. #204
Examiner: I never have understood that result. But I saw you just now, on your back. That was a genuine float. #205
Itsuki: It was about a metre. #206
Examiner: It was a metre and a half. Chin up, hips up. That's how it's done. I'd put my name to that. #207
He shook my hand. I'd had the Board's congratulations in writing, and been using them as a bookmark, but I went hot to the ears. #208
Examiner: Would the winner like to say a few gracious words? #209
Koharu (laugh): YES! I would like to say, HA! #210
Examiner: Thank you. #211
Koharu (laugh): I haven't finished! HA! #212
Her father was at the back, on the roof of the tram, with his cap off. He had stopped it in the middle of the street, with passengers in it, to listen. #213

== the-steps
@date 20 July
@bg quay sunset
@music nineteen-minutes
@ambience sea
It took until evening for the tide to give us back the tub. I waited for it on the harbour steps, and Koharu stood over me, eating a corn cob. #531
Koharu (neutral): You've got your feet in it, you know. #532
Itsuki: They were wet anyway. Can I ask you something? You took your paddle out. #533
Koharu (angry): I was changing grip. #534
Itsuki: You'd wanted that cup for four years. You were sixty metres off, and you were going to put me on the steps. #535
She went along a whole row of the corn before she answered. #536
Koharu (sad): You had the face on. From the swim test. I laughed at that face once. #537
Koharu (blush): I looked round, and I didn't want the cup any more. It came back after. It was only a second or two. #538
Nobody had ever preferred me to anything. I had no remark for it, and I remember how odd that felt, going to the drawer and finding it empty. #539
Itsuki: Thank you. #540
Koharu (blush): Well. Don't tell the Nagis. #541
She snapped the cob, and held half of it out sideways without looking. It was the half with the corn still on. #542

== the-cup
@date 20 July
@bg pump-house night
@music hold-this
@ambience crickets
She carried the cup through the town on her head. She took it to show the Nagis twice, in case they'd missed any of it. #214
It was ten at night before we could get it to the shed, in the lost property, under the umbrella. #215
Koharu (laugh): "By a handle!" Did you see the big one's face? He'd got his speech in his hat! #216
Itsuki: I've got a perfectly circular bruise. #217
Koharu (smile): You'll be able to show your grandchildren. Lamp. Let's have her off this plinth. #218
She had laid out a clean cloth. She'd already built the soft starter, out of a dustbin, and it stood by with its lid off. #219
Koharu (smile): Look at the curve on that. They knew how to cast, then. Somebody did that with a bit of sand and his thumb. #220
Koharu (neutral): She's light, mind. I thought that this morning. I thought, that's the plinth being heavy, making her seem light. #221
Itsuki: Does that work? #222
Koharu (neutral): Course it does. Hold her steady. I'll just ring her, you can tell good bronze by the note. #223
@music off
She took the spanner out of my pocket, to the end of its cord, and gave one blade a tap. #224
It said "tock". #225
Koharu (neutral): That's the varnish. #226
She tapped it again. The tip of the blade dropped on to the cloth. It was white inside. It was plaster. #227
There was a slip of paper stuck under the plinth. I'd have given a lot to have been holding the lamp somewhere else. #228
@sfx paper
Koharu (neutral): "Replica. Original sold to pay for bunting." #229
Koharu (neutral): That's thirty years ago, that date. That's before I was born. #230
Itsuki: Koharu. #231
Koharu (neutral): It's very well done. They've even put in the wear. #232
I thought of the runner-up's ham, and worked out which way I would duck. #233
She got out the glue. She stuck the tip back on, and held it for the full two minutes, and mixed a little brown paint with a little gold. #234
@music low-quarter
Koharu (sad): I put you in the harbour for that. #235
Itsuki: I put myself in. #236
Koharu (sad): I had callipers on it. Three years running. I never once thought to tap it. Do you know why? Because I didn't want to hear. #237
Koharu (neutral): Ninety thousand. If I stop having lunch that's fourteen months. Then there'll be something else. There's bearings, those won't last. There's belts. #238
Koharu (sad): Old Hirano's eighty-four. He's got a plum tree down there he asks after. As if it's in hospital. #239
She was touching in the crack with the corner of a rag. It was already invisible. #240
Koharu (sad): It's a cement mixer, Mainland. It's a cement mixer and some woks. I'm a kid who's made a den. #241
@choice #242
* [0] "We did win, though. Nobody can sell that for bunting." #243
  Koharu (neutral): We did. #244
  Itsuki: By a handle. #245
  Koharu (sad): It was nice, wasn't it? While it lasted. I can see why the Nagis are so stupid. #246
* [+5] "It's two baths down. I checked the Stick." #247
  Koharu (angry): You can't see two baths on the Stick. It'd be a thousandth of a hair. #248
  Itsuki: Then your sum's wrong, and it didn't pump anything. #249
  Koharu (angry): My sum's not WRONG. It shifted four hundred litres at six metres' head, on WOKS, which is more than the Board's done in seven... #250
  Koharu (blush): Oh, shut up. #251
  Itsuki: That's a lot of water, for a den. #252
* [-2] "I get paid on Friday. You can have all of it." #253
  Koharu (angry): And then I'd owe you. #254
  Itsuki: It would be a present. #255
  Koharu (angry): That's worse! That's owing with no amount on it! I've got no room, Mainland, I'm full up, I can't take on anybody else! #256
@end
She stood the cup on the shelf over the door, and squared it up. #257
Koharu (neutral): I said it out loud, you know. At the prize-giving, when they handed it over. I said, "Six-inch, left-hand thread, come to Mother." Right into the microphone. #258
Itsuki: I think they put it down to emotion. #259
Koharu (neutral): I've been saying it under sinks for a year. I say it in my sleep, Mum says. She thought it was a boy. #260
@sfx radio-tune
@music slack-water
It was past midnight. Neither of us had the strength to go home, so I pulled out the knitting needle and we had the radio on while she cleaned the brush. #261
It was the usual sort of thing. Noemi said that the Swiss had lodged an appeal, and then played the start of some dreadful song, for somebody's friend. #262
Koharu (neutral): I don't know how people can listen to this. #263
Itsuki: Shall I turn it off? #264
Koharu (neutral): No. I like to know she's up there. #265
Itsuki: You never speak to her. #266
Koharu (sad): It was her grandad, Mainland. The one who drowned that night. What would I say? #267
Koharu (neutral): I do her aerial when she's asleep. #268

== flotsam
@date 22 July
@bg low-quarter noon
@music okinose-morning
@ambience cicadas
On Tuesday she did the baths, twelve gates and no talking. On Wednesday we went out to the shed at dinner time, to put a sheet over the pump. #269
@sfx pinch
Pinch (surprised): Click! Click-click! #270
He was down at the water's edge, dancing round something on the stones. #271
Koharu (neutral): If that's another dead ray, I'm not burying it. #272
@hide pinch
It was a fish crate, with NAGI stencilled on the end. #273
It had fetched up exactly at the foot of our steps, the right way up, with one piece of seaweed laid across it. #274
Koharu (neutral): Good wood, that. Get the lid off, we'll have it for kindling. #275
I got the lid off. It was full of straw. I moved some of the straw. #276
@music off
Itsuki: Koharu, what does left-hand thread look like? #277
Koharu (neutral): Like right-hand thread in a mirror. Why? #278
Koharu (surprised): Why, Mainland? #279
She came down the steps one at a time. She lifted it out in both arms, and the sun got into the blades and slid round. #280
She didn't say anything. She just stuck out her elbow toward my pocket, and I got out the spanner and tapped it for her. #281
@sfx clank
It rang for a quarter of a minute. Some cicadas stopped to listen. #282
@music hold-this
Koharu (tearful): That's a B flat. #283
Itsuki: Six-inch? #284
Koharu (laugh): It's even got the key in the keyway! It's got a little bag with the NUT in! #285
Itsuki: Who do you think left it? #286
Koharu (surprised): Left it? Nobody left it. It's washed up. #287
Itsuki: From where? #288
Koharu (neutral): The sea. Things fall off ships all the time. There was a beach on the other island got nine thousand left shoes. #289
Itsuki: This isn't the sea. It's on the inside of the wall. #290
Koharu (neutral): Spray. #291
Itsuki: Over a nine-metre wall. In a flat calm. With the lid nailed on. #529
Koharu (neutral): You get freak spray. Ask any fisherman. #530
Itsuki: It weighs twelve kilos. The straw's dry. #292
Koharu (angry): It's a well-made crate! It's salvage, it's below the tide line, and I've got rights! Are you going to stand there doing sums or open the door? #293
@bg pump-house day
We had it fitted by two. Turning it over by hand, she found that the main bearing had a rumble, and mentioned this at some length, that evening, in Row B. #294
I'll run ahead a little here. On Saturday there was another crate at the foot of the steps, with a pair of bearings in it. It had the same piece of seaweed. #295
Over the next fortnight the sea brought us two drive belts, a pressure gauge, a tin of the good grease, and a box of split pins in assorted sizes. #296
But I had my say that first afternoon, while she was doing up the nut. #297
@near crates
Itsuki: Of all the things in the world that could float to this shed, why would it be the one you need? In your size? Two days after you needed it? #298
Koharu (neutral): Luck. #299
Itsuki: You don't believe in luck. You told me it's what people have instead of maintenance. #300
Koharu (neutral): Well, I've never had any before. I didn't know it was like this. #301
Itsuki: It says NAGI on it. #302
Koharu (angry): Everything says NAGI on it. Half the island's furniture says NAGI. I was put to bed in one. #303
Koharu (sad): Nobody knows about this place. And if they did know, they'd not be sending me presents. You can take that from me. So it's luck. It's got to be. #304
She said it to the nut. Through the window I could see a long way down the embankment, and there was no one on it but somebody's grandmother, with a pram. #305
@farside crates oda
  @bg low-quarter noon
  @show oda neutral
  The pram had last held a baby who was now the postmistress. It pulled to the left, and twelve kilos of bronze had done it no good at all. #306
  Fumi Oda had meant to be home by now. She'd only stopped behind the signal box to get a stone out of her sandal, for two hours. #307
  The seaweed had been Tamura's idea. He had wanted a starfish as well, and been voted down. #308
  They'd tried it the ordinary way, in the early years. Cakes. A cardigan. Nagi had once simply picked the child up and held her. #309
  Each time she had gone white, and come back in the night, and done something enormous to their drains. #310
  You couldn't forgive that girl. It was like trying to give a pill to a cat. She'd have to be told that they had seen her, first, and she thought nobody had. #311
  @show oda sad
  Four hundred people on an embankment, and one lit window in the wall, with a little figure in it going round and round. #312
  What else would they have been looking at? #313
  So it had to be wrapped in something she would swallow. #314
  From the shed came a long, sweet note, and then a laugh that Fumi had not heard since it used to come over the yard wall and wake her husband. #315
  @show oda angry
  "Ninety thousand," she said to the pram. "It wants to be good." And she blew her nose, and went to see about a bearing. #316
@end
The empty crate was sitting by the door. She'd forgotten about kindling. #317
@choice #318
* [+5] "Luck it is. Lid stays on." #319
  Koharu (surprised): What lid? #320
  Itsuki: If a thing's running and you don't know why. #321
  Koharu (smile): Who told you that? That's very sound. #322
  She gave the nut a last quarter turn, and I saw how frightened she had been that I'd go on asking. #323
* [-2] "I'm going to go and ask Mrs Nagi." #324
  Koharu (angry): And say what? Did you lose an impeller near our secret pump? #325
  Itsuki: I'd be subtle. #326
  Koharu (angry): I've had one nice thing happen! One! It's been here two hours and you want to take it to bits! #327
  I didn't go. She kept herself between me and the door until supper, all the same. #328
* [0] "Maybe it was the stars. You did give the part number." #329
  Koharu (neutral): I've given it four years running. #330
  Itsuki: It's a long way to come. #331
  Koharu (neutral): Then I'll be having a word about their delivery times. #332
* [+5 far crates] Wash the crate, and put it back with a flower in it. #333
  Koharu (surprised): What are you doing? #334
  Itsuki: Returning the sea's dish. You never send one back empty. #335
  She watched me scrub it. Then she took it off me, re-nailed one slat, and fitted it with a pair of rope handles, so that it'd be easier on the back. #336
  Koharu (blush): In case the sea's getting on a bit. #337
  It was gone by morning. The flower turned up in a milk bottle on Mrs Oda's counter, but it's a common sort. #338
@end
@bg pump-house night
@sfx power-up
@ambience pump
That night she lowered the plates into the dustbin a centimetre at a time, and I stood on the roof and watched the town. #339
The street lamps didn't so much as blink. #340
Under my feet Pump One cleared her throat, took hold, and settled down to a steady thud. #341
By dawn there was a wet line on the Stick, and under the line there were three centimetres of plank that I had last seen in the shed. #342

== the-inspector
@date 23 July
@bg sounder-hall lit
@music spoon-thief
@ambience hum
On Thursday the Board sent a man over. He was small and damp, with a tidemark round his suede shoes, and he had been given a list of things to ask about me. #343
Inspector: I didn't draft these, I should say. "Is the ninety-seven giving satisfaction, and is the equipment?" #344
Koharu (angry): Who's the equipment? #345
Inspector: I'm afraid that's you. "Could he go in daily? Could he simply be left in?" #346
Hatori (angry): He could not. Twice weekly is twice more than I advise. I refer you to my memorandum. #347
Inspector: No. No, quite. "Is he aware of any reason why he should not be used more?" #543
Itsuki: Is there one? #544
Inspector: It doesn't say. It's only got Yes and No. #545
Koharu (angry): Put that he's being used. Put that he's got a job on, and I want him back how I lent him. #546
She had got between us, with a wet towel wound round her fist. The Inspector wrote it down, in the margin, and seemed to like it better than the form. #547
Inspector: There's one more thing, off the list. I took a turn along your embankment. Is the water usually so low? There's a sort of rim. #348
Koharu had been getting into the cradle. She stayed as she was, with one leg in the air. #349
Hatori (neutral): It has been a dry summer. #350
Inspector: Only I thought I heard a pump. I'd have to put in a pump, you see. There's a box. #351
The Director turned his head and looked at Koharu's leg, and at the bronze dust in her eyebrows. It can't have taken him a second. #548
Hatori (neutral): I understand that it is frogs. Is there a box for frogs? Then, Amagai, in you go. #352
@hide all
@sfx dive
@bg black
@music off
@ambience underwater
@synchro
  She had been awake for two nights, listening to her pump. I could feel it on the way down, a slow thud in the dark, and I followed it to the blue door. #353
@depth 1
  @bg sea-house shallows
  @music shallows
  The kitchen was hung with bunting. The sardines were going round the lampshade in heats. #354
  Koharu (smile): You're just in time. It's about to start again. #355
  Itsuki: What is? #356
  Koharu (smile): Monday. #357
  It was taking place in the washing-up bowl. Fourteen walnut shells were lined up along one side, and as I bent over them, one sank. #358
  Koharu (laugh): There goes Manabe. I love that bit. #359
  Itsuki: How many times have you watched this? #360
  Koharu (neutral): I'm checking it for faults. Here's us. Look at that cornering. #361
  Itsuki: The Nagis weren't that small. #362
  Koharu (neutral): It's perspective. #363
  Itsuki: They've got tails. #364
  Koharu (angry): Whose head is this? #365
  She had made a few other adjustments. The crowd went back for miles. Sayo, going down at the last buoy, called out, "Isobe, you were right about everything." #366
  I looked for myself, expecting a sandbag. I was there all right, a grain of rice with a tuft, bailing away. #367
  She hadn't improved me at all. She had got how my tongue sticks out. She'd got a cut on my left thumb that I had forgotten about myself. #368
  Itsuki: You've left me as I was. #369
  Koharu (neutral): Haven't got round to you. #370
  Itsuki: You were facing the other way. How do you know about my tongue? #371
  Koharu (blush): It's a shiny paddle. Shush, it's the finish. #372
  The walnut crossed the line by several lengths. The Landlord, at the head of the table, slowly raised a card with a 6 on it. #373
  Koharu (angry): He's never satisfied. #374
  Itsuki: Does it go on to the part where we tap the cup? #375
  Koharu (smile): No. I've cut it off there and put a hem on it. You can, you know, with some of them. #376
  She glanced at the rug under the table, just for an instant, and then stirred the bowl with her finger and lined the shells up again. #377
@depth 2
  @bg sea-house shelf
  @music shelf
  The kitchen was empty. I found her down the long passage, among the racks of other people's ruined things, standing over a fish crate with a label in her hand. #378
  Koharu (angry): It won't go anywhere. #379
  Itsuki: There's a space there, by the trumpet. #380
  Koharu (angry): That's Out. It's all Out, from here to the end. This is an In. I haven't got a rack for In. #381
  Itsuki: What do you usually do when you're given something? #382
  Koharu (neutral): Find out who it was and do their guttering. Then it cancels. #383
  Itsuki: And if it was the sea? #384
  Koharu (sad): That's what I'm saying. Where do you even start? #385
  She shoved it with her foot. It slid a little way and bumped against a curtain that I'd taken for the wall, and the curtain swung. #386
  There was a cupboard behind it, packed to the top. A cardigan, with the shop pins still in. Seven birthday cakes. A cushion with goldfish on it. #387
  Itsuki: Koharu, what's this? #388
  Koharu (neutral): That's not In. That's just Left Here. I'm minding it. #389
  Itsuki: Who for? #390
  Koharu (sad): Whoever they meant it for. They think they're giving it to this nice girl who does their taps. #391
  Koharu (sad): I keep it all clean. If she ever turns up she can have the lot. #392
  The cakes had their candles in, twelve to eighteen, all still burning away under the water. On top of the newest was Mrs Oda's lunch box, empty. #393
  Itsuki: You ate that one. #394
  Koharu (blush): It was on the wrench. #395
  Next to the lunch box was something that I couldn't make out at first, since it was only a shape: a round dent in the water, as if someone had sat down hard. #396
  Itsuki: Is that me and the bung? #397
  Koharu (blush): I don't know what to do about that one. I've been all over your bike and there's nothing left to oil. #398
  Itsuki: You could just keep it. #399
  Koharu (neutral): Don't be disgusting. Help me get this crate in, and lean on the door. #400
@depth 3
  @bg sea-house trench
  @music trench
  I went down through the kitchen floor, and the house came with me and got darker. When it stopped, the thudding had stopped too. #401
  She was standing at the window in the fish-light. Outside was Net Lane, and it was dry. #402
  Koharu (neutral): It's finished. This is the day after. I come and have a look at it sometimes, when I'm not paying attention. #403
  It was beautifully done. The steps were scrubbed, and there was smoke from every chimney. Mrs Oda was shaking a mat. Mr Hirano sat under his plum tree. #404
  Itsuki: They look happy. #405
  Koharu (smile): Don't they? I've done the fig and everything. #406
  Behind us, her parents were having supper at the big table. There were two bowls and two stools. #407
  Itsuki: Where are you? #408
  Koharu (neutral): How do you mean? #409
  Itsuki: Which bit are you in? Are you at the gates? #410
  Koharu (surprised): No. No, I don't think I'm anywhere. It's finished. #411
  Itsuki: But you'd still be somewhere. #412
  Koharu (neutral): You don't leave the scaffolding up. #413
  She said it without any sadness at all. She might have been telling me which way to turn a tap. #414
  Itsuki: What did you want to be? Before? #415
  Koharu (neutral): Fat. I wanted to be a great fat woman who owned a crane. #416
  Itsuki: You could still do that. #417
  Koharu (sad): I can't see it. I've tried. It gets as far as this and then it's just the end of the roll. #418
  Koharu (tearful): When that cup turned out to be plaster, there was a bit of me was glad. I thought, that's fourteen more months there's a use for me. #419
  I looked up and down the lane for somewhere to put her. In the end I breathed on the window and drew it there with my finger: a jib, a cable, a hook. #420
  Koharu (neutral): That'd fall over. You've got no counterweight. #421
  I added a small figure hanging off the back, with a tuft. #422
  Koharu (blush): It'll fade, you know. It's only breath. #423
  She was standing so as to keep the current off it. #424
@end
@sfx splash
@bg sounder-hall lit
@music significant-figures
@ambience hum
@hide all
I came up with the sixteen numbers. The last four said fog. #425
Inspector: That's the last one, and I'm sorry about it. "Does he wear out at all?" #426
Koharu (smile): Here, Mainland, I've got another one. I've been in that tub before! I went down the bathhouse stairs in it, with that kid. He was in front. He was the brake. #427
Itsuki: Same kid as the tooth? #428
Koharu (neutral): Must be. I can only ever get the back of him. #429
Hatori (sad): That will do, Isobe. Dry yourself. #430
He had snapped his pencil. The Inspector looked at the two halves, and then for quite a long time at me, and left that box empty. #431

== nine-times
@date 24 July
@bg pump-house night
@music hold-this
@ambience pump
The fog came on Friday, as ordered. By the start of our shift it had filled the window, and was working on the keyhole. #432
Koharu (neutral): What we want is a float switch. Right out at the deep end. Then if the level does anything funny she shuts herself off, and I could go to the toilet. #433
Itsuki: That's three hundred metres of wire. #434
Koharu (smile): It would be, for an amateur. Move that crate. #435
Behind it, low in the brickwork, was an iron box that had been painted over so often it looked upholstered. She had the lid off in a minute. #436
Koharu (neutral): This used to be a tramway shed. All the old signal wires come through here, and they go right down the hill under the water. Lead-covered. Lovely stuff. #437
Itsuki: What were they for? #438
Koharu (neutral): Points, lamps, I don't know. They're all dead. I only want a pair that's still in one piece. I put a few volts down, and you tell me if the needle moves. #439
There were twelve pairs, with paper tags that had turned to felt. I knelt by the meter and yawned. It was eight minutes to twelve. #440
Koharu (neutral): One. #441
Itsuki: Nothing. #442
Koharu (neutral): Two. #443
Itsuki: Nothing. Do you ever think about just having an evening? #444
Koharu (neutral): This is an evening. Three. #445
Itsuki: Other people go to the pictures. #446
Koharu (neutral): I've been to the pictures. I did their projector. Four. Why, did you want to go to the pictures? #447
Itsuki: Nothing. I might. In principle. #448
Koharu (blush): Five. Who with? #449
Itsuki: Nothing. Well, your father thinks it would be you. #450
Koharu (blush): It'd keep the story up, I suppose. Six. It'd be a sort of maintenance. I'm not getting anything on these, I'll try it off the big battery. Seven. #451
The needle went over so hard that it clicked. #452
@music off
@sfx crossing-bell
It came from a long way out, flat and sweet, through the wall and the fog and the noise of the pump. #453
It was an everyday sort of sound. It made you want to look both ways. #454
@show koharu surprised
Itsuki: Is that the crossing? Koharu, it's the bell on the mast. Take the wire off. #455
She didn't take the wire off. Her arms had come up in front of her, both fists together, one above the other, and they had started to go round. #456
Itsuki: Koharu! #457
@sfx clank
I hit the pipe. Once, as hard as I could. #458
@flash
She dropped her hands. In the same moment the iron box spat a green spark, and a smell of burnt lead went round the shed. The bell had rung nine times. #459
@ambience off
I shut down the pump. She was standing against the map with her hands jammed under her arms. #460
Koharu (sad): That's the line gone. That's burnt right through, that'll never go again. #461
Itsuki: Are you all right? #462
Koharu (neutral): What time is it? #463
Itsuki: Five to twelve. Just after. #464
Koharu (sad): It would be. #465
Itsuki: What were you doing, with your arms? #466
Koharu (angry): Getting a shock. That's what it looks like. Do you think anyone heard? #467
I opened the door. All up the hill, one after another, smears of yellow were coming out in the fog. #468
@music the-quiet
Koharu (sad): It rang that night. It's the last thing anybody heard, before the water. Old Mr Urabe rang it, and it's never rung since. #469
Itsuki: Noemi's grandfather. #470
Koharu (sad): She'll have had her headphones on. She'll have been getting her records out. She won't have heard. Put it on, Mainland. She'll be doing the Swiss. #471
@sfx radio-tune
@ambience static
I pointed the needle at the tower. Midnight came, and there was no signature tune. You could hear the room. #472
When she did speak I didn't know her at first. She sounded wide awake, and very young. #473
@quote
Noemi: I heard you, Grandpa. Same time next week? #474
Koharu reached over and pushed the knitting needle down into the radio, slowly, until it clicked. #475

== same-time
@date 24 July
@bg low-quarter fog
@music low-quarter
@ambience sea
She was out of the door and off along the rails before I'd found the torch. I caught up with her by the sound of her pockets. #476
Itsuki: Where are we going? #477
Koharu (angry): Tower. I'm going to tell her. It was a fault, it was me, it was pair seven. It'll take ten seconds. #478
Itsuki: You'd have to say what you were doing in the shed. #479
Koharu (angry): Then I'll say! #480
We got as far as the foot of the tower path. High up there was a blur of lamplight, with a darker blur in it. It was an open window, and someone leaning out. #481
She had left a record playing to itself. She had her hood down. I'd never seen her with her ears showing, out of doors. #482
Koharu stood with one boot on the bottom step. #483
Koharu (sad): She's listening for if he says yes. #484
Itsuki: She might have been joking. She usually is. #485
Koharu (sad): She said it straight. She's not said a thing straight since we were in the juniors. #486
Koharu (neutral): She came to school the week after, in that coat. It trailed on the floor. Teacher said how sad we all were, and she said, what about? He's popped out. #487
Koharu (sad): And I sat behind her. Seven years, with my hands under the desk. #488
The boot came down off the step. She walked back along the embankment, not fast, until we were over the place where the wardrobe was tied. #489
Koharu (neutral): How far would you say that mast is? #490
Itsuki: Three hundred metres. #491
Koharu (neutral): Eight minutes, with rags round the oars. There's a ladder up it. The striker's on the outside, you could work it with a finger. #492
Itsuki: Koharu. #493
Koharu (neutral): You'd have to get the spacing right. It's a bit quicker than you think. Nine, and then stop dead, like a wire going. #494
Itsuki: You'd be pretending to be her dead grandfather. #495
Koharu (angry): I know what I'd be doing! #496
Koharu (sad): She's going to be at that window next Friday whatever I do. That's done, I've done that. All I get to pick is whether she stands there and nothing happens. #497
Koharu (tearful): She's knocked, Mainland. She's done two knocks. You always do two back. #498
The fog dripped off the wires. She was waiting for me to tell her it was wrong, and she had her answer ready, and I don't think she believed in it. #499
@choice #500
* [-2] "It's a lie, and it'll hurt her worse in the end." #501
  Koharu (angry): Everything hurts worse in the end. That's what the end's for. #502
  Itsuki: You could just talk to her. #503
  Koharu (angry): I haven't got the tools for that! I've got a boat and a finger! #504
  I may have been right. I've noticed that it's very little use, at the time. #505
* [0] "It's a lovely thing to do." #506
  Koharu (sad): It's not. It's a bodge. It's tape round a pipe. #507
  Itsuki: Tape's all right. #508
  Koharu (neutral): Tape's what you put on so you don't have to look. Don't call it lovely, I'll start thinking it's fixed. #509
* [+5] "It's a patch. When does it come off?" #510
  She looked round at me. It was what she would have asked. #511
  Koharu (neutral): When the water's too low to row. Middle of August, about. Then I'll get down to that hut on foot, and see if there's anything real to give her. #512
  Itsuki: And if there isn't? #513
  Koharu (sad): Then I go up them steps and say it was only me and pair seven. You can hold me to it. #514
  Itsuki: I'll write it down. #515
@end
She climbed down to the wardrobe and began tearing her rag into strips, and binding them round the rowlocks, a week early. #516
@music lanterns
Koharu (neutral): She's never to know. Not from you, not from your list. #517
Itsuki: No. #518
@reveal bell
Koharu (sad): She asked him on the air, and it was me that heard. So it's me that answers. Every Friday, five to twelve, I row out there and ring that bell. #519
Itsuki: You'll want someone to hold the boat against the mast. #520
Koharu (surprised): It's the deepest bit. It's seven metres. I wasn't going to tell you the number. #521
Itsuki: Otherwise you'll just go backwards. #522
She finished the rowlock. She did the other one, and tested it, and it made no sound at all. #523
Koharu (neutral): So that's baths at five, gates at six, dives Mondays and Thursdays, prefabs Sunday. Pump from ten till four. Bell on Fridays. #524
Itsuki: When do you sleep? #525
Koharu (smile): I've been meaning to look into that. #526
She yawned so widely that I heard her jaw crack, and tied up the boat with a knot that I'd never seen her use before. #527
@hide koharu
When she had gone up the steps I went back and looked at it. It was a granny knot, and it came undone in my hand. #528
