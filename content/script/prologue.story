@ids 537
@title The Back of My Own Head #1
@recap Itsuki came to Okinose for a summer job, and the whole town was much too kind about it. The Sounder recognised 97.3% of him, and he had until morning to choose a keel. #2

== ferry
@date 1 July
@bg wall-walk noon
@music ferry-weather
@ambience sea
In every memory I have of being a child, I can see the back of my own head. #3
There's a cowlick. I've never managed to find it with two mirrors, but I know it well. #4
I thought everyone remembered things that way until I mentioned it at school, once. #5
@sfx ferry-horn
@cg the-ring #6
I bring it up because of Okinose, which I saw from the front, through my own eyes, while being sick. #7
First there was only sea. Then there was a grey line ruled on the sea, with twelve towers standing along it. #8
The town was somewhere behind that, and below it. Three thousand people lived there on purpose. #9
@bg pier noon
Deckhand: You can let go of the rail now. We've been tied up for ten minutes. #10
Itsuki: I'm saying goodbye to it. #11
He took my ticket, read the name, and went on reading it for much longer than it is. #12
Deckhand: First time on Okinose? #13
Itsuki: First time on anything that floats. #14
Deckhand: Right. Yes. It would be. #15
Then he gave me his lunch. #16
Itsuki: I can't take this. #17
Deckhand: I've gone off it. What brings you? Nobody's ill, are they? Nobody's sent for you? #18
Itsuki: Summer job. I'm going to be a diver at the Tide Institute. #19
Deckhand: You spent four hours hugging my rail. What do you want to be a diver for? #20
@choice #21
* [set came_asked] "They asked for me. By name." #22
  Itsuki: I got a letter. I've never been asked for before. I've been allocated, a few times. #23
  Deckhand: By name. #24
  Itsuki: Spelled right and everything. #25
  Deckhand: Well, that's nice. That's very nice. I wonder who did that. #26
* [set came_earn] "I'd like to be good at something." #27
  Itsuki: I've been fairly all right at eleven things. I made a list. I'd like one that I had to work for. #28
  Deckhand: There's a nice pottery course on the mainland. #29
  Itsuki: Pottery's number six. #30
  Deckhand: You could go back to it. People do. We sail again at two. #31
* [set came_water] "I'm scared of water, and I'm sick of it." #32
  Itsuki: I take showers facing the door. I thought I'd try the largest amount available and work down. #33
  Deckhand: Always been like that, have you? #34
  Itsuki: As long as I can remember. No reason. Nothing ever happened to me. #35
  Deckhand: No. Good. That's the best way. #36
@end
He coiled a rope that was already coiled. I picked up my bag and walked down the plank with my eyes on the far end of it. #37
I had packed for an island the way you pack for a rumour. Two jumpers, a compass, no hat. #38
My father was on a cable ship until October, and believed I was spending the summer in a library. He had been so pleased about the library. #39
I sat on a bollard, facing inland, and opened the lunch. Rice, a pickled plum, half a mackerel, a spoon. #40
@sfx pinch
@show pinch neutral
Something climbed over the edge of the pier and stood dripping at my feet. #41
It was a crab, roughly. It came up to my knee, and had PROPERTY OF GATE MAINTENANCE stencilled on its back under a lot of old sticker glue. #42
Pinch (surprised): Click. #43
Itsuki: Hello. I'm allowed to be here. I've got a letter. #44
Pinch (smile): Click-click-click-click-click. #45
It ran twice round the bollard, fell over, got up, and leaned its whole cold weight against my shin. #46
Itsuki: Is it supposed to do this? #47
Deckhand: That's Pinch. He does that to everybody. #48
A woman went by with a handcart. Pinch ignored her so thoroughly that she had to steer round him. #49
@sfx spoon
When I looked down again the spoon had gone, and the crab was gazing out to sea. #50

== gate-one
@bg wall-walk noon
@music okinose-morning
@ambience cicadas
You get into Okinose by climbing ninety steps to the top of the wall, and then going down a hundred and ten. #51
I stopped at the top to do that sum again. On my left, the sea. On my right, a good way lower than the sea, somebody's washing. #52
They call the wall the Ring. I stood under the gantry of Gate One, exactly in the middle of the path, and took an interest in my shoes. #53
Koharu?: Below! #54
Itsuki: Sorry, below what? #55
Koharu?: Below ME, you— #56
@sfx clank
@shake
I've since been told that the correct response is to step aside. I put my arms out. #57
@music hold-this
Koharu? (angry): Who catches? Who stands there and catches? I had a landing picked out! #58
Itsuki: I think you got most of it. #59
Koharu? (neutral): Move your fingers. Other hand. Follow the spanner with your eyes. You're fine. Get up, you're lying on my washers. #60
Orange jacket, goggles, a smear of grease from ear to chin. It was thirty-one degrees, and she had on leather work gloves buckled at the wrist. #61
Above us a length of chain was running out through a pulley, faster and faster. She caught the end without looking and pushed it at my chest. #62
Koharu? (neutral): Hold this. #63
Koharu? (angry): No, like you love it. #64
I loved it. It lifted me very slightly off the ground. #65
Koharu? (smile): There. That's sixty kilos of counterweight and you're, what, fifty-nine? Breathe in. Lovely. Stay like that. #66
She went up the gantry, hit something four times, and came down again by the ladder, eating a rice ball out of her pocket. #67
Koharu? (neutral): That rung's been rotten since April. I put in a form. I didn't fall, by the way. The rung fell. I went with it. #68
@choice #69
* [A-2] "You should sit down. That was a long way to drop." #70
  Koharu? (angry): Sit down? It's ten past twelve. #71
  Itsuki: You might be in shock. #72
  Koharu? (angry): I've got eleven more gates. I'll be in shock on Sunday. #73
  She took the chain off me as though I'd been caught feeding it. #74
