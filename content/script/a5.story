@ids 546
@title Small Repairs #1
@recap On fireworks night they stole Gate Nine's log, which had fused into a brick, and found Sayo's watch on the archive floor. Koharu took off a glove to mend it, and at dawn the first roof broke the surface. #2

== asking-nicely
@date 3 August
@bg chart-room day
@music significant-figures
@ambience hum
We needed the drain plans, and they were in the Institute's archive. I said that before we took up crime we might try asking. #3
Koharu said that was how people got caught. But I had spent Sunday with the Institute's by-laws, and on Monday she came along on her crutch to watch me fail. #529
Hatori (neutral): Amagai. Isobe. If it is about the boot, there is a form. #5
Itsuki: It's about Gate Nine's old log, sir. We'd like to see the drains at the back. #530
Hatori (neutral): The papers of the inquiry are sealed for fifty years. They are behind that door. You may apply when you are sixty-one. #9
Itsuki: Or today, under by-law ninety. Any person who lost a home may have a paper unsealed. I've brought one. I've filled it in, she only has to sign. #531
@sfx paper
He read it through, and turned it over in the hope of a mistake. #532
Hatori (sad): This is correct. Nobody has ever read as far as ninety. #533
Koharu (laugh): He's got you! My Lamp's got you! Give us your pen. #534
Hatori (neutral): You will have seen ninety-one. A paper is unsealed whole, by being read aloud in the school hall. The drains are bound in with the automatic record. #535
Koharu (smile): Read what you like. What record? #536
Hatori (neutral): Every touch on every control, to the minute, on the night of the storm. It is extremely dull. I expect that the whole town would come. #537
@music off
She had done the K. The nib stayed at the foot of it, and a blot began to spread. #538
Itsuki: That's all right, isn't it? We can sit through that. #539
Koharu (sad): This pen's no good. #540
Itsuki: I've got a pencil. #541
Koharu (angry): It's a stupid form! Who asked you to go reading things? I'm not dragging everybody out on a weeknight for some pipes! #542
I had won, and she was looking at me as she'd looked at the gate. I put the pencil away. #543
The Director drew the paper gently out from under her hand. #544
Hatori (neutral): Spoiled, I am afraid. It is a very bad pen. The findings say that the gate failed, Isobe, and they are a good deal shorter. How is the ankle? #545
Koharu (neutral): Attached. #18
Hatori (sad): Good. That is very good. Keep it so. #19
@hide hatori
@music significant-figures
He took the form away with him, in an inside pocket. The door that he'd pointed to was of grey steel, with a strip of paper pasted over the crack. #546
Itsuki: Do you still want it? #21
Koharu (neutral): I want the back of it. I don't have to read the front. #22
Koharu (neutral): Five-lever lock. Go and stand in front of me and look as if you like charts. #23
@sfx door
Sayo (neutral): May I help you? That door is not a public amenity. #24
Koharu (surprised): Tokiwa! I was looking at the hinges. They're a disgrace. #25
Sayo (neutral): They are perfectly silent. I oiled them on Friday. #26
Koharu (neutral): What for? #27
Sayo (neutral): General reasons. #28
She had a tape measure in her hand, which she put behind her back. #29
She looked as though she'd been up for two nights, on good news or bad, I couldn't tell which. #30
Sayo (sad): Isobe, I am glad that you were not crushed. #31
Koharu (blush): Oh. Well. Same to you. #32
Sayo (neutral): Shall you be at the fireworks on Saturday? For the whole time? #33
Koharu (neutral): Start to finish. You? #34
Sayo (neutral): I never miss them. I understand that even the night guard goes up on the roof. #35
Koharu (neutral): Does he? I wouldn't know. #36
Sayo reached up to straighten a chart, and her cuff fell back from the stopped watch. Koharu gazed at it, and suffered. #37
Koharu (sad): Is that still not going? #38
Sayo (neutral): It is as I want it. #39
Koharu (neutral): Only it'll be drying out. The oil goes to varnish. I wouldn't have to start it, I could just... #40
Sayo (angry): No, thank you. #41
@hide sayo
@bg high-street noon
@music okinose-morning
@ambience cicadas
She kept it in as far as the street. #42
Koharu (angry): That's a Marine Chronograph Eight! Twenty-three jewels! They made two hundred! And she's wearing it like a dead mouse! #43
Itsuki: It's her mother's, isn't it? #44
Koharu (sad): Seven years I've had to look at that. Every assembly. Ten past twelve, ten past twelve. And her mum asleep in the clinic the whole time. #45
Koharu (neutral): Her mum used to let me listen to it. She'd hold her arm down and go on with her sums. It had a tick like a tiny little person being right. #46
Itsuki: Sayo isn't in the jar, is she? She didn't live down there. #47
Koharu (sad): No. But her mum was under because of the storm, and something went wrong at ten past twelve. That's a quarter of an hour after the water came in. #48
Koharu (neutral): I don't know how it joins on. I just expect it'll turn out to be my fault. #49
She swung along for a few steps. She'd fitted the crutch with a spring, and a hook for the oil can. #50
Koharu (neutral): Saturday, then. Half past eight, when they do the big ones. You don't have to come, it's prison if we're caught. #51
@choice #52
* [0] "Is there a prison?" #53
  Koharu (neutral): There's a room behind the post office. They keep the election in it. #54
  Itsuki: That doesn't sound too bad. #55
  Koharu (neutral): I did the lock, so we'd be there a while. #56
* [-2] "Let me go alone. Then you needn't even see it." #57
  Koharu (angry): And have you reading it on the way home? #58
  Itsuki: I wouldn't. #59
  Koharu (angry): You read sauce bottles. You read my SOCKS. Nobody carries that book but me. #60