* [A+5] "Bad rung. Do you want it, or shall I?" #75
  It was lying by my foot, rusted through. She looked at it, and then properly at me. #76
  Koharu? (smile): I want it. I'm going to put it on the foreman's chair. #77
  Itsuki: With the form? #78
  Koharu? (laugh): Wrapped in the form! Give me that chain before your arms come off. #79
* [A0] "Can I let go yet?" #80
  Koharu? (neutral): You could've let go a minute ago. I pinned it. #81
  Itsuki: You didn't say. #82
  Koharu? (neutral): You looked settled. #83
@end
Koharu (neutral): Koharu Isobe. Gates. You're off the boat, you're green, and you've brought a jumper. Mainland. #84
Itsuki: Itsuki Amagai. #85
Koharu (neutral): That's what I said. #86
It was the first time that day my name had done nothing to somebody's face. I could have hugged her, if I'd had the use of my arms. #87
@sfx pinch
Pinch (smile): Click. #88
Koharu (surprised): What's he doing up here? He doesn't come up here. He sits on that pier and meets every boat and then goes and sulks in a drain. #89
Itsuki: I was told he does this to everybody. #90
Koharu (angry): He bit the mayor. I've changed his oil for seven years and I don't get leaned on. What have you given him? #91
Itsuki: A spoon. Not voluntarily. #92
@hide pinch
My bag had burst in the collision. She turned it over with her boot, and made a noise at the state of the strap. #93
Then she was down on one knee with a bit of wire and a punch, and the strap was going back on with more engineering than the rest of the bag deserved. #94
Koharu (neutral): This was going anyway. Look at that stitching. It's nothing to do with anyone landing on it. #95
@choice #96
* [A0] "What do I owe you?" #97
  Koharu (neutral): For wire? #98
  Itsuki: For labour. #99
  Koharu (neutral): You couldn't afford the labour. Take the wire and say nothing. #100
* [A-2] "It's all right. You don't need to apologise." #101
  Koharu (angry): Who's apologising? Did you hear anyone apologise? #102
  Itsuki: I only meant that I'm not hurt. #103
  Koharu (angry): Then I'm not sorry, and this is a strap. #104
  She pulled the last twist so tight that the bag has leaned to the left ever since. #105
* [A+5] "The zip sticks, too." #106
  She stopped. I held out the zip. #107
  Koharu (blush): It was quite a small fall. #108
  Itsuki: It's quite a small zip. #109
  She did it with a stub of candle, ran it up and down three times, and seemed to stand up a couple of kilos lighter. #110
@end
Koharu (neutral): What are you for, anyway? Tourists go to the other island. The one with the beach. #111
Itsuki: I'm one of the summer divers. #112
Koharu (surprised): You? You're standing in the exact middle of a six-metre path. #113
Itsuki: I like the view from here. #114
Koharu (smile): Oh, this'll be good. I'm one of the keels. Mondays and Thursdays, when they can catch me. Try not to get mine, it's a tip in there. #115
Itsuki: In where? #116
Koharu (laugh): Did you read anything before you came? #117
@hide koharu
She went off along the wall at a trot. I was halfway down the steps before I noticed that one side of me was heavier. #118
She had put a 19 mm spanner in my shirt pocket, the way you'd put it on a shelf. #119

== high-street
@bg high-street noon
@music spoon-thief
@ambience cicadas
@sfx tram-bell
Okinose has one street that deserves the name, and one tram, which goes up it and thinks better of it. #120
I keep lists. By the time I'd passed the post office I had started a new one, headed Odd Things. #121
> One: the tram stopped for me between stops. Two: when I offered the fare, the conductor said it was Free Wednesday. #122
> Three: the woman behind me paid. #123
Nagi: You! Boy! You're thin! Have a squid! #124
Itsuki: I haven't anywhere to put a squid. #125
Nagi: He hasn't anywhere to put it! Listen to him! Listen to his voice, it's gone all deep! #126
Itsuki: Gone? #127
Nagi: It's deep! It's a deep voice! I say that to all the customers! #128
She went into the back of her shop and ran a tap for some time. #129
Daigo (laugh): And here's the other competitor now, coming up the high street with, yes, I believe that's a squid! #130
Daigo (neutral): Daigo Manabe. Diver number one. Came over on Monday, nineteen years old, lovely temperament, no idea what's going on. #131
Itsuki: Itsuki. Is everyone here always this friendly? #132
Daigo (surprised): Friendly? #133
Itsuki: The free tram. #134
Daigo (sad): I was charged extra for my bag. That fish lady called me a bollard. #135
Daigo (laugh): But Manabe's not a man to dwell! He's spotted the shaved ice, and he's making his move on the outside! #136
The man at the ice stand looked up, saw me, and kept turning the handle until the bowl had disappeared under a small alp. #137
Tamura: What, ah. What flavour would you like? I've no way of knowing. #138
@choice #139
* [set ice_lemon] Lemon. #140
  Tamura: Lemon! Now. Lemon, he says. Well, people change. I mean that they vary. #141
  He put down the green bottle, which he had already uncorked, and hunted for the yellow. #142
* [set ice_melon] Melon. #143
  The green bottle was in his hand already, uncorked. #144
  Tamura: Melon. Yes. Right up the one side and none on the other. That's just how it comes. #145
* [set ice_plain] Plain. I'd been on a boat. #146
  Tamura: Plain. Very grown-up. Oh, dear. Very grown-up. #147
  He hid a spoonful of melon at the bottom anyway. I found it later, like a coin in a pudding. #148
@end
Itsuki: Are you crying? #149
Tamura: It's the syrup. It gets in the air. No charge, it's Free Wednesday. #150
Daigo (laugh): Strawberry, please! #151
Tamura: Four hundred. #152

== bathhouse
@bg bathhouse day
@music bathhouse-rules
The Institute had booked me a bunk in the hostel. At the hostel they said there had been a telephone call, and I lived at the bathhouse now. #153
@sfx door
Oda (angry): Shoes. #154
Itsuki: Good afternoon, I'm— #155
Oda (angry): Shoes first, then who you are. Is that a squid? Give it here. Is that the crab? The crab stays in the porch. #156
She was about as high as the counter and had clearly won several arguments with it. She looked at my collar, my wrists and my ears, and missed out my face. #157
Oda (neutral): Fumi Oda. You're over the boiler. It's hot, it knocks, and you'll be grateful. Rule one, in by midnight. Rule four, no wet towels on the stairs. #158
Itsuki: What are two and three? #159
Oda (neutral): You'll find out when you break them. Sit. You've had nothing but ice. #160
Itsuki: I had a man's mackerel. #161
Oda (angry): Rule nine. #162
It was simmered vegetables, from a big pot on the ring. The pot was full of shiitake. I had my speech ready, the one about it being me and not the mushroom. #163
My bowl came without any. There was a saucer by the stove with seven of them on it, picked out and still steaming. #164
Itsuki: How did you know I don't like— #165
Oda (neutral): Nobody likes them. I put them in for discipline. There's a bicycle in the yard you can have, if you can get the ivy off it. #166
Oda (sad): You hold your chopsticks like a burglar. Somebody should have seen to that. #167
Oda (angry): I have to go and shout at the boiler. #168
@hide oda
@music off
I wrote down the mushrooms. That made nine Odd Things, and I hadn't unpacked. #169
What I had taken for a heap of yellow oilskins on the massage chair yawned, and put out a hand for a blue cup. #170
@music slack-water
Noemi? (neutral): Good morning, Okinose. It's two in the afternoon. Somebody's in my bathhouse, chewing. #171
Itsuki: Sorry. I didn't know you were a person. #172
Noemi? (smile): We get a lot of letters about that. #173
She had silver hair that had been slept on from several directions, and a raincoat made for a much bigger man. She turned round with her eyes still shut. #174
Then she opened them. #175
@music off
@show noemi surprised
@sfx cup-break
The cup didn't slip. Her hand simply went on being where it was, and stopped holding anything. #176
Barley tea ran along the gap between two floorboards, all the way across the room, and touched my sock. #177
Oda: WHAT WAS THAT? #178
Noemi? (surprised): Earthquake. #179
Oda: I DIDN'T FEEL IT. #180
Noemi? (neutral): It was very local. #181
@music slack-water
She hadn't blinked yet. #182
@choice #183
* [C+5] "I felt it. About a four, I'd say." #184
  Noemi? (surprised): Did you? #185
  Itsuki: Mostly in the sock. #186
  Noemi? (smile): We have a witness, listeners. He's shaken, but he's being very brave. #187
  She slid off the chair and we picked up the pieces together. It gave her somewhere to look. #188
* [C0] Go and find a cloth. #189
  There was one behind the counter, with a label on it saying NOT THIS ONE. I used it. #190
  Noemi? (neutral): The emergency services are on the scene. #191
  By the time I'd chased the tea back to its source, she had her hood up and the pieces in her pocket. #192
* [C-2] "You've gone white. Do you know me?" #193
  Noemi? (smile): Yes. We were married, in the spring. You went out for batteries. #194
  Itsuki: I'm serious. #195
  Noemi? (neutral): It's what I could never stand about you. #196
  It came down smooth and quick, like a shutter that gets a lot of use. #197
@end
Noemi (neutral): Noemi Urabe. I keep the siren tower. I do the midnight show, Slack Water. I'm a hundred and six and I was raised by cormorants. #198
Itsuki: How much of that is true? #199
Noemi (smile): The usual amount. And who's on the line? #200
Itsuki: Itsuki Ama— #201
Noemi (neutral): We don't use names on the air, Caller. How long are you with us? Day trip? There's a lovely boat at two. #202
Itsuki: It's ten past. I'm here until September. I'm diving. #203
Noemi (sad): Diving. #204
Noemi (neutral): That's a coincidence. I'm dived in. They've only got three of us, you know, everyone else just gets a headache. #205
She pulled her hands up inside her sleeves, and addressed the ceiling fan. #206
Noemi (neutral): Tonight's survey. No reason. Can you whistle? #207
Itsuki: No. Never could. #208
Noemi (neutral): Have a go. #209
@sfx whistle-fail
I had a go. It's the sound of someone cooling soup in another room. #210
She listened right to the end, and for a while after it. The fan went round. Nobody on the radio would have let a silence run that long. #211
@choice #212
* [C-2] "Sorry. Did I upset you? You can tell me." #213
  Noemi (smile): It was the beauty of it, Caller. I wasn't prepared. #214
  Itsuki: Really, though. #215
  Noemi (neutral): Really though is on after the shipping forecast. We never get to it. #216