* [+5] "Bring a clip, to keep the front half shut." #61
  She stopped, on the spring, and went up and down slightly. #62
  Koharu (sad): You're not going to ask what's in the front half. #63
  Itsuki: I'm told it's extremely dull. #64
  Koharu (smile): I've got a big bulldog clip. It'd hold a door. #65
@end

== tuesdays
@date 4 August
@bg pump-house night
@music hold-this
@ambience pump
The leak only ran on the big tides, and those were over for a fortnight. She'd boxed in the exhaust with egg trays, and Pump One now went day and night. #66
Tuesday was my first shift alone. The handover took an hour and ten minutes. #67
Koharu (neutral): If she goes "wub", that's weed. If she goes "wub-wub", that's more weed. If she goes "ink", run. #68
Itsuki: You've written it on the wall. #69
Koharu (neutral): Feel the bearing every quarter of an hour. Back of the hand. It should be like a cat, and if it's like a teapot, grease it. #70
Itsuki: That's on my arm. #71
Koharu (sad): She doesn't like the radio after one. And she sometimes does a little cough about three, but it's only for attention. #72
Itsuki: Go to bed, Koharu. #73
Koharu (angry): I'm going! I'm looking forward to it! I've got a pillow and everything! #74
@hide koharu
@sfx door
I listened to the crutch go boinging away along the sleepers. #75
It got fainter rather suddenly, I thought, as though someone were boinging more softly on the spot. #76
@music nineteen-minutes
Then it was just me and half a million tonnes. #77
I felt the bearing. I raked the strainer. #78
At midnight I read the Stick, and wrote "81" in the book, under a fortnight of her handwriting, and smudged it, as I do everything. #79
I had never been left in charge of anything before. At school I'd once been given the hamster for a weekend, but it came with a prefect. #80
At twenty past two I was pouring some tea when I noticed that I'd put the jar down and was standing up. #81
Nothing had happened. The needle was steady. But the thud had a sort of a lisp. #82
It wasn't "wub" and it wasn't "ink". I went along the wall, and up my arm, and it wasn't anywhere. #83
I put the lamp on the drive belt. Once in every turn, a little tongue of loose rubber flicked by. #84
@music falling-glass
The rule was that I wasn't to stop her for anything short of fire, because she'd lose her prime, and that was ninety buckets. #85
The belt flicked. It was a slightly longer tongue. #86
If it went at full speed it would take the guard off, and the gauge, and very likely the person looking at the gauge. #87
I could be at the prefabs and back in twelve minutes. #88
Itsuki: Reason for pulling it? Belt's going. Look at it. I'm looking. Say it back. #89
I shut the big valve first, to keep the water in the pipe. Nobody had told me to. It just seemed a pity to let it all fall out. #90
@sfx power-down
@ambience crickets
@music off
Outside the window, a bush drew in its breath. #91
I slackened the motor, and walked the old belt off. It came in two in my hands. The sea had sent us a spare on Sunday, and I put that on inside out. #92
The bush whimpered. #93
I took it off and put it on the right way. I levered the motor back until the belt gave by about a thumb, and did up the bolts, and went round them again. #94
Itsuki: Guard on. Rags out. Crab out. #95
I opened the valve and lowered the plates into the dustbin. #96
@sfx power-up
@ambience pump
@music nineteen-minutes
Thud, thud, thud, thud. No lisp. No buckets, either: she'd held her prime. It had taken twenty-six minutes. #97
I wrote it in the book. Then I poured a second jar of tea, and stood holding it, and considered the window. #98
@choice #99
* [-2] Go out and catch her. "You promised you'd sleep." #100
  Koharu (angry): I AM asleep. I'm sleepwalking. It's dangerous to wake us. #101
  Itsuki: You didn't trust me. #102
  Koharu (sad): I sat in a gorse bush and watched you put a belt on inside out, and never said a word. I don't know what else you'd call it. #103
  I hadn't looked at it like that. I gave her the tea, but it had lost its point. #104
* [+5] Put the tea on the sill. "For the wasps." #105
  I turned my back and felt the bearing. It was like a cat. #106
  When I looked again the jar was empty, and there was a dent in its tin lid that exactly fitted a set of teeth. #107
  Koharu: The wasps say who told you to shut the valve. #108
  Itsuki: Nobody. #109
  Koharu: The wasps have been doing ninety buckets every time for a fortnight. #110
  Itsuki: Would they like to come in? #111
* [0] Drink it yourself, and say nothing. #112
  It seemed the tactful thing. I drank both jars, and had to go outside shortly afterwards, and very nearly chose the wrong bush. #113
  Koharu (angry): NOT HERE! #114
  So that was the end of tact. #115
@end
@sfx door
@show koharu neutral
She came in with gorse in her hair, and went straight to the belt, and pressed it with her thumb. She read the entry in the book. #116
Koharu (neutral): Twenty-six minutes. I'd have done it in eight. #117
Itsuki: Why didn't you? #118
Koharu (sad): It's Tuesday. #119
Koharu (sad): I had to sit on them. My hands. I actually sat on them. #120
Itsuki: Was it awful? #121
Koharu (neutral): It was at first. Then you did the thumb. And I thought, that's my thumb, that is. That's how I do it, and there it is on somebody else. #122
Koharu (blush): I've never been proud of anything I didn't make. I didn't know what it was. I thought it was the gorse. #123
She lay down on the floor along the warm side of the casing, with her head on the bag of rags. #124
Koharu (neutral): I'm not stopping. I'm just not going. Wake me at half past four. #125
Itsuki: Half past four. #126
At half past four she was smiling, with one foot twitching. I would have given a week's pay to leave her. I kicked her in the ribs. #127
Koharu (smile): Ow. Oh, that's lovely. Bang on. #128
The arrow moved up to Mate that day. She had to stand on a box. #129