* [C0] "I can do a thing with my thumb, if that helps." #217
  I did the thing with my thumb. It bends back further than people like. #218
  Noemi (neutral): That's horrible. It won't work on radio. #219
  Itsuki: It doesn't really work in person. #220
* [C+5] Let the silence run. #221
  I ate a piece of carrot. The boiler knocked twice, and was shouted at. #222
  Noemi (sad): That was nineteen seconds. Most people crack at five. #223
  Itsuki: I had a carrot. #224
  Noemi (smile): It's all technique. #225
@end
She dug about in the raincoat, up to the elbow, and set a pocket radio on the table beside my bowl. Its aerial was a knitting needle. #226
Noemi (neutral): It only gets me. It's a fault. Bring it back when you leave, any time, tomorrow's fine. #227
@hide noemi
@sfx door
She went out into the blazing afternoon with her hood up. Through the curtain I saw her get as far as the postbox, and stand there holding on to it. #228

== chart-room
@bg chart-room day
@music significant-figures
@ambience hum
The letter said to report to the Tide Institute at four. I found a door marked CHARTS at what I thought was four. #229
Sayo? (neutral): You are ninety seconds late. Stand on the cross, please. Heels against the cabinet. #230
There was a cross on the floor in fresh tape. I stood on it, and a ruler came down on my head. #231
Sayo? (neutral): One hundred and seventy-one point five. One hundred and seventy-three with the tuft. #232
Itsuki: You can see it? Where is it? #233
Sayo? (neutral): Please do not move the specimen. Arms out. #234
White coat, black hair cut as if against a set square. She went round me with a tape, reading off numbers and writing none of them down. #235
Sayo (neutral): I am Sayo Tokiwa. I am the tide analyst, and the senior keel by four months. You are Amagai. You are left-handed and you did not sleep. #236
Itsuki: Is that all from my arms? #237
Sayo (neutral): There is ink on the side of your hand. What do you know about the Sounder? #238
Itsuki: It forecasts the sea. The leaflet had a picture of a dolphin. #239
Sayo (angry): I have written to them about the dolphin. #240
Sayo (neutral): There are forty thousand sensors in the Ring. No computer can make sense of them in time to be useful. A person can. #241
Sayo (neutral): The Sounder pours all of it into one mind. She is called the keel. She knows precisely what the sea will do for the next four days. #242
Itsuki: That sounds like the whole job. #243
Sayo (neutral): She cannot tell anyone. She is being the sea. When she wakes it is gone, and she would like a sandwich. #244
Sayo (neutral): So a second person goes into her mind on a tether, finds the reading, and carries it out. That is the diver. Open your mouth. #245
Itsuki: Ih at art oh it? #246
Sayo (neutral): No. I was curious. #247
Itsuki: When you say into her mind. There's no actual water? #248
Sayo (neutral): You lie in a cradle in forty centimetres of it. The rest merely seems to be water, in every respect. #249
I asked whether I could sit down. She consulted something internal and said that I could lean. #250
Sayo (neutral): I require a baseline. On a scale of nought to ten, how frightened are you? #251
@choice #252
* [B0] "Ten. Is there an eleven?" #253
  Sayo (neutral): There is not. That is what makes it a scale. #254
  Itsuki: Ten, then. #255
  Sayo (neutral): At ten you would be in the corridor. I shall put eight, and note that you embroider. #256
* [B+5] "Seven. It was nine on the boat." #257
  Sayo (surprised): You have given me a reference point. #258
  Itsuki: Baths are a four. #259
  Sayo (smile): Two reference points. Manabe said that he was giving it a hundred and ten per cent. #260
  That one she did write down. #261
* [B-2] "Don't worry about me. I'll be fine." #262
  Sayo (angry): I was not worrying. I was asking for a number. #263
  Itsuki: Two? #264
  Sayo (neutral): You are holding on to a cabinet. If you give me figures to make me comfortable, Amagai, I shall have to check everything you say. #265
@end
Sayo (neutral): Two numbers matter. The first is your sync rate, which is how much of you the machine recognises. It is fixed, like a blood group. #266
Sayo (neutral): Twenty is employable. Manabe has thirty-one. Thirty-five is good, and there was once a man with forty-four, who became unbearable. #267
Itsuki: And the second? #268
Sayo (neutral): Depth. That one is not yours. It is how far the keel lets you in, and she cannot fake it, or help it. #269
Sayo (neutral): One is the Shallows, which is what she shows people. Two is the Shelf, which is what she keeps. #270
Itsuki: Is there a three? #271
Sayo (sad): The Trench. What she keeps from herself. It is largely theoretical. #272
Sayo (neutral): Even there she may hold one door shut. You will not force it. That is the only rule here that was not written by a committee. #273
Itsuki: What if there's no diver? Can a keel go in and fetch it herself? #274
Sayo (neutral): She can go in. #275
She reached past me for the callipers, and her sleeve slid back. A watch, with an extra hole punched in the strap. It said ten past twelve. #276
Her elbow caught a tin marked PINS. It went off the edge of the desk and burst, and about thirty milk caramels skated away across the floor. #277
@show sayo surprised
One of them came to rest against the cross. #278
@choice #279
* [B-2] "Your watch has stopped, by the way. I could get it looked at." #280
  I'd meant it as a kindness, to change the subject. #281
  Sayo (neutral): It is correct twice a day. That is better than most of the staff. #282
  She pulled the sleeve down and held it there with her fingers, and picked up all thirty caramels with the other hand. #283