== the-rehearsal
@date 6 August
@bg sounder-hall lit
@music spoon-thief
@ambience hum
Daigo (neutral): Have you got a minute? It's not for me. It's a thing I've noticed, and I don't know who you hand it in to. #130
Itsuki: What sort of thing? #131
Daigo (sad): It's my two. They've both been nice to me this week. Miss Tokiwa asked what size I take in quiet shoes. Miss Urabe gave me an egg. #132
Daigo (neutral): And they've each asked where I'll be on Saturday night, and told me not to tell the other. I think they might be planning my birthday. #133
Itsuki: When's your birthday? #134
Daigo (laugh): November! That's what's so touching! #135
Daigo (neutral): I've got them a card each, to give back. It's only that nobody's had me round, you know, since I came. You get asked in everywhere. #522
I did. I'd had so many dinners pressed on me that I had started going home the back way, and he had been eating in the hostel with the caretaker. #523
Itsuki: Come to Mrs Oda's on Sunday. She'll be horrible to you. #524
Daigo (surprised): Would she? Properly? Like she is to you? #525
He went off to iron something. #526
@hide daigo
Koharu came in without the crutch. She'd had three nights' sleep that week, and it had gone to her head. She had been seen looking at a flower. #136
Koharu (smile): I got two more yesterday. Memories, from when I was little. They come up by themselves now, a day or so after a dive. #137
Itsuki: That kid again? #138
Koharu (laugh): We put a crab in the ballot box! And there's one where I've made him wings out of a deckchair, and he's on the wash-house roof, saluting. #139
Itsuki: He seems to have had a hard life. #140
Koharu (smile): He loved it. He'd do anything if you said he needn't. I can't think where he went. You'd think I'd have noticed, a thing that size. #141
I was a little sick of that kid, to be honest. She could never see his face, and she still thought more of him than of anyone who had one. #142
Koharu (neutral): What were you doing, at that age? Tell us one of yours. #143
Itsuki: Well, there's a good one where I... #144
I went to the place where I keep them, and the good one wasn't there. #145
Itsuki: There's one where I'm running along the top of something. #146
Koharu (neutral): You've told me that one. #147
Itsuki: It's the best one. Shall we get in? #148
@hide all
@sfx dive
@bg black
@music off
@ambience underwater
@synchro
  The blue door had been given a coat of paint. There was a note pinned to it, saying BACK IN 5 MINS, COME IN ANYWAY. #149
@depth 1
  @bg sea-house shallows
  @music shallows
  She had the whole Institute laid out on the kitchen table, in groceries. #150
  Koharu (smile): Right. Pay attention. The loaf's the main block. The butter's the chart room. This sardine's the guard. #151
  The sardine swam off. #152
  Koharu (neutral): That's him going up on the roof. We're the two radishes. #153
  Itsuki: Why has mine got a face? #154
  Koharu (neutral): So I know which way you're pointing. Now, at eight twenty-nine I come through the skylight on a wire. #155
  Itsuki: There isn't a skylight. #156
  Koharu (neutral): At eight fifteen I put in a skylight. #157
  Itsuki: Couldn't we use the side door? It's never locked. #158
  Koharu (angry): I've been wanting to do a burglary since I was six, and I'm not going in by the side door like a milkman. #159
  She took me through it. There was a stage involving magnets. At one point my radish was required to pass for a visiting professor. #160
  Itsuki: What's the egg? #161
  Koharu (sad): That's the book. #162
  It was sitting by itself in the middle of the butter. Every other thing on the table was bobbing a little in the current, but the egg never stirred. #163
  Koharu (neutral): So we get up to it, and I get my clip out, and then there's a bit I haven't done, and then we're on a speedboat. #164
  Itsuki: What's the bit you haven't done? #165
  Koharu (neutral): Picking it up. #166
  The Landlord leaned slowly forward from the head of the table, and ate the professor. #167
  Koharu (angry): Oh, well, that's marvellous. Now it's a one-man job. #168
  Itsuki: And after the speedboat? #169
  Koharu (blush): There's twenty minutes spare. I've put "fireworks". It's only to be seen in the crowd. #170
  Itsuki: You've drawn a little rug for us to sit on. #171
  Koharu (angry): That's a tactical rug. Go and read the meter. #172
@depth 2
  @bg sea-house shelf
  @music shelf
  There was a new door off the long passage, between the racks. It was only about a metre high. I went through it on my knees. #173
  Koharu (smile): Mind the wet paint. I've had to build on. #174
  It was a sort of lean-to, full of sun. She had put up one small shelf, and set things out along it, well spaced, to make them look more. #175
  A tooth on a thread. A ballot paper with a claw mark. A pair of striped canvas wings. A paper cup with green syrup down one side. #176
  Itsuki: They haven't got labels. #177
  Koharu (smile): They don't need anything doing. That's what I can't get over. I keep turning them upside down, and they're just nice. #178
  Koharu (neutral): I thought I'd always been like this, see. I thought I was born with a rag in my hand, feeling terrible. But look at her. She's a little pig. #179
  She held the cup to my ear. Inside it somebody was laughing, with her mouth full, a great coarse honk that went on until she choked. #180
  Itsuki: You did that on Sea Day. #181
  Koharu (blush): I know. It just came out. I think it's growing back. #182
  I picked up the wings. They were warm, and one had been bent by a water butt. The straps were worn to the shape of somebody's shoulders. #183
  My own shoulders ached. I had the oddest wish to put the things under my arm and take them home. #184
  Itsuki: Where are they coming from? #185
  Koharu (neutral): They're on the mat, after you've been. I thought you must be treading them in. #186
  Itsuki: Do you want more? #187
  Koharu (sad): I want the lot. I've never wanted anything that wasn't a part before. I lie there on Sunday night thinking, it's Monday tomorrow. #188
  Koharu (blush): And I can't tell if that's for them or for who brings them. It's all come in the same box. #189
  I put the wings back exactly where they had been. They did look well there. #190
  On my way out I wiped my feet, thoroughly, on purpose. #191
@depth 3
  @bg sea-house trench
  @music trench
  It was night in the kitchen, and the water was as thick as oil. She was sitting on the floor under the draining board, in her father's tram coat. #192
  On the other side of the room, on the table, under a meat cover, with a flat iron on top, were her gloves. They were moving about. #193
  Koharu (neutral): It's all right. They can't get out. #194
  I looked at her sleeves. She had them pulled down, and knotted at the ends. #195
  Koharu (sad): People think it's so they won't see. It's not. I don't care what they look like. It's more of a muzzle. #196
  Itsuki: What do you think they'd do? #197
  Koharu (sad): That's the thing. Anything. If you've done one thing for no reason, you could do any of them. #198
  Koharu (sad): I don't hold babies. I don't stand behind people on the wall. When Mum's chopping, I go out of the room, so as not to be near the knife. #199
  Itsuki: Have you ever wanted to hurt anybody? #200
  Koharu (tearful): No! I didn't want to THEN! #201
  The meat cover rattled. Under the table, the nailed-down rug had risen a little in the middle, and she watched it until it lay flat. I didn't ask when. #202
  Itsuki: They held my head up in the bath. #203
  Koharu (sad): I was watching them the whole time. I was sick afterwards. #204
  Itsuki: They threw me out of the track. You weren't watching them then. There wasn't time. #205
  Koharu (surprised): No. #206
  Itsuki: And they did my brakes. That's twice they've got loose that I know of. #207
  Koharu (sad): Twice isn't a test. I wouldn't pass a kettle on twice. #208
  Itsuki: It's all one way, though. #209
  I went over and crouched by the table. They came to the gauze at once, both of them, and pressed against it on my side. #210
  Koharu (tearful): Don't encourage them. They're bad enough about you as it is. #211
  Itsuki: What do they want? #212
  Koharu (blush): They want to know what your hair feels like. They've only had it through leather. They go on and on. #213
@end
@sfx splash
@bg sounder-hall lit
@music the-quiet
@ambience hum
@hide all
I gave the technician his numbers: fine and dry till Monday. When I stood up, the floor wasn't quite where I had left it. #214
Koharu (surprised): Whoa. You all right? #215
Itsuki: Got up too fast. #216
Across the hall, Sayo had looked up from her desk. She wrote something down, and then sat with the pen on the full stop until it made a blot. #217
@hide all
@bg itsuki-room night
@ambience crickets
That night I went through my childhood with a pencil. I made it thirty-three memories. #218
An old note at the back of the book said fifty-seven. But I was twelve when I wrote that, and very likely showing off. #219

== second-friday
@date 7 August
@bg low-quarter night
@music nineteen-minutes
@ambience crickets
@hide all
@sfx oars
The second Friday's bell went off without a hitch, apart from the television aerials, which we now had to row between. #220
@sfx crossing-bell
She rang her nine, and the sleeve waved, and we lay behind the sign waiting for midnight. #221
Koharu (neutral): I put that bar across her window. She made me a cup of tea. #222
Itsuki: Did you drink it? #223
Koharu (sad): I had to, she was watching. She's got a chart up, Mainland. She's writing down how he sounds. Last week was "cheerful, bit out of breath". #224
Itsuki: That was the ladder. #225
Koharu (sad): She asked if I thought he minded. I said minded what, and she said oh, the weather. #226
Koharu (neutral): She blames herself for something, you know. She keeps it under that coat. I always thought I was the only one. #227
Itsuki: You could tell each other. #228
Koharu (angry): You could row. #229
I'd been hoping that she would say that. I had been practising in the bath. #230
@sfx oars
We changed places, which in a wardrobe is practically an engagement, and I took us home in a series of generous curves. #231
She had nothing to do, so she lay back against the mirror and trailed one boot over the side. #507
Koharu (neutral): What do you do at home? In the evenings? I've never asked. I've had you five weeks and I only know what you can lift. #508
Itsuki: Homework. Then I make supper for one, and leave the radio on in the other room. #509
Koharu (surprised): Every night? Who comes round? #510
Itsuki: Nobody, much. I'm quite well liked. I don't think it's occurred to anyone that I go on after four o'clock. #511
I had meant it to be funny. She didn't look for anything of mine to mend, either. She just went on looking at me. #512
Koharu (sad): It's occurred to me. I wake up and think, he'll be doing his laces now. #513
I missed the water altogether with one oar. #514
Koharu (blush): Because of the rota. Pull with your right, you're taking us round in a ring. #232
Itsuki: Is there anything you need me to know, for tomorrow? #233
Koharu (blush): Yes. Mum's found out we're going to the fireworks. #234
Itsuki: Does she suspect? #235
Koharu (sad): Worse. She's been up in the loft. #236
Koharu (neutral): Whatever comes out of our door at seven o'clock, I want you to remember that it's a disguise. I'm in there, and I can hear you. #237
Itsuki: I'll bear it in mind. #238
Koharu (angry): You're bearing it already. Stop it. Mind that chimney. #239
I felt it go by underneath, a long soft scrape down the whole length of the keel. It was the first time that we had ever touched anything. #240
Neither of us spoke. She put her hand flat on the bottom of the boat, and kept it there all the way in. #241