* [B0] "I love those. Can I have one?" #284
  Sayo (blush): They are not mine. They came with the desk. #285
  Itsuki: They're this year's wrappers. #286
  Sayo (angry): It is a very well-supplied desk. You may have the one that touched your foot. #287
* [B+5] "You've dropped your pins." #288
  I got down and gathered them up. She held out the tin, looking at the wall. #289
  Sayo (blush): There should be thirty-two pins. #290
  Itsuki: There's a pin under the radiator. #291
  Sayo (smile): Thank you. They soften there. #292
@end
She took a small grey account book from her coat, turned to a page near the back, and made an entry. #293
Itsuki: What's that? #294
Sayo (neutral): What I owe people. You have been inconvenienced for eleven minutes. #295
I only saw it upside down, and only for a second. My name was at the top of the page, and the new entry wasn't the first. #296
Sayo (neutral): The Director is at Gate Six until five. I see no reason to wait for him. Come along. #297

== the-test
@bg sounder-hall lit
@music shallows
@ambience hum
I had expected a chair and some wires. The hall went up four storeys to a glass roof, and every surface in it was beaded with wet. #298
Brass rings hung one inside another over a round pool, turning slowly, and the light came up from underneath and wandered about on the roof. #299
Koharu (smile): Mainland! I've got a hundred on you fainting before your ears are wet. #300
Sayo (neutral): Isobe. You are not required today. #301
Koharu (neutral): Tokiwa. Number two cradle's squeaking. #302
Noemi (neutral): I'm not here either. I came in to get out of the rain. #303
Koharu (neutral): Urabe. #304
Noemi (neutral): Spanner. Almanac. #305
They stood an equal distance apart, like people in a lift. Three girls from the same class, on an island with one school. I put it on the list. #306
@hide all
Daigo (laugh): He's approaching the water. He's had a look at it. He's going round again, I think that's wise, he's getting a feel for the course. #307
Itsuki: Does it hurt? #308
Daigo (neutral): No. It's like going into a hotel room. Nothing's wrong, it just doesn't care that it's you. Then it spits you out and you get a biscuit. #309
@hide daigo
Sayo (neutral): There is no keel today. The machine is empty. It will look at you for one minute, and you will see nothing at all. #310
She clipped the tether behind my ear: a cold bead on a cord no thicker than a bootlace. She checked the clip, and then she checked it four more times. #311
Sayo (sad): You may still decline. I am obliged to say so. I am saying so. #312
@if came_asked
  Somebody had wanted me here enough to buy a stamp. It's embarrassing how far that will get you into a pool. #313
@elif came_earn
  Eleven things I'd been fairly all right at, and I had left each one at about this point. I thought about pottery, and got in. #314
@elif came_water
  The largest amount available, I'd told the deckhand. This was forty centimetres. I could hardly go home and say it had been too few. #315
@end
I've always volunteered a moment before thinking. It saves no end of thinking. #316
Itsuki: Go on, then. Quickly, while I'm stupid. #317
@hide all
@sfx dive
@bg black
@music off
@ambience underwater
The water closed over my ears, and I waited for the panic, the way you wait for a stair. #318
It didn't come. #319
It was dark, and about as warm as I was. I put out a hand where a light switch would be if this were my own room, and something moved aside to let me. #320
I knew where everything was. There wasn't anything, and I knew where all of it was. #321
@farside night itsuki
  @cg four-children #322
  Five past eleven, the last night of August. Four children on top of the wall, with four walkie-talkies and a crab. #323
  It had been Itsuki's idea. It was the highest tide in nineteen years, and every grown-up who could stop them was round the other side. #324
  He went in front, as he always did. That's why the others would remember him from behind. #325
  @bg valve-pit storm
  At twenty past, Pinch dropped a spoon down the valve pit and went after it. Itsuki said, "Two seconds," and went after Pinch. #326
  @sfx gate-groan
  He had just passed the crab up when the sea door burst, and the hatch came down like a foot. #327
  Koharu knew the gates already. One crank would drain the pit. It would drain it into the Low Quarter, and the whole tide after it. #328
  Sayo knew the number, because Sayo always did. Four hundred and twelve, asleep. #329
@end
@farside night noemi
  @bg tower-roof storm
  Noemi was the slowest runner in the school. She did the three minutes to the tower in three minutes, and lost a boot. #330
  @sfx siren
  The lever was for when the Ring had broken. The Ring had not broken. She hung from it with both feet off the floor and told the biggest lie of her life. #331
  Her grandfather came up in his vest. He listened to the walkie-talkie for as long as it takes to do up a belt. #332
  He put his raincoat on her, since she was wet, and took the bell key off its nail. #333
  Tatsuo: I'll knock them up. Tell the Isobe girl to turn it when she hears the crossing bell, and not before. #334
  She watched his torch go down the hill, dipping on every second step. Behind her the recorder turned, because nobody had told it not to. #335
@end
@farside night koharu
  @bg crank-room storm
  "Promise," Itsuki said, through the floor. Her own mother was down there, in the house with the blue door. Koharu promised. #336
  He told the one about the octopus and the bagpipes. He told it with the water at his belt, and again with it at his chin, because she hadn't laughed. #337
  She said please. She said she would only turn it a little. He said, "Have you heard the one about the girl who promised?" #338
  At sixteen minutes to twelve he got as far as "A squid goes into a". #339
  She kept her hands on the crank for eleven minutes more. Nobody was making her, by then. #340
  @sfx crossing-bell
  The bell came from the wrong place, from the hut at the very bottom, ten minutes sooner than a lame man could have climbed out. She didn't notice that. #341
  @sfx crank
  It was built for two men. It took forty turns, and her palms at about the ninth. #342