== festival-clothes
@date 8 August
@bg high-street sunset
@music okinose-morning
@ambience crowd
@outfit koharu festival
The plan called for us to blend in. Mrs Oda had blended me into her late husband's summer robe, which had been made for a shorter and more circular man. #242
I waited at the end of Row A. From the Isobes' came the sounds of somebody being got into something. #243
Koharu: It's got no POCKETS! What do people do? Mum, that's my liver! #244
Misaki: Breathe out, dear. I've had this in tissue paper for four years, and you're going in it. #245
@sfx door
The door squeaked. Her mother came out backwards, beckoning. #246
@music nineteen-minutes
@show koharu blush
The robe had been chosen by someone who'd spent years looking at her when she wasn't aware of it. #247
Her hair was up, and had been washed until it was another colour. #248
She had a neck. I'd known that she must have. #249
At the ends of the sleeves were the gloves. She'd polished them. #250
Koharu (angry): Careful what you say. I've got a hacksaw down my back. #251
Misaki: She's been to the mirror four times, Itsuki. She asked me if you liked this colour. #515
Koharu (blush): No, come on, get the joke over. I've been an hour and a half in there. I know I look stupid. #252
@choice #253
* [+5] "I haven't got one. You look beautiful." #254
  She waited for the rest of it. When she saw that there wasn't any, the red went right up into her hair. #255
  Misaki: Say thank you, Haru. #256
  Koharu (blush): ...Thank you. Mum did the hem. It's all by hand, look, you can't see the stitches. #257
  It was the first thing that I had ever seen her take without paying for it. #516
* [0] "Very neat. Is that a new casing?" #258
  Koharu (neutral): That's it. New casing, same old pump. #259
  She laughed, since she had asked for it, and smoothed the front down, and didn't look in the window as we passed. #260
  Misaki: Well, I think she's lovely. #261
  So did I. It would have been just as quick to say. #262
* [-2] "It's perfect. It's only a pity about the gloves." #263
  Mrs Isobe shut her eyes. #264
  Koharu (sad): Yes. It is. #265
  She put them up her sleeves, and kept them there as far as the harbour. I'd have swallowed the hacksaw if she had offered it. #266
@end
@bg quay fireworks
@music okinose-morning
@sfx firework
The first one went up at half past seven. We had an hour to kill, conspicuously. #267
She walked in very short steps, and clinked. She had got eighteen tools into the sash, and had to be steered round anything magnetic. #268
Koharu (neutral): Act natural. What do they do? They just go along and look at things and eat? #269
Itsuki: That's about it. #270
Koharu (surprised): And nobody's checking the generators? #271
Nagi: Is that Isobe? It's never! Turn round! Look, everybody, it's got a waist! #272
Tamura: Oh, dear. Oh, the two of you. Oh, it's very bad tonight, the syrup. #273
Koharu (blush): That's enough being seen. Let's be seen over there, where it's darker. #274
Over there were two stalls, side by side. She slowed down in front of them in a way that she probably thought was imperceptible. #275
@choice #276
* [set a5_chime] Try the hoopla. #277
  The hoops are a hair smaller than the pegs. I went through three. She took the fourth, and warmed it in her armpit, and stretched it over her knee. #278
  Koharu (neutral): Flat, and let it drop. You're not throwing it, you're fitting it from a distance. #279
  It went on with a click. The man unhooked a glass wind chime, with eleven danglers. #280
  Koharu (laugh): That's the loudest thing on the stall! You could've had the sponge! #281
  So we had a wind chime with us, for the burglary. #282
* [set a5_mask] Try the shooting gallery. #283
  I missed five times. She took the gun away, looked down it, bent it slightly over her knee, and gave it back. #284
  I hit the next thing I pointed at, which was a plastic mask of a squid. #285
  Koharu (neutral): Not a word about where he's going. #286
  She put it on the side of my head, and spent longer than it needed on the elastic. #287
@end
@sfx firework
A big gold one opened over the harbour, and hung there, dripping. Every face on the quay turned up but one. #288
Itsuki: You're missing it. #289
Koharu (blush): I'm getting it off your ear. It's twenty past. Come on. #290

== the-archive
@date 8 August
@bg chart-room night
@music three-burglars
@ambience hum
We went in by the side door. Overhead, through two floors, we could hear Mr Abe the guard going "Ooh." #291
In the chart room Koharu knelt down in instalments and unrolled a strip of felt. She had made nine picks, out of umbrella ribs. Each had a turned handle. #292
Koharu (smile): Five nights, these took. I built a copy of the lock to practise on. My best's four minutes ten. Lamp. #293
Koharu (neutral): Now, you've got to be gentle. You've got to sort of let it confide in you. #294
She touched the first pick to the keyhole, and the door swung open. #295
@show koharu surprised
Itsuki: That was very quick. #296
Koharu (angry): It wasn't locked. #297
Itsuki: Well, that's lucky. #298
Koharu (angry): Five NIGHTS! Look, the paper's been slit! I turned the handles! I did them in boxwood! #299
Itsuki: Koharu, what are you doing? #300
Koharu (angry): I'm going to do it anyway, with it open. It's only four minutes. I'll know. #301
I got her inside by the sash. #302
@bg chart-room archive
@sfx firework
There was one high window. A green flash came through it and showed us the room, and then a red one, in case we hadn't believed it. #303
A whole stack had gone over. #304
It lay against the next one with its shelves hanging out, and sealed evidence was spread all over the floor. #305
Koharu (surprised): We haven't even started! #306
Itsuki: Somebody's been here. #307
Koharu (angry): Somebody's been here with their FEET. Look at that. It wasn't even screwed to the wall. I could cry. #308
Itsuki: There's a gap on this shelf, too, with no dust in it. And a different gap over here. I think it might have been two somebodies. #309
Koharu (neutral): On the same night? Don't be daft. What sort of town do you think this is? Get the other end. #310
Itsuki: We haven't got time to put it back up. #311
Koharu (angry): I'm not having people think I left it like this. #312
It turned out to weigh about as much as the gearbox, and we had to leave it. She wrote NOT US on a label, and I got that away from her as well. #313
The gate logs were along the back wall, in twelve boxes. I read out the numbers. At nine she said, "I can count," and stood there. #314
@music the-quiet
Itsuki: Shall I lift the lid? #315
Koharu (sad): That's not picking it up. You can do that. #316
It was about the size of a paving stone, and much the same to look at. Somebody had read it once, wet, and shut it, and the salt had done the rest. #317
She had the bulldog clip ready in one hand. With the other she tried a corner of the cover. Then she tried the back. Then she knocked on it. #318
@sfx knock
Koharu (surprised): It's set. #319
Itsuki: All of it? #320
Koharu (laugh): It's a brick! It's one page! I've not slept since Monday for thinking about this, and you could build a barbecue with it! #321
Itsuki: Then we can't get the drains either. #322
Koharu (neutral): Oh, it'll come. You rinse it and freeze it, and let the ice dry off. Fortnight. But that's a fortnight, isn't it? That's practically never. #323
She picked it up as if it were any old thing, and posted it down the back of her sash, under the bow. #324
@music three-burglars
@sfx firework
We were halfway to the door when a white one went off, and something winked at her from under the fallen stack. #325
Koharu (neutral): Hang on. That's steel. That's good steel. #326
Itsuki: It's quarter to nine. #327
She was already flat on the floor with her arm in up to the shoulder. When she drew it out she didn't say anything. She just turned it to the window. #328
It was a steel watch. The strap had torn away at the pin. It said ten past twelve. #329
Koharu (surprised): Tokiwa? TOKIWA did this? #330
Itsuki: She did oil the hinges. #331
Koharu (sad): She's never had it off. She even wears it in the pool. #332
@sfx door
@music off
Guard: Hello? Is somebody in the charts? Only I'm missing the ones that go wheee. #333
A torch was coming across the outer room. #334
Koharu looked at the place where it had been lying. If the guard found it there, he would know exactly who had robbed the archive. #335
Then it went up her sleeve, and she took me by the collar and put us both in the map cupboard. #336
@bg black
@hide all
It had been designed for maps. I had a hacksaw against my shin and her hair in my mouth. The log was taking up about a third of the available room. #337
@if a5_chime
  I had the wind chime in both hands, with a dangler between each pair of fingers and the other three in my teeth. #338
@elif a5_mask
  The squid had slid round, so that I was spending the most intimate moment of my life looking out through its mouth. #339
@end
Guard: Oh, my. Oh, my goodness. Oh, that'll be the bangs. They've shaken it right over. #340
@sfx heartbeat
She smelled of starch, and soap, and just underneath, to my relief, of gear oil. #341
Somebody's heart was hammering. We were too close together to tell whose. #342
The torch came along the bottom of the cupboard door, and stopped. I felt her stop breathing. #343
I could feel her starting to shake, too, with the dark, or the smallness. #344
Her hand was squashed against my chest. One finger moved. Tap, tap. #345
@choice #346
* [+5] Tap twice, on whatever you can reach. #347
  It was the back of her neck. #348
  The shaking stopped. So did everything else. Her forehead came slowly down on my collarbone, and stayed there. #349
  A little later she asked again, although I obviously hadn't gone anywhere. #350
* [0] Whisper, "Don't worry. He's going." #351
  Guard: Who's that? Is that the pipes? #352
  A glove closed over the lower half of my face. It tasted of boot polish. #353
  Guard: It's the pipes. #354
* [-2] Get ready to step out and take the blame. #355
  I had only shifted my weight, but she knew what for. She stood on my foot, with a wooden sandal, and went on standing on it. #356
  It's remarkable how much can be conveyed that way. I got "don't you dare" and most of "we've been through this". #357
@end
@sfx firework
Far overhead, something went wheee. #358
Guard: Oh, bother it. It's not going to get any more fallen over. #359
His feet went away at a trot. It was perhaps a minute before either of us remembered that we could get out. #360