@end
@farside night sayo
  @bg sounder-hall alarm
  They brought him in a fish barrow. The doctor could make his heart go, but there was nobody in to answer it. #343
  Sayo's mother was under, alone, holding the storm, on the only tether that went deep enough. Her voice came out of the wall, quite calm. #344
  Reiko: Sayo. The clip behind my ear. Move it to the boy. #345
  "How will you come up?" Sayo asked. It was the first time she had known her mother to leave a question unanswered. #346
  Her mother's watch lay on the towel, where she always left it. Ten past twelve. The clip took no strength at all. #347
  Reiko: There is not enough of him. I need everything you three have. You will not get to keep it. #348
  Koharu said take it. Sayo asked whether it would be sufficient. Noemi nodded, and closed her fist on one small thing inside the raincoat's sleeve. #349
@end
@farside night itsuki
  @bg sounder-hall dark
  He came back a piece at a time. A boy on a wall, seen from behind. A boy on a bicycle, from the luggage rack. A boy asleep in class, from the next desk. #350
  Nobody else was in any of it. They'd been the ones looking. #351
  At half past twelve three girls sat on the edge of a pool, a little apart, wondering why they had come out on such a night, and with whom. #352
  The boy in the barrow coughed. None of them turned round but one, and she couldn't have told you his name. #353
  Seven years later he lay down in the same water, and it knew him at once. #354
@end
Somewhere a long way down, somebody was reading aloud, in the voice of a person who doesn't expect to be overheard. #355
Voice: One point nine metres, falling. #356
The reading stopped. #357
I had the distinct sensation of being stood against a doorpost. #358
Voice: ...Taller. #359
@sfx splash
@flash
@bg sounder-hall lit
@ambience hum
Then I was sitting up with water running out of my nose, and nobody was handing me a biscuit. #360
They were all looking at something over my head. #361
@music the-quiet
@cg the-reading #362
It hung above the pool in figures a metre high, with the light moving through it. #363
Itsuki: Is that out of a thousand? #364
Daigo: I don't... Manabe has no comment at this time. #365
Koharu: It's broken. Nobody's ninety-seven. I'm not ninety-seven per cent me, first thing in the morning. Shift, I'll get the back off it. #366
Sayo: Ninety-seven point three. It is not broken. I calibrated it myself, last night, twice. #367
Noemi had sat down on the floor. She seemed to be doing a subtraction. #368
@cg off
@sfx door
Hatori? (angry): To all staff. It has come to my attention that the hall is in use. Tests are to be conducted in the presence of the Director, who was at Gate Six. #369
He was a long grey man with a clipboard. He saw the number first, and took off his glasses, and put them on again. #370
Then he looked to see who was in the pool. #371
@show hatori surprised
I'd read about people going white, and taken it for a figure of speech. It starts at the lips. #372
Hatori? (surprised): Name. #373
Itsuki: Itsuki Amagai. I've got a letter. It's in my trousers, over there. It's from a Director Hatori. #374
Hatori (neutral): I am Director Hatori. #375
@sfx paper
He read it standing up. He turned it over, and held the stamp to the light. #376
Hatori (angry): The roster said "second diver, to be confirmed". Some clerk at the Board has been free with my stamp. Does your father know where you are? #377
Itsuki: He knows roughly which country. #378
Hatori (neutral): Item one. The post is withdrawn. Item two. You will be paid for the full summer. Item three, there is a ferry at nine tomorrow, and I will carry your bag. #379
Itsuki: Did I do it wrong? #380
Hatori (sad): No. #381
Hatori (neutral): There are no further items. #382
Sayo (neutral): Director, I should mention that results are copied to the Board automatically. #383
Hatori (surprised): Since when? #384
Sayo (neutral): It has always been an option in the settings. #385
@sfx telephone
On the wall, a telephone that had a plant standing on it began to ring. #386
He said "Yes" into it, and "I must advise against", and "I refer you to my memorandum of seven years ago". Then he said "Yes" for quite a long time. #387
He put the plant back. #388
Hatori (neutral): The Board congratulates you. The Board looks forward to the most accurate typhoon season on record. You are engaged until the first of September. #389
Hatori (neutral): Subject to a swimming test on Friday, which I expect to be rigorous. #390
@sfx paper
Hatori (sad): Form 12. A diver works with one keel. Write her name in the box, and have it on my desk by morning. Manabe will take the other two. #391
Daigo (surprised): Both? It's a punishing schedule for the lad. #392
Hatori (sad): And dry your hair. You always... One always catches cold, in here. #393