== ten-past-twelve
@date 8 August
@bg shrine-hill night
@music nineteen-minutes
@ambience crickets
@sfx firework
We got to the top of the shrine steps in time for the very last one, which was a sort of cough. #361
Koharu (neutral): Was that them? #362
Itsuki: That was them. #363
Koharu (smile): Very nice. Same again next year. #364
Itsuki: I'll book. #506
We both heard it. I had a ferry ticket for the first of September, and we'd never mentioned it. She began hauling tools out of her sash and counting them. #365
From up there you could see the crowd draining out of the quay, and the lanterns going off up the side streets in twos and threes. #366
One light was going the wrong way. #367
It was a small, white, well-focused one, and it was moving along the gutter behind the Institute, very slowly, at knee height. #368
Itsuki: Is that Sayo? She's looking for it. #369
Koharu (sad): She's doing it in strips. Look. She's gridded it. #370
@music low-quarter
The light got to the corner, moved over by its own width, and started back. It went up to the side door, where Mr Abe was now standing, and shrank away. #371
Then it went out, and didn't go anywhere. There was just a paler bit of the dark, sitting on the kerb in its best clothes. #372
Itsuki: We could be down there in three minutes. #373
Koharu (neutral): And say what? Found this where neither of us was? #374
Itsuki: She's hardly going to report us. #375
Koharu (sad): She'd know I knew. She'd have to look at me every day, knowing I'd seen her knock a shelf over. She'd put it in that book. It'd kill her. #376
She had fished it out and was holding it in the flat of her glove, tilting it to the shrine lamp. #377
Koharu (neutral): It can be on her desk in the morning. It can have been there all along, under a chart. I'll just do the strap. #378
Koharu (surprised): Oh, no. Oh, you poor little... #379
Itsuki: What? #380
Koharu (sad): Glass is cracked, and the back's sprung. That's the shelf. There's damp got in already, look, it's misting. It's been sealed up seven years and now it's open. #381
Itsuki: Can't you just close it? #382
Koharu (neutral): With that in it? It'd be a lump of rust by the end of the month. It's got to come all to bits, tonight, and be washed and oiled. #383
Itsuki: Well, you've always wanted to. #384
Koharu (angry): You're not listening. If I clean it, it'll GO. I can't put it back together seized. I wouldn't know how. #385
She turned it on its edge, and showed me the little knob. It was standing out from the case by the thickness of a fingernail. #386
Koharu (sad): See that? It never broke. That's pulled out. That's how you stop them, to set them. She did that herself, and it's stuck there. #387
Koharu (sad): She was twelve, and she thought, right, that's enough time, I don't want any more. And she said to me on Monday, "It is as I want it." #388
Koharu (sad): So I can leave it how she wants it, and it dies. Or I can go round behind her, with a lovely reason. #389
Itsuki: As I did, when I let you sleep. #390
Koharu (neutral): I wasn't going to say. #391
Down on the kerb the pale patch had put its head on its knees. #392
@choice #393
* [0] "She'll be glad in the end. Anybody would." #394
  Koharu (neutral): She's not anybody. She's hardly even somebody, she's more of a department. #395
  Itsuki: But you're going to do it. #396
  Koharu (sad): I'm going to do it. I just wanted to feel worse first. #397
* [-2] "You can't mend everything. Maybe leave this one." #398
  Koharu (angry): It's RUSTING. It's rusting now, while you're being wise. #399
  Itsuki: It's her choice, though. #400
  Koharu (angry): She chose stopped. She never chose gone. If you can't see the difference you can go back to being a Clamp. #401
* [+5] "Will the knob still pull out, afterwards?" #402
  Koharu (surprised): Course it will. Like butter. #403
  Itsuki: Because at the moment she couldn't start it if she wanted to. #404
  Koharu (neutral): And if she doesn't like it, she can stop it again. With one finger. #405
  Koharu (smile): I'd only be mending the choice. Oh, that's slippery. That's good. I'll have that. #406
@end
She swept the tools into her sleeve and hitched the robe up to her knees. #407
Koharu (neutral): Pump house is no use, it shakes. It'll have to be Nine. Get lighter fuel, a clean hanky, and the smallest thing Mrs Oda's got to drink out of. #408
Koharu (neutral): And a bit of bread. It's for picking up the screws. Get a big bit, I've had no tea. #409

== one-glove-off
@date 8 August
@bg crank-room night
@music nineteen-minutes
@ambience crickets
She shut the window, put the crab outside, and tied her sleeves back with flex. #410
Then she pulled a crate up to the bench and sat on it. It didn't count, being work. #411
@if a5_chime
  The wind chime was hung on the lamp, to warn us if either of us breathed. #412
@elif a5_mask
  I was made to wear the squid, so as not to breathe on anything. #413