== medical
@bg clinic day
@music okinose-morning
@ambience cicadas
He had one more idea before I'd found my socks. All new staff, it turned out, had to pass a medical. The notice about it was still warm. #506
Kuroda: Kuroda. Sit there. Shirt up. The Director's rung me twice about your heart. #507
Itsuki: What's wrong with it? #508
Kuroda: Nothing, I hope. He hopes otherwise. Don't talk. #509
The ward was one room, at the end of a corridor. Half of it was behind a curtain, where a machine breathed and somebody had put fresh water in a vase. #510
She warmed the stethoscope in her armpit first. Then she put it straight on a spot to the left of my breastbone, without hunting. #511
There's a small dent there. My father says I was born with it. #512
Kuroda: That's knitted well. #513
Itsuki: Knitted? #514
Kuroda: It's a medical term. Any serious illnesses? #515
Itsuki: I had a fever when I was eleven. I missed a term. #516
Kuroda: Is that what it was? And since? #517
Itsuki: Nothing. I'm a bit dull, physically. #518
Kuroda: Do you sleep? Have you got friends? Is there anything you like now that you didn't use to? Anything at all. A food. #519
Itsuki: Olives, last year. Is this on the form? #520
It wasn't on the form. She wrote it on the back of her hand, and underlined it. #521
She listened to my heart for a full minute by the clock. Then she shut her eyes and listened to it for another one. #522
Kuroda: I can put down a murmur. You'd go home on full pay. I've never put down a thing that wasn't there, but I'll do it if you ask me. #523
Itsuki: Would it be true? #524
Kuroda: No. It's the best heart I ever had anything to do with. #525
Itsuki: Then I'd like to stay, please. I've only just been good at something. #526
Kuroda: Yes. I was afraid you would. #527
@sfx paper
She signed, and blotted it, and kept her hand on the paper when I tried to take it. #528
Kuroda: I don't like that machine. If you get headaches, you come here. If you lose your way home, you come here. Any hour. I live upstairs. #529
Itsuki: Who's behind the curtain? #530
Kuroda: A colleague. She's resting. Take a sweet from the jar, and shut the door quietly. #531
The jar had a label on it saying UNDER TWELVES ONLY. I pointed this out. #532
Kuroda: You've got one owing. #533

== the-wall
@bg wall-walk sunset
@music ferry-weather
@ambience sea
I took Form 12 for a walk. There's only one walk on Okinose, and it's a circle. #394
All my life I'd wanted to be remarkable at something, and now I was, and I had done it by lying down. #395
Past the shrine hill the street lamps gave out. Inside the wall, where more town should have been, there was a sheet of still water with poles standing in it. #396
It took me a moment to see that they were telephone poles. #397
Nobody had taken the wires down. They ran out from pole to pole, turning corners where there weren't any, and a few swallows were sitting along one street. #534
@sfx clank
Koharu (neutral): Low Quarter. Gate Nine let go in a storm, seven years back. It's on the plaque. Mind the grease. #398
She was at the foot of the tower with a 9 on it, oiling a hinge. Every other piece of iron on the island was rusty. This had the sunset in it. #399
Itsuki: I thought you had eleven more gates. #400
Koharu (neutral): Done them. This one's just on my way home. #401
Itsuki: Where do you live? #402
Koharu (angry): Other direction. So you're a genius, are you? Ninety-seven. I lost a hundred on you. #403
Itsuki: I didn't do anything. It's like being congratulated on my shoe size. #404
Koharu (surprised): That bothers you? #405
Koharu (neutral): Huh. It'd bother me. #406
The light was going. She had the oil can in one hand and a rag in the other, and was trying to aim a torch with her chin. #407
@choice #408
* [A+5] Take the torch, and point it where she's looking. #409
  She didn't say anything. She moved to the next bolt, and I moved to the next bolt. #410
  Koharu (neutral): Most people shine it on my hands. #411
  Itsuki: You know where your hands are. #412
  Koharu (smile): Left a bit. That's not bad. That's nothing to do with your shoe size, that. #413
* [A0] "Did everyone get out? Down there?" #414
  Koharu (sad): Everyone who lived there. #415
  She wiped the hinge, which had nothing on it. #416
  Koharu (neutral): It's on the plaque, Mainland. They spent a lot on that plaque. #417
* [A-2] "It looks perfect. Why not call it a day?" #418
  Koharu (angry): It looked perfect seven years ago. #419
  Itsuki: I only meant that you've earned your supper. #420
  Koharu (angry): You've been here eight hours. You don't know what I've earned. #421
@end
Koharu (neutral): If you're putting me on that form, I start at six and I shout. If you're not, I still start at six. It's all the same to me. #422
I forgot to give her the spanner. I remembered at Gate Ten, and again at Gate Twelve. #423
@hide all
@bg high-street night
@music significant-figures
@ambience crickets
The circle brought me down by the post office. Someone in a white coat was standing under the lamp at the tram stop, though the tram had gone to bed. #424
Sayo (neutral): Amagai. This is a coincidence. I have been here for twenty-five minutes. #425
Sayo (neutral): Have you a headache? Any numbness? Please tell me the name of your first school. #426
Itsuki: No, no, and it had a green gate. Is this usual? #427
Sayo (neutral): It is usual from today. Did you perceive anything, in the machine? #428
I thought of the voice, and how long that one word had taken. It hadn't been meant for the Institute. #429
Itsuki: You said it was empty. #430
Sayo (sad): I did say that. #431
Sayo (neutral): I have prepared a comparison of the three keels, under nine headings. I come first in seven. I ought to declare that I chose the headings. #432
It was laminated. Under "Is pleasant" she had given herself a dash. #433
@choice #434
* [B+5] "What do you get out of it, if I pick you?" #435
  Sayo (surprised): That is not one of the headings. #436
  Itsuki: I noticed. #437
  Sayo (neutral): A great deal. More than you would. I am not going to tell you what it is, and you should weigh that. #438
  She looked, if anything, rested. #439
* [B-2] "I think you're very pleasant." #440
  Sayo (angry): On what evidence? #441
  Itsuki: It's just a thing people say. #442
  Sayo (neutral): Yes. I have been trying to get it stopped. #443
* [B0] "Which two did you lose?" #444
  Sayo (neutral): Isobe can lift more. And there is the one with the dash. #445
  Itsuki: Who won that? #446
  Sayo (neutral): It was not awarded. #447
@end
Sayo (neutral): You may keep the sheet. It wipes clean. Good night, Amagai. If you forget anything, however small, I should like to be told. #448
Itsuki: How would I know? #449
Sayo (sad): Yes. That is the flaw in the method. #450

== form-twelve
@bg itsuki-room night
@music off
@ambience crickets
The room over the boiler was six mats, a fan and a window full of wall. The futon had been aired. Somebody had put the pillow at the end I like. #451
@sfx pinch
Pinch (smile): Click. #452
Itsuki: You're supposed to be in the porch. #453
He folded his legs in the corner, on a patch of matting that was worn in just that shape, and laid the deckhand's spoon in front of him. #454
@hide pinch
I brought Odd Things up to date. It ran to twenty-three. I looked for one explanation that would cover them all, and the best I could do was that I was dying. #455
I had promised my father a line every week, so I got out one of the cards that I'd bought at the library, with a picture of the library on it. #535
"Dear Dad," I put. "First day went well. They gave me a test and I came top." I had never had occasion to write that before, and I looked at it for some time. #536
He would ask what in. He'd be so glad, and so careful about asking. I put the card under the fan, to finish when I had thought of something. #537
@sfx radio-tune
At midnight the pocket radio cleared its throat. #456
@music slack-water
Noemi: This is Slack Water. The tide's stopped to think, the Ring is holding, and you should all be asleep. #457
Noemi: In the news. A cup has died at the bathhouse. It was blue, and leaves a saucer. #458
Noemi: The council wishes it known that there's no such thing as Free Wednesday, and would whoever started it please think about next week. #459
Noemi: Nobody came on the ferry. I've had eleven calls about it. You all want me to know that you hardly noticed him and you acted completely natural. #460
Noemi: So if nobody's listening, there's a telephone on the landing, and we're double-four. Mind the third stair, it tells Mrs Oda. #461
I minded the third stair. #462
@bg bathhouse night
@sfx telephone
Noemi: Slack Water, you're on the air. Who's not there? #463
Itsuki: Nobody. #464
Noemi: Hello, Caller. How are you finding us? #465
Itsuki: Everyone's been very kind. I've been offered a ferry three times. #466
Noemi: It's a very good ferry. Now, I hear you've a form to fill in, so here's a public service announcement. The third keel is no use at all. #467
Noemi: She's damp. She's mostly corridors. The last diver who went in came out speaking Portuguese. She'd hate to have you, and she's asked me to say so. #468
@choice #469
* [C0] "Is the Portuguese thing true?" #470
  Noemi: He was from Lisbon. But it was still a shock. #471
  Itsuki: I'll bear it in mind. #472
  Noemi: Do. Bear it somewhere else. #473
* [C+5] "Tell her thanks for the radio. It's good company." #474
  There was a small noise, like a sleeve being put over a microphone. #475
  Noemi: She's stepped out. I'll leave a note. #476
  Itsuki: No hurry. #477
  Noemi: She says the knitting needle works better if you point it at the tower. She said that before she stepped out. #478
* [C-2] "You shouldn't run yourself down like that." #479
  Noemi: Caller's concerned, everyone. Isn't that lovely? On the air, in front of forty people. #480
  Itsuki: I didn't mean— #481
  Noemi: We'll be sending him a leaflet. #482
@end
Noemi: That's all we have time for from nobody. Here's a record about a lighthouse that wants to work indoors. #483
@bg itsuki-room night
@music nineteen-minutes
Back upstairs I emptied my pockets on to the futon. A spanner, a laminated sheet, a radio. I'd been on the island for twelve hours and had not spent a coin. #484
@sfx whistle
The record ended. She must have thought the microphone was off, because she was whistling: eight slow bars, going up at the end like a question. #485
Beyond the wall the tide had turned. I could hear it through the stone, a little way above my head, feeling along for a gap. #486
Form 12 had one box on it. Underneath, in small print, it said PRESS FIRMLY, YOU ARE MAKING THREE COPIES. #487
@choice #488
* [route A] Koharu Isobe #489
  She had looked at me and seen fifty-nine kilos of something to hang a chain on. Out of the whole town, she was the one who hadn't been kind. #490
  Whatever I got from her, I would have worked for it. And I had to give the spanner back. #491
  I set the alarm for half past five, and pressed firmly. #492
* [route B] Sayo Tokiwa #493
  She wanted something from me, and she had as good as told me so under a street lamp. After a day of free squid, I was glad to see a price. #494
  Besides, there was a page in that grey book with my name on it, and I wanted to know what I was owed. #495
  I used a ruler, and pressed firmly. #496
* [route C] Noemi Urabe #497
  Everybody on Okinose had lied to me that day. She was the only one who'd done it properly, and the only one it had seemed to hurt. #498
  She had told me to stay away, and given me a radio that only got her. #499
  I pointed the knitting needle at the tower, and pressed firmly. #500
@end
@sfx pinch
Pinch took the form out of my hand, climbed over the windowsill, and went off down the drainpipe toward the Institute without being told the way. #501
I lay down and did what I always do to get to sleep, which is to pick an old memory and watch it. #502
That night it was the one where I'm nine or so, running along the top of something, with the cowlick going up and down. #503
I must have watched it a thousand times. I grew up two hundred kilometres inland, and I'd always taken it for a railway embankment. #504
@music off
I had never before wondered what all the blue was. #505