@end
The back came off, and we both leaned in. It was like looking down on a very rich city. #414
Koharu (smile): Hello. Remember me? I've got bigger. #415
Itsuki: Have you done one before? #416
Koharu (neutral): I've done the town hall clock. It's the same, only you can't get inside. Lamp closer. Don't sigh, don't sniff, and if you're going to sneeze, die instead. #417
She got the first plate off, and the second. #418
She laid the parts out on the handkerchief in the order that they came, and the row grew until it turned the corner. #419
About midnight she got down to the screws that hold the balance. I had taken them for dust. #420
The tweezers went in, and closed, and there was a tiny tick from the other side of the room. #421
We found it after twenty-five minutes, with the bread. She tried again. Tick. #422
That one took half an hour. #423
Koharu (sad): It's the gloves. I can't feel how hard I'm squeezing. #424
Itsuki: Could I do it? #425
Koharu (neutral): In about three years. #426
@music off
She put the tweezers down, parallel with the edge of the bench. She sat looking at the city. #427
Koharu (neutral): There's a hair in there that's a spring. If I slip on that, there's not another one in the world. #428
Itsuki: I can hang the lamp on the hook, and wait outside. #429
Koharu (sad): Hook's no good. It doesn't know where I'm looking. #430
Koharu (sad): It's only the right one. And it's only for work. It's not an occasion. #431
Itsuki: No. #432
The buckle had been on its last hole for so long that she had to use pliers. She pulled the fingers, one at a time, starting with the little one. #433
@music lanterns
@cg watch-repair #434
The back of it was just a hand, very white, with a line at the wrist where the sun stopped. #435
Then she turned it over to pick up the tweezers. #436
The palm was one scar. It had no lines on it. From the heel to the roots of the fingers it was pink and tight and shiny, like the inside of a shell. #437
Across the middle ran a ridge with a pattern in it. It was a diamond pattern, quite regular. #438
I had seen it before. It was on the grip that stuck out from the tarpaulin, two metres behind her. It was the pattern of the crank. #439
A fence, she'd told her father. #440
She was waiting. She had her eyes on the watch, and the whole side of her face was listening to the lamp. #441
I kept it on the balance. #442
Koharu: ...Left a bit. #443
I went left a bit. #444
The screw came up out of its hole as though it had been asked nicely. She set it on the bread, and went back for the next. #445
Koharu: Oh, that's cold. The bench. Has it always been that cold? It's got a grain. #446
Koharu: There's a draught in here, too. I can feel exactly where it's coming from. #447
Itsuki: Does it hurt? #448
Koharu: Not the middle. The middle's like somebody else's. It's the fingertips, they're so loud. #449
She touched the handkerchief, and the crust, and the side of the lamp. She touched her own sleeve, and stopped there, and rubbed it between finger and thumb. #502
Koharu: It's got little ridges. I've had it on all night, and I thought it was flat. She's gone and picked one with ridges. #503
Itsuki: Perhaps she hoped you'd find out. #504
Koharu: Don't talk, you're fogging the jewels. #505
@cg off
@show koharu neutral
She washed every piece in a sake cup, and dried it on tissue, and poked out each jewel with a sharpened match. Seven years came off as a faint brown ring. #450
I changed arms at two, and again at three. We didn't talk much. Once she said, "Look at that, they've polished the side nobody sees," and had to stop for a bit. #451
I can give the time, because there was a clock on the wall. It was twenty-five past three, and she was frowning at a wheel, with a crumb on her lip. #517
She was going to be up all night for a girl she hardly spoke to, who would never know. And I was in love with her. #518
It didn't feel new. It felt as if it had been running for weeks, and somebody had just shut off the other noise. #519
Koharu (neutral): Lamp's wobbling. #520
Itsuki: Sorry. It's my arm. #521
The oil went on with the point of a pin. She did the stem last, where it had seized, and worked it in and out until it clicked. #452
At ten to five she lowered the balance in, on its hair, and felt about for the hole. #453
@music off
She hadn't even wound it. There was a little left in the spring, from the last person who had. #454
@sfx watch-tick
The wheel swung over, and came back, and swung over. #455
Koharu (tearful): Her mum wound that. That's from the morning of the storm. She'd have done it at breakfast. #456
We listened to Reiko Tokiwa's breakfast go by, five ticks to the second. Every fifth one had a tiny limp. #457
Itsuki: Is it meant to do that? #527
Koharu (sad): Bent tooth. I had the tweezers on it. But that's how it went when she let me listen, so it's stopping bent. Don't look at me, I feel ill. #528
@music lanterns
Koharu (sad): You saw the pattern. #458
Itsuki: Yes. #459
Koharu (sad): You're observant. It's your worst thing. #460
Itsuki: I haven't written it down. #461
Koharu (neutral): I'll tell you. I want to do it properly, with the place in front of me. Not tonight. I've done something good tonight and I want to have it for a bit. #462
She cut a new glass from the face of a pressure gauge, and put a pin in the strap. Then she picked up the glove, and stopped with it half open. #463
Koharu (blush): While it's off. Put your head down. You've got something in your hair. #464
I put my head down. It was very light. It found the place at the back straight away, and smoothed it flat, twice, and waited while it sprang up. #465
Itsuki: Did you get it? #466
Koharu (blush): No. It's a permanent fault. #467

== first-roof
@date 9 August
@bg chart-room day
@music september
@ambience hum
Mr Abe had roped off the archive and gone to sleep against the rope. We stepped over him at twenty past five, with our sandals in our hands. #468
Sayo's desk was perfectly bare. Koharu set the watch by the hall clock, wound it, and laid it on a clean rag in the exact centre of the blotter. #469
Then she moved it a bit, so it would look casual. #470
@sfx watch-tick
Itsuki: No note? #471
Koharu (neutral): What for? It's not from anybody. #472
Itsuki: She'll go mad wondering. She loses it in a locked room, and it comes back by itself, going. #473
@reveal watch
Koharu (smile): Let her wonder. I pocketed it before the guard came, and I sat up all night over it, and that's mine. She's getting a watch. She's not getting that. #474
Itsuki: Does a washer go across? #475
Koharu (surprised): I told you, she's not in the jar. #476
Koharu (neutral): Huh. No. I didn't do it for that. I never thought about the jar once. #477
Itsuki: What was it for, then? #478
Koharu (neutral): It was a nice watch, and she was sat on a kerb. #479
She seemed a bit shaken. She looked back from the door, twice. #480
@bg low-quarter dusk
@ambience cicadas
We put the log in Mrs Nagi's freezer, under the squid. Koharu had a key. Then we went along the embankment to read the Stick, since we were up. #481
She had her hair coming down and oil on her hem, and she was eating the rest of the bread, watching out for screws. #482
The shed was thudding away to itself. The sun had just got over the wall. #483
Itsuki: A hundred and forty-two. #484
Itsuki: Koharu? That's twelve since yesterday. Do you want to write it, or shall I? #485
@music off
Koharu (surprised): There's a gull standing on the water. #486
So there was, about a hundred metres out. It walked a few steps to the left, in a dead straight line, and turned round, and walked back. #487
There was a thin dark stroke under its feet. As we looked, a ripple went by and left it a little thicker. It was green. #488
@music low-quarter
Koharu (tearful): That's Tamura's. That's Tamura's ridge tiles. #489
Itsuki: There's another. By the third pole. And there. #490
They were coming up all over the quarter, in rows, like writing on a page held over a candle. #491
She got hold of my sleeve, and some of the arm. #492
Koharu (laugh): It works. Mainland, it actually... I mean, I knew it worked, but it WORKS. #493
Itsuki: It's wonderful. Koharu, can I raise one point? #494
Koharu (smile): Anything. #495
Itsuki: They weren't to know until it was dry and swept. #496
Koharu (neutral): That's right. #497
Itsuki: What were you going to do about the part in between? When there's a hundred and thirty-one roofs sticking out? #498
@sfx tram-bell
Behind us, the first tram was coming round the hill. It was Sunday, so it was full of people from the prefabs, going to market, on the side with the view. #499
Koharu (surprised): I never thought it'd get this far. #500
The tram slowed down. It had never in its life stopped between stops, except once, for me. #501
