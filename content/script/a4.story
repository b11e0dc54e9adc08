@ids 589
@title A Hand's Breadth #1
@recap Worn out, Koharu ticked a check that she had not made, and Gate Nine ran loose and stopped a hand's breadth from her. They had their first real fight, and now the water has stopped going down. #2

== ceilings
@date 27 July
@bg bathhouse day
@music bathhouse-rules
@ambience cicadas
The heat arrived on the twenty-fifth and sat down. Inside the Ring there's nowhere for it to go. The tram rails ticked, and the candles in the shrine lay over. #3
Mrs Oda, finding that the baths now took us only twenty minutes, had added the ceilings. #4
On Monday I came in with the buckets and found Koharu at the top of the stepladder, with her brush against the plaster, perfectly still. #5
Itsuki: Have you found a crack? #6
Itsuki: Koharu? #7
A bubble came out of her nose, thought about it, and went back in. #8
I put down the buckets and took hold of the ladder with both hands. Then I tapped the cold pipe, twice, with my foot. #9
Koharu (surprised): Foot valve! #10
Itsuki: You were asleep. #11
Koharu (angry): I was letting it soak. #12
Itsuki: You were two metres up on a wet ladder. #13
Koharu (neutral): It's where I'm least likely to be disturbed. How far's the water down? What's the Stick say? #14
Itsuki: Twenty-six. #15
Koharu (smile): Twenty-six centimetres! In five nights! That's a shin! There's a shin's worth of everybody's house that wasn't there last week! #16
Itsuki: It's still under water. #17
Koharu (neutral): It's under less. And I've been thinking, if I ran her till five instead of four, that's another centimetre. I could come straight on here. #18
Itsuki: Four till five is when you go to bed. #19
Koharu (neutral): Yes, and it's hardly worth getting undressed. #20
I had been keeping a list, naturally. Since Wednesday she had slept nine hours, counting the dives, which she did. #21
She'd buttered a sanding block. She had called the foreman "Mum", and the foreman had been so thrown that she'd said a verb. #22
Koharu (neutral): Anyway, it's your go. Face in. I've got the watch. #23
@sfx splash
@bg black
@ambience underwater
@hide all
I knelt by the cold bath and put my face in it. I had got quite fond of the bottom. There was a tile with a chip shaped like Hokkaido. #24
I was up to twenty-four seconds by then. She always slapped me on the back when I'd beaten it by one. #25
The slap seemed to be a while coming. I looked at Hokkaido. I looked at some small silver fireworks that had started going off around Hokkaido. #26
@sfx splash
@bg bathhouse day
@ambience cicadas
Itsuki: Haaah! How long was that? #27
Koharu (surprised): What? Twenty. Twenty-two. #28
She was holding the watch upside down. #29
Koharu (sad): I had my eyes on it the whole time. I had them pointed right at it. #30
Itsuki: It's all right. I can come up by myself, it's only a bath. #31
Koharu (sad): Yes. #32
She got out a screwdriver and tightened the handle on my bucket. #33
@choice #34
* [-2] "You need a night off. I'm telling you as a friend." #35
  Koharu (angry): You're not a friend, you're a hostage. #36
  Itsuki: Then I'm telling you as a hostage. #37
  Koharu (angry): A night off's five centimetres. You go and tell Hirano he can see his tree a day later because I fancied a lie-down. #38
  She went back up the ladder, one rung higher than before. #39
* [+5] "What would you say about a motor run like this?" #40
  Koharu (neutral): Like what? #41
  Itsuki: Twenty-three hours a day, in this heat. Starting to miss. #42
  Koharu (angry): I'd say whoever's in charge of it wants their head... #43
  Koharu (neutral): That's different. You can't get another motor. #44
  But she stayed off the ladder, and did the rest of the ceiling from the floor, with the brush tied to a pole. #45
* [0] "I think that was about fifty, you know." #46
  Koharu (neutral): Doesn't count. No witness. #47
  Itsuki: You were there. #48
  Koharu (sad): Some of me was. Put it down as twenty-five, with a question mark. #49
@end
@sfx door
@music significant-figures
The baths don't open until three. So it was a surprise, when we carried the ladder round to the women's side, to find someone just coming out. #50
Sayo (surprised): Isobe. You are four minutes early. #51
Koharu (neutral): Tokiwa. We're shut. #52
Sayo (neutral): I left a hairgrip here last night. I have been looking for it. #53
Koharu (neutral): You don't wear a hairgrip. Why are your knees wet? #54
Sayo (neutral): I looked thoroughly. You have lost more weight. How much longer does this go on? #55
Koharu (neutral): Three weeks. It's not bad. This side's hardly ever dirty, for some reason. I suppose women are just cleaner. #56
Sayo (sad): That will be it. #57
@echo blackout sayo
  @show sayo sad
  She had been coming at four since the nineteenth, with a toothbrush and the key from under the pot. She could manage nine hundred tiles before the boots came. #58
  There were six thousand. She was repaying fifteen per cent of the sentence, and it had not even been noticed as a kindness. That was as it should be. #59
  But it was why they finished early, and so it was why they had been given the ceilings. She was not tall enough for the ceilings. #60
@end
@hide sayo
Koharu (neutral): She's getting odd, that girl. It's living on her own. She wants a hobby. #61
She picked up the ladder, turned round with it, and walked into Mount Fuji. #62

== the-pictures
@date 28 July
@bg high-street noon
@music spoon-thief
@ambience cicadas
There is one air-conditioned building on Okinose. It has sixty soft seats, and once you're in one, they turn out the lights. I thought this rather brilliant. #63
Itsuki: Your father asked me yesterday if we'd had a tiff. He says he never sees us go anywhere. #64
Koharu (angry): We go to the shed every night. #65
Itsuki: He thinks I should be treating you. It's starting to look suspicious. There's a matinee at two, and the gates are too hot to touch anyway. #66
Koharu (neutral): This is for the cover story. #67
Itsuki: Purely. #68
Koharu (blush): I'd have to change. #69
She was gone for a quarter of an hour, and came back with her goggles round her neck instead of on her head. #70
Koharu (neutral): Well? What's on? #71
There were two posters. I studied them as a chemist would. #72
@choice #73
* [set a4_film_moss] A Year of Moss. Documentary, three hours. #74
  Koharu (surprised): Three hours? What does it do? #75
  Itsuki: I think it spreads. #76
  Koharu (neutral): Well, don't tell me the end. #77
* [set a4_film_duke] The Duke's Regret. People in hats, hesitating. #78
  Koharu (blush): That's a kissing one. #79
  Itsuki: Not until the last minute, by the look of them. #80
  Koharu (neutral): There's a carriage on the poster with its wheel on backwards. All right. I want to see if it comes off. #81
@end
We had ten minutes in hand, so we queued for ice. In front of us, in thirty-five degrees, was a yellow raincoat. #82
@music slack-water
Noemi (smile): Good afternoon, Okinose. It's the Spanner, out in daylight, with a gentleman. We go over live. #83
Koharu (sad): Urabe. #84
Noemi (smile): I'm having a large one. I'm having two flavours. I've been up since ten, I don't know what's come over me. I washed a window. #85
Itsuki: Which window? #86
Noemi (neutral): Oh, the one on the crossing side. It's just that it was hard to hear through. #87
I'd never seen her with any colour in her face. Four days of believing in that bell had done it, and Koharu could hardly look at her. #88
Koharu (sad): You want to be careful, leaning out of that. The catch is rotten. #89
Noemi (surprised): How do you know I lean? #90
Koharu (neutral): Everybody leans. I'll come and put a bar across. #91
Noemi (smile): Not on Friday. I've got someone calling on Friday. Possibly. He's not very reliable, he's dead. #92
Koharu (sad): He'll be there. I should think. They're good timekeepers, that generation. #93
Noemi (neutral): That's nice of you, Spanner. Nobody else will say anything. They just pat me. #94
Noemi (neutral): And Caller's still with us, I see. Four weeks. Isn't there anywhere you'd rather be? They say the mountains are lovely. They say they're very high up. #95
Itsuki: I'm being blackmailed. #96
Noemi (sad): Are you? I never thought of that. #97
@echo wish noemi
  @show noemi sad
  Three weeks, and the stars hadn't so much as acknowledged receipt. She'd been up to check. The ink had run, and all that it said now was LET HIM. #98
  He had got brown. He'd got a burn on his wrist and a bit of string in his buttonhole, and he stood like someone who was expected somewhere at six. #99
  It is very hard to go on wishing a person out of the only place where he has ever looked right. She ordered a third flavour, and went on. #100
@end
@hide noemi
@bg black
@hide all
@music nineteen-minutes
@ambience hum
The cinema was wonderfully cold, and we had it to ourselves. She stood at the end of the row for a bit. #101
Itsuki: They won't start it until you're sitting. It's a fire regulation. #102
Koharu: I'm only going to perch. #103
The seat tipped, and swallowed her. The lights went down. I heard her breathing begin to lengthen, and I lay back and admired myself. #104
@if a4_film_moss
  It was spring. A soft, slow voice said that the moss was in no hurry. #105
@elif a4_film_duke
  The Duke came into a room, looked at a letter, and went out again. A clock was heard. #106
@end
Something came down on the armrest next to my hand. It was leather. It lay there with its little finger just touching mine. #108
Koharu: Is this what you do? For the story? #109
Itsuki: I believe so. #110
Koharu: There's nobody here to see it. #111
Itsuki: There's the projectionist. #112
Koharu: True. #113
The finger hooked over. I couldn't feel anything but seam, and I stopped following the film altogether. #114
Her head was going. It came down toward my shoulder by little jerks. Five centimetres. Three. #115
Koharu: ...'s that noise? #116
Itsuki: It's the soundtrack. #117
Koharu: 's a fan belt. #118
Itsuki: It's a very modern score. Koharu, leave it. #119
Koharu: It's slipping. Listen to it, poor thing. It's in pain. I'll be two seconds. #120
@bg high-street sunset
@music spoon-thief
@ambience cicadas
I saw the rest from the plant room, through a grating, holding the torch. It turned out to need new mountings as well. #121
Koharu (smile): That was all right, the pictures. I see why people go. #122
Itsuki: You were meant to fall asleep. #123
Koharu (surprised): Was I? #124
Koharu (sad): Oh. Was that what it was for? #125
She put her goggles back on top of her head. #126
@choice #127
* [0] "It was for the cover story, like I said." #128
  Koharu (neutral): Right. Good. That's what I thought. #129
  Itsuki: I think the projectionist was convinced. #130
  Koharu (neutral): He ought to be. I did a finger. #131
* [-2] "Somebody has to look after you." #132
  Koharu (angry): Who says? Where's that written? #133
  Itsuki: You're not doing it. #134
  Koharu (angry): So you thought you'd do it sly, like worming a dog. I changed my GOGGLES for that. #135
* [+5] "It started as a trick. Then there was the armrest." #136
  Koharu (blush): What about it? #137
  Itsuki: I'd have sat through the whole thing. Awake. #138
  Koharu (blush): It was a good armrest. Solid beech. #139
  She walked a little way, kicking a bottle top. #140
  Koharu (neutral): Don't trick me again, though. I'd sooner be asked and say no. #141
@end
That night she ran the pump until five. #142

== the-plum-tree
@date 29 July
@bg high-street noon
@music okinose-morning
@ambience cicadas
A prefab is a tin box. By Wednesday you could have fried an egg on any wall in Row C, from either side. #484
Koharu had built two dozen fans out of windscreen wipers, and we were delivering them in the dinner hour. At the last door, nobody lifted their feet. #485
@music off
Koharu (surprised): Mr Hirano? #486
He was sitting on the floor with a net across his knees, quite dry, and the needle was going in and out of nothing. #487
Koharu (angry): Wet that towel. Neck and armpits. Then get Kuroda, and don't stop for cats. #488
@bg clinic day
@music low-quarter
@ambience hum
The clinic has one room. They put him on a trolley by the window, since the bed behind the curtain was taken, and ran two bags of water into him. #489
Kuroda: Heatstroke. His temperature's forty. Another hour and he'd have died. Keep that towel wet, and don't let him get up. #490
Koharu (sad): It's that roof. It's a single skin. I've been meaning to line it since May. #491
Kuroda: It's not the roof. He's old and he forgets to drink. Sit down, Isobe, you're a worse colour than he is. #492
Hirano: Eh? Who's that? Is that the girl? I was just at home. It was lovely and cool. #493
Koharu (sad): You were in Row C. #494
Hirano: No, no. Under the plum tree. It takes the sun off the back step, from two o'clock. From two o'clock, it does. Has Sumi brought the washing in? #495
Nobody answered. He looked round at the trolley, and the tube in his arm, and I watched nine years arrive. #569
Hirano: No. No, she hasn't, has she? I'd forgotten. I do that, when I've been asleep. #570
Hirano: She put that tree in. My wife. The year we married. We never had a plum off it you could eat. #496
Itsuki: Sour? #497
Hirano: Eh? Sour, yes. She pickled them all the same, every June. I've the one jar left. It was under my arm when I was carried out. #498
Hirano: I have one on her birthday. #499
Hirano: Would it be in leaf, do you think? Just now? #500
It had been under the sea for seven years. He had mended nets all his life, and knew as well as anyone what salt water does. #501
Koharu (neutral): I should think it's resting. #502
Hirano: Resting. Yes. Well, there's three plums in the jar. I don't suppose I'll need them all. #503
Hirano: You're a good girl. You do come round a lot. I wish you'd stop a minute, when you come. #504
He went to sleep, with no trouble at all, in the middle of patting her glove. #505
@bg high-street noon
@ambience cicadas
Outside she stood at the bicycle rack, doing sums on the saddle with a wet finger. They dried as fast as she wrote them. #506
Koharu (sad): His yard's four metres twenty down. Five centimetres a night. That's the middle of October. #507
Itsuki: That's not long. #508
Koharu (angry): You heard him. He's counting plums. He doesn't think he'll last. #509
Itsuki: Koharu, the tree's dead. You know it is. You'll be showing him a stick. #510
Koharu (sad): I know what I'll be showing him. He wants to sit on his step and see it's dead for himself. You can't do that off somebody telling you. #511
Koharu (neutral): And he'd not have been in a tin box. He'd have been in the shade from two o'clock. #512
Koharu (neutral): So that's today, on top of the rest. It keeps on adding, see. It's got interest. #513
She tried to get her leg over the bicycle, and missed, and looked at it as though it had moved. #514
Koharu (neutral): I'll line that roof tonight, before the pump. There's a gap between nine and ten where I only eat. #515
@choice #516
* [+5] "You mark it out. I'll nail it." #517
  Koharu (neutral): You'd get it crooked. #518
  Itsuki: Then you'd have the pleasure of telling me. #519
  Koharu (sad): It'd still be my job? On the sheet? #520
  Itsuki: Lined by Isobe, using an Amagai. #521
  She marked it out in ten minutes. I was on that roof for three hours, and I'd like to say she spent them asleep. She spent them on the roof next door. #522
* [-2] "You can't blame yourself for the weather." #523
  Koharu (angry): I'm not blaming myself for the weather. I'm blaming myself for the roof. #524
  Itsuki: You didn't put him under it. #525
  She opened her mouth, and for a second I thought that she was going to contradict me. #526
  Koharu (sad): Stick to gaskets, Mainland. #527
* [0] "At least have some water. You heard the doctor." #528
  Koharu (neutral): I'm not thirsty. #529
  Itsuki: That's what he said. #530
  She drank from the clinic's hose, to shut me up, and then noticed that its nozzle dripped. We were another quarter of an hour. #531
@end
We still had five fans to deliver. She went back in first and stood one by the trolley, and aimed it at him, and then a little lower. #532

== twelve-items
@date 30 July
@bg wall-walk noon
@music okinose-morning
@ambience sea
Once a month, at the full moon, they open every gate in the Ring at dead low water and shut it again, to prove that they can. #143
July's had been put off for my swimming test. August's was on Saturday, and since I couldn't get her to bed by fraud, I had decided to try taking her job. #571
Itsuki: Who goes down and scrapes the sill, while Nine's open? #572
Koharu (neutral): Me. #573
Itsuki: I can scrape. You could stay up here and lean on something. #574
I had three arguments ready. She was so tired that she just looked at the scraper, and then held it out. #575
Koharu (neutral): Go on, then. Tide's off the footing. If you can stand where you'd have to stand, it's yours. #576
We went along to Gate Eight, down the stairs, and back along the foot of the wall. It takes six minutes, and she said there was no other way. She'd looked. #577
The gate was shut, under a stone lintel hung with weed. A trench ran under it, with a rail in the bottom. #578
Koharu (neutral): That's the leaf, forty tonnes. That's its track. Motor winds it up the slope, power goes off, and it hangs on the brake while you do the sill. #579
Itsuki: And if it comes off the brake? #580
Koharu (neutral): It comes home. In you go. Put your hand on the post and count ten. #581
It was four steps. I'd floated, and I had won a tub race, and I honestly thought that I was cured. #582
@music off
On the second step a drip fell down my neck, and I looked up. There were mussels growing on the ceiling. #583
@sfx heartbeat
The next thing I knew, I was out in the sun with my back against the wall, and she was undoing my fingers from the scraper. #584
Itsuki: Let me have another go. #585
Koharu (sad): No. That was two steps, that's not bad. It's only that I'd started thinking what I'd lean on. #586
Itsuki: Koharu, I could practise. #587
Koharu (neutral): You'll stop up top on Saturday, by the pipe. I like it better. Whatever happens down here, that's one person I know won't be in it. #588
It was nine minutes going back. She had to rest on the stairs, and pretended that it was for me. #589
@bg crank-room day
@music hold-this
@ambience cicadas
The list for the drill hung by the door, on a board worn pale at the corners. It had twelve items, and three years of her ticks. #154
Koharu (neutral): One to eleven, done. Twelve's the brake pin. Come here, I'll show you, you'll like this. It's stupid. #155
She lifted a floor plate. Down among a lot of black levers was a steel peg, no bigger than a carrot. #156
Koharu (neutral): Lever pulls the rod, rod pulls the brake, and that pin joins them. No pin, no brake. #157
Itsuki: It's got a bit of a waist. #158
Koharu (surprised): So it has. Who told you to notice that? That's worn half a millimetre. #159
Koharu (neutral): It'd do another ten years. Still. I'll have it out tomorrow and turn a new one, and pop a bit of dowel in to keep the holes lined up meanwhile. #160
@sfx door
Foreman: Isobe. #161
Koharu (smile): All on schedule. #162
The foreman didn't look at the list. She looked at Koharu, for about as long as it takes to read a gas meter. #163
Foreman: Eyes. #164
Koharu (neutral): It's the pollen. #165
Foreman: Sato could scrape. #166
Koharu (angry): On Nine? Nobody does Nine but me. It's in my apprenticeship. I had it put in. #167
Foreman: Fit? #168
Koharu (neutral): As a flea. #169
And then, for the first time in our acquaintance, the foreman turned her whole body and addressed me. #170
Foreman: Is she? #171
Koharu didn't move. She didn't so much as glance at her top pocket. I wish that she had, because then I could say I'd been blackmailed. #172
Itsuki: She's just done eleven items without a mistake. #173
Foreman: Hm. #174
It was true, and it was the answer to a different question, and all three of us knew it. She went out. The door let in a slab of heat, and shut on it. #175
Koharu (sad): Ta. #176
Itsuki: Let me do the pump tonight. #177
Koharu (neutral): No. #178
Itsuki: I know the checklist. I know what all the noises are. You could sleep on the floor right next to it, and I'd kick you if it so much as coughed. #179
Koharu (neutral): It's not that you couldn't. #180
Itsuki: Then what? #181
She had taken down the full jar, and was wiping it. She did that most days. The washers shifted inside. #182
Koharu (sad): It wouldn't count. If I was asleep, it'd just be water going down. Anybody could have done it. #183
Itsuki: Does it matter to Mr Hirano who was awake? #184
Koharu (neutral): It's not his jar. #185
Itsuki: How many are in there? #186
Koharu (neutral): Rule three. #187
Itsuki: It's four hundred and twelve, isn't it? It's on the plaque. "Four hundred and twelve souls were led to safety." #188
Koharu (sad): One washer each. When I've paid somebody back, theirs goes across to the other jar. That's all. It's just a way of keeping track. #189
I looked at the other jar. In seven years, not one had gone across. #190
Itsuki: You've done Mrs Nagi's freezer two dozen times. #191
Koharu (neutral): She had a house, Mainland. #192
Itsuki: But why is it you that owes her one? #558
She put the jar back on its ring in the dust, and turned it until the label faced the wall. #193

Itsuki: I've just as good as lied to the foreman. I'd like to know that it was worth it. #559
Koharu (angry): I never asked you to. #560
Itsuki: No. Your mother stopped me outside the school yesterday. She says your bed hasn't been slept in since Sea Day. She wasn't cross, she was frightened. #561
Koharu (sad): I leave her notes. #562
Itsuki: She showed me one. It said "Fridge level now." She keeps them in her purse. #563
Koharu rubbed her eyes with the back of her wrist, and left a black bar across them. #564
Itsuki: I'm frightened too, if it's any use. #565
Koharu (surprised): What of? #566
Itsuki: I don't know. You're going to stand in front of forty tonnes, and this morning you tried to unlock your bicycle with a sardine. #567
Koharu (sad): Don't be frightened, it puts me off. Just let me get past the first bell, and the drill. Then I'll have a whole night, and you can bring the foreman. #543
She went over to the lathe, and chose a length of steel bar from the rack, and measured it. Then she stood looking at the micrometer. #544
Koharu (neutral): What did I just get? #545
Itsuki: You didn't say. #546
Koharu (neutral): No. I don't usually have to. #547
She measured it again, and this time she wrote it on her sleeve. #548
There were quite a lot of numbers there already, and I saw that three of them were the same one. #549
Itsuki: What happens if somebody forgets the dowel's in? #550
Koharu (smile): They can't. That's the beauty of a list. It's item twelve, and you don't tick it till you've looked. It doesn't matter how stupid you are that day. #551
Itsuki: So it's foolproof. #552
Koharu (neutral): It's better than that, it's me-proof. I designed it specially. #553
She drove out the old pin, and tapped in the bit of wood, and let the floor plate drop. With a smear of grease on it, you really couldn't tell the difference. #554

== first-friday
@date 31 July
@bg low-quarter night
@music nineteen-minutes
@ambience crickets
@sfx oars
On Friday we went to ring the bell. We put out at twenty to twelve, in the wardrobe, in our darkest clothes, under an enormous moon. #194
Koharu (angry): Look at it. Who ordered that? You could do embroidery. #195
Itsuki: Will she see us? #196
Koharu (neutral): Not if we keep in the shadow of the wall, and then go down the poles. The mast's got a big sign on it, we can get behind that. #197
The water had dropped nearly half a metre. Each pole wore a black sock. #198
Here and there the tip of a television aerial had come through, and was drawing a long V. #199
I had on the waistcoat, but I'd noticed on the way down the steps that I hadn't done it up. #200
Koharu (neutral): This is Cockle Lane we're over. School Steps. Now it drops away. Don't think about it. #201
Itsuki: Seven metres. #202
Koharu (smile): Six and a half. #203
The mast came up out of its own reflection, with a yellow and black cross on it, and the bell on top. Straight below us was a small square roof. #204
Itsuki: Is that the hut? #205
Koharu (sad): That's the hut. Get your arms round. #206
I embraced the mast. She stepped on my knee, my shoulder and my ear, and went up. #207
Koharu: Time? #208
Itsuki: Fifty-four and a half. #209
Koharu: I feel sick. What if I do it wrong? What if I've got an accent? #210
Itsuki: Fifty-five. #211
@music off
@sfx crossing-bell
It was much louder from underneath. It came down the mast and into my breastbone. #212
She did nine, a bit quicker than you'd think, and stopped it dead with her cuff. #213
The rings went out across the water, and reached the embankment, and came back. #214
Up on the tower, one window was very clean. Something yellow was hanging out of it, well past the point of safety, waving a whole sleeve. #215
@music lanterns
Koharu came down a good deal more slowly than she'd gone up. She got into the bottom of the boat, behind the sign, and pulled her knees in. #216
Koharu (tearful): She's waving. #217
Itsuki: Yes. #218
Koharu (tearful): I never thought she'd wave. What's she want to go and wave for? #219
Itsuki: We'd better wait until she's gone in. #220
Koharu (sad): He used to give us barley sugar. He kept it in his hat, so it was always a bit warm. He'd say, "One each, and that's four," and I'd think he couldn't count. #221
Itsuki: Why? #222
Koharu (neutral): Well, there were three of us. #223
She frowned, and I saw her go to pick that up and find it too heavy for the time of night. #224
Koharu (neutral): I've got to get back and do that brake pin. It's all turned, it's on the bench. It only wants putting in. Then the pump. #225
Itsuki: She'll be on the air in two minutes. Then we can go. #226
Koharu (neutral): It's not bad in here, is it? It's got a nice motion. It smells of mothballs. #227
Koharu (neutral): I'm going to shut my eyes, for the glare. Give me ten minutes. Ten, Mainland, and then kick me. I mean it. #228
Itsuki: Ten minutes. #229
Koharu (neutral): Say it back properly. #230
Itsuki: I'll wake you at ten past twelve. #231
@hide koharu
She was gone before I got to "past". She went all at once, with her cheek on my foot. #232
At ten past twelve I looked at her. #233
I had never seen her face with nobody driving it. There was a line between the eyebrows that I'd assumed was structural, and it had gone. #234
Her hands had come open. They lay on her chest, palms up, with the moon on the buckles. #235
I thought, five more can't hurt. #236
At half past I thought that it would be a pity to stop now, when she was just getting the good of it. #237
At one I moved the other foot, very slowly, and made fast to the mast with a knot that she'd taught me. I could hear the pump not running. It was lovely. #238
I want to be accurate about this. I didn't forget, and I didn't doze off. #239
I sat over six and a half metres of water for five hours, and was as happy as I've ever been. #240
I thought that I was giving her something. I kept imagining how it would be when she woke up, all rested, and what she might mend. #241
Around three she said, quite distinctly, "Give it back, it's my turn," and laughed. #242
Around four a mullet jumped, and I glared at it. #243
It didn't do it again. #557
@bg low-quarter dusk
@music off
@ambience cicadas
@sfx tram-bell
The first tram woke her. #244
Koharu (smile): Mm. That's better. That's amazing, for ten minutes. Why's it pink? #245
Koharu (surprised): Why's it pink, Mainland? #246
Itsuki: You looked so tired. #247
Koharu (surprised): What time is it? #248
Itsuki: Twenty to six. #249
I'd expected shouting, and had been rather looking forward to it. #250
Koharu (sad): I said it back. I made you say it back. #251
@sfx oars
She cast off and took the oars. We were nearly an hour late for the baths, so Mrs Oda gave us the drains, and that made us late for Gate One. #252
There were twelve gates to get ready by two o'clock. She ran between them. She didn't ask me to hold anything all morning. #253

== the-drill
@date 1 August
@bg crank-room day
@music falling-glass
@ambience cicadas
We got to Nine at eight minutes to two. It was thirty-six degrees. The foreman was in the doorway with her hand out for the list. #254
Koharu (neutral): Done, done, done, done. Did that Thursday. Done. #255
The pencil raced down the column. I was getting the scraper out of the rack, with my back to the bench. #256
Koharu (neutral): Twelve, brake pin, new one. I turned it yesterday. Lovely fit. #257
She didn't lift the floor plate. #568
Tick. #258
@hide koharu
@bg wall-walk noon
@ambience sea
The tide had gone out further than I'd known it could. Half the town was along the parapet under umbrellas. #259
Hatori had a microphone, and a handkerchief on his head. #260
Hatori: To all gates. It is fourteen hundred hours. The keel is in the cradle and the tower is manned. This is an exercise. #261
@sfx siren
The siren gave its monthly moo. Under my feet the motor wound the leaf back up into the wall, and daylight came through the Ring where I had never seen any. #262
Hatori: Brakes on. Power off. #263
A long way down, a small orange figure trotted out along the footing, climbed into the track, and started scraping barnacles off the sill. #264
@sfx clank
Tink, tink, said the pipe beside me. It was the first thing she had said to me since dawn. I was so pleased that I nearly did three back. #265
@sfx pinch
@show pinch smile
Pinch came out of the crank room to show me something that he'd found. He had been a good deal in my bad books, and was trying to branch out from spoons. #266
It was a steel pin, very bright and new, about the size of a carrot. #267
@music off
Itsuki: Where did you get that? #268
Pinch (neutral): Click. #269
Itsuki: Did you take it out of the floor? Pinch. Or was it on the bench? #270
It had never had any grease on it. It had never been put in. Forty tonnes were hanging over her on a bit of wood. #271
@hide pinch
@sfx clank
I hit the pipe once. As I did, there was a small dry snap from inside the wall. It was just the noise you'd expect from a bit of dowel. #272
@sfx gate-groan
@shake
@music gate-nine
Hatori: Nine is loose. Clear the track. #273
It started so slowly. She had all the time in the world. I saw her look up, and put down the scraper, and step toward the side. #274
I saw her boot go down between the sill plate and the rail, and I saw her give it an ordinary little tug. #275
Everybody was running toward Gate Eight and the stairs. That way took six minutes. #276
I went the other way. #277
I didn't decide to. I went round the back of the plaque, where there's nothing but a tamarisk bush, and dived into the bush, and there was a hole behind it. #278
@bg black
It was pitch dark and much too small. Left. Duck. Four rungs, and the third's missing. Sit down here, because it turns into a slide. #279
I remember being annoyed that somebody had lowered the roof. #280
@flash
@bg wall-walk noon
I came out of a drain in the gatepost, feet first, a metre from her. It had taken about nine seconds. #281
Koharu (surprised): Where did you— Get OUT! Get out of the track! #282
The gate filled the whole trench. It had weed on it, and a number. It was coming at about the pace of someone crossing a room to shake hands. #283
I got her round the middle and heaved, and she didn't budge. I went for the laces. She'd done them with one of her knots. #284
Koharu (tearful): Stop! One knock! Mainland, I'm saying STOP, you've got to, it's the rule! #285
She put both hands on my chest and threw me back into the drain. Then she turned round to it, and stood up straight, and did nothing at all. #286
@sfx gate-groan
@shake
@music off
@ambience off
@cg gate-stopped #287
There was a note, so high that I felt it in my fillings. It came from the whole length of the track at once. #288
Some water slopped off the top of the leaf, and ran down her face. #289
A barnacle dropped on her toecap. #290
It had stopped. It was standing on a slope, with nothing holding it, and between the steel and the front of her overalls you could just have slid a hand. #291
Koharu: ...Go on, then. #292
It didn't. #293
Itsuki: Your foot. Koharu. Take your foot out of the boot. #294
I had to cut the laces with her own cutters. Her foot came out, and we fell into the drain together. #295
@sfx gate-groan
@shake
@cg off
@ambience sea
The note stopped. Forty tonnes went by the end of my nose, and shut, with the boot in it. #296

== no-brake
@date 1 August
@bg wall-walk sunset
@music the-quiet
@ambience sea
They had it open again by four, with chains on, and eight people went over the track on their hands and knees. Dr Kuroda went over Koharu. #297
Kuroda: One ankle, sprained. One pulse, ridiculous. When did you last have a night's sleep? #298
Koharu (neutral): Last night. #299
Kuroda: Well, it doesn't agree with you. #300
By sunset the crowd had gone home. The foreman came up the steps last, wiping her hands, and stood in front of the Director. #301
Hatori (neutral): For the record. Was the motor engaged? #302
Foreman: Off. #303
Hatori (neutral): Did the brake act at all? #304
She showed him two halves of a piece of dowel. #305
Hatori (neutral): An obstruction, then. A stone. #306
Foreman: Clean. #307
Koharu (sad): It's always clean. I do it with a toothbrush. #308
@near gate
Itsuki: So there was no power, and no brake, and nothing in the way. And it stood on a hill for twenty seconds and waited for her. What stopped it? #309
Koharu (neutral): Heat. Rail swells up, pinches the wheels. It could happen. #310
Itsuki: And then it cooled down? Just as we got clear? #311
Koharu (angry): We made a draught. #312
Itsuki: And the noise? That high note? #555
Koharu (sad): I thought that was me. #556
A technician had come up with a length of paper. He said that it was probably nothing, but all the sensors in the track had gone off the scale together. #313
Technician: They've burnt out, sir, all three thousand. They're still warm. They only listen, there's nothing in them to burn. #314
Hatori took the paper. He read it, and then he looked along the wall toward the Institute, and the low white building next to it. #315
Hatori (sad): Thermal expansion of the rail. I shall put that. Isobe has explained it very well. #316
@farside gate reiko
  @bg sounder-hall dark
  @show reiko neutral
  Nought point two metres, slack. A load of fifty-one kilos on the sill at Nine. #317
  Reiko knew that load. It had been twenty-nine kilos when she first went under, and used to eat her toast crusts. #318
  It had come every day since. It oiled things. #319
  It went along the track with a little brush and cleaned each of her three thousand ears, not knowing that they were ears. #320
  Nobody else on the island touched her at all, except to turn her over. #321
  She had been putting something by. A very little each tide, as one does from the housekeeping. It was for going home with, or for lasting until she was fetched. #322
  @show reiko sad
  She would have liked to be able to say that she did not do the arithmetic. She was a Tokiwa. She did it, and checked it, and there were still two seconds left. #323
  What settled it was that the child stopped pulling. Reiko felt the weight go even on both feet, like someone whose name has been called in a waiting room. #324
  Oh, no, you don't, she thought. Not you as well. It was the longest sentence without a number in it that she had managed for years. #325
  Then she held on until the boy had done the laces. He always had been slow with laces. #326
  @show reiko neutral
  Nought point two metres. Nought point two. She had lost her place. Rising, presumably. #327
@end
Hatori (neutral): As to the list. Item twelve is ticked. #328
Koharu (sad): Yes. #329
Hatori (neutral): Ticks are sometimes made by the pencil slipping. #330
Koharu (angry): It didn't slip. I ticked it and I hadn't looked. Write that down. Don't you dare put anything else. #331
Foreman: Week off gates. #332
Koharu (surprised): A WEEK? Is that all? #333
Foreman: Isobe. #334
I hadn't heard that one before. She put her hand on top of Koharu's head, pressed once, and followed the Director down the steps. #335
@hide hatori
That left the two of us, and one boot. #336
@choice #337
* [+5] Hand her the new pin, and pick up the lamp. #338
  She looked at it lying in her glove. #339
  Koharu (sad): I'm off gates. #340
  Itsuki: From tomorrow, I'd have thought. #341
  It took her ninety seconds, lying on the floor with her bad foot in the air. She looked at it afterwards for a good deal longer than that. #342
  Koharu (neutral): Brake pin. #343
  Itsuki: Brake pin. #344
* [0] "Can you walk? Lean on me." #345
  Koharu (neutral): I can hop. #346
  Itsuki: It's ninety steps. #347
  Koharu (neutral): I'm only going as far as the bench. It's four hops, I've counted. #348
* [-2] "It wasn't your fault. Anyone could have missed it." #349
  Koharu (angry): Anyone didn't. #350
  Itsuki: You were exhausted. #351
  Koharu (angry): I've just had to fight the Director for that tick. It's the first thing I've ever been let keep. Don't you start. #352
* [+5 far gate] Lay your palm on the wall, and say thank you. #353
  There was a sensor just by my knee, a little grey stud. It was as warm as a forehead. #354
  Itsuki: Thank you. Have a rest now. #355
  Koharu (surprised): Who are you talking to? #356
  Itsuki: The thermal expansion. #357
  She opened her mouth. Then she got down, awkwardly, and took out her rag, and gave the stud a wipe. #358
@end

== the-fight
@date 1 August
@bg crank-room night
@music off
@ambience crickets
It started over nothing, about an hour later. She was hunting through the scrap bin, and I asked what for. #359
Koharu (neutral): Crutch. I can't get along the rails like this, and we're a night behind. #360
Itsuki: You're going to the pump. #361
Koharu (neutral): I've got a week off. I can run her days as well, if I box in the exhaust. It's worked out quite nicely. #362
Itsuki: Quite nicely. #363
Koharu (neutral): Pass us that bit of conduit. #364
Itsuki: No. #365
@music falling-glass
I don't lose my temper. I'd always thought that I had been issued without one. #366
Itsuki: You were nearly a stain. Five hours ago. I've got your bootlace in my pocket. #367
Koharu (angry): And whose fault's that? #368
Itsuki: You said it was yours. You were very firm. #369
Koharu (angry): The tick's mine! I'd have had that pin in by half past twelve! I had it all laid out, I'd have been half dead but I'd have LOOKED, because it was next! #370
Koharu (angry): It's all in order in my head, one thing behind another, and you took five hours out of the middle and I dreamt I'd done it! #371
Itsuki: You needed to sleep! #372
Koharu (angry): I needed to be able to ask you something and have it happen! I've never asked anybody! That was the first time! Ten minutes! #373
It hurt, because it was true. So of course I looked round for something to hit back with, and I'm observant, so there was plenty. #374
Itsuki: You stopped pulling. #375
Koharu (surprised): What? #376
Itsuki: You threw me in the drain, and you had three seconds, and you stood there. You put your arms down. #377
Koharu (angry): It was stuck. #378
Itsuki: You said, "Go on, then." #379
Koharu (sad): I never. #380
Itsuki: I was as near as I am now. You weren't even frightened. You looked like somebody whose bus has come. #381
Koharu (angry): You've been here a month. You came over on a boat with two jumpers because you were bored of being average, and you think you know me. #382
Itsuki: I think you don't want it drained. I think you want it to kill you, and it's taking too long. #383
Koharu (angry): At least I'm FOR something! What are you for? You hold things! You've never wanted anything in your life, you just stand next to people who do! #384
Itsuki: That's right. #385
Koharu (angry): You're not even here! You're round the back of your own head, taking notes! #386
Itsuki: I was in the track. #387
Koharu (tearful): I KNOW you were in the track! I said stop! I said stop and you didn't! It would have had you too, and I'd have done THAT! #388
@sfx cup-break
@shake
She'd swung the conduit, not at me, just to have something to swing. It caught the ledge over the bench. #389
Four hundred and twelve washers take a long time to finish falling. Some of them go round and round. #390
@music off
The empty jar hadn't been touched. #391
Koharu (sad): Get out. #392
Itsuki: I'll help you pick them— #393
Koharu (sad): Don't touch them. #394
She unbuttoned her top pocket, took out the radiogram to my father, and tore it across twice. #395
Koharu (neutral): There. I've got nothing on you. You don't have to come any more. #396
@choice #397
* [set a4_left_lace] Put her bootlace on the bench, and go. #398
  It was in three pieces, with the knot still perfect. I laid them out straight. #399
  She didn't look. She had got down on her hands and knees. #400
* [set a4_left_lamp] Hang the lamp where she'll need it, and go. #401
  I put it on the low hook, and angled it along the floor so that the brass would show up. I did it as nastily as I could. #402
  She didn't look. She was already down on the flagstones, counting. #403
@end
@sfx door
@hide koharu
@bg bathhouse night
@music bathhouse-rules
Mrs Oda had heard about the gate, of course. She had cooked everything in the house. #404
Oda (neutral): You've torn that shirt in six places. What have you been crawling through? #405
Itsuki: I said a terrible thing to her. #406
Oda (neutral): Was it true? #407
Itsuki: I think so. #408
Oda (sad): Yes, those are the ones. And what did she say? #409
Itsuki: That was true too. #410
Oda (neutral): Then you've both had a good look, and it's cost you nothing but a shirt. My husband and I were married for nine years before we got as far as that. #411
Itsuki: She's let me off. I haven't got to go any more. #412
Oda (neutral): Well, that's a mercy. You can have an early night. #413
Itsuki: Yes. #414
She watched me not eat for a minute or two. #415
Oda (angry): Rule thirty. If you're going, go, and don't stand my supper about. #416

== two-knocks
@date 1 August
@bg wall-walk moon
@music off
@ambience sea
I went up on the wall at Gate Two, which is as far from Nine as you can get, to show that I was only out for a walk. #417
The moon was dead full. The pipe ran along the foot of the parapet, the same as it does everywhere, minding its own business. #418
It's two and a half kilometres. I didn't suppose that it would carry. #419
@sfx clank
Tink, tink. #420
I put my ear on it. It was still warm from the day. I could hear the sea, and a tap running somewhere, and my own blood. #421
I'd counted to fifty-eight when it came, so faint that I got it mostly through my teeth. #422
@sfx clank
Tink, tink. #423
I don't care if you're sulking or on fire, she'd said. I did it in six minutes, with no bell, shouting. #424
@music nineteen-minutes
She was outside the crank room, propped on a crutch made of conduit, with a new jar under her arm. #425
Koharu (neutral): Four hundred and twelve. One was in the crab. #426
@if a4_left_lace
  Her one boot was done up with a lace that had two splices in it. #427
@elif a4_left_lamp
  Koharu (neutral): That was a spiteful bit of lamp work. I could see every one. #428
@end
Koharu (sad): I've been all round your bike in my head and there's nothing left to do to it. I've done your watch. I did your bucket. #430
Koharu (sad): You haven't got anything else, have you? A pen? #431
Itsuki: Let me go first. #432
@choice #433
* [0] "I didn't mean what I said." #434
  Koharu (neutral): Yes, you did. It had a finish on it. You'd been working on that for days. #435
  Itsuki: I didn't mean to say it, then. #436
  Koharu (sad): No. Well. I didn't mean to hit the jar. #437
* [+5] "I said ten past twelve. Next time I'll kick you." #438
  Koharu (surprised): Even if I look tired? #439
  Itsuki: Even if you look like you did. I enjoyed it, that's what's wrong. I told myself it was for you. #440
  Koharu (blush): How did I look? #441
  Itsuki: I'm not going to be drawn on that while I'm apologising. #442
  Koharu (smile): Hard, mind. In the ribs. #443
* [-2] "I only did it because I care about you." #444
  Koharu (angry): I know why you did it. Everybody who's ever gone round behind me has had a lovely reason. #445
  Itsuki: That's not fair. #446
  Koharu (sad): No. But I can't put weight on caring, Mainland. I can put weight on being woken when I said. #447
@end
She hitched the jar up, and looked at the sea. #448
Koharu (sad): I don't want it to kill me. I've had a think, and I don't. It's only that when it came, I wasn't surprised. #449
Koharu (sad): And then you came out of the wall, and I was. I've never been so frightened in my life. So that's something, I suppose. That's still connected. #450
Koharu (neutral): And you're not round the back of your head. Not when you're doing a gasket. #451
Itsuki: I do want something, as it happens. #452
Koharu (blush): Well, don't tell me now, I've had a day. You can do Tuesdays and Saturdays. On your own. I'll be asleep, and it won't count, and I'll just have to lump it. #453
Itsuki: You haven't got anything on me. #454
Koharu (neutral): No. It's horrible. I don't know what's holding it up. #455
Koharu (neutral): Now show me this hole. #456
@music the-quiet
We went round behind the plaque. I held back the tamarisk and she put the torch in. It was an old cable duct, about as big as an oven. #457
Koharu (surprised): That's not on the drawings. Three years I've had this gate. I've been over it with a mirror on a stick. #458
Koharu (neutral): Who showed you? #459
Itsuki: Nobody. #460
Koharu (neutral): There's a fork in it. Where's the right-hand one go? #461
Itsuki: Straight down. You don't want that one. #462
Koharu (surprised): Mainland. #463
Itsuki: I know. #464
Just inside, on the roof, somebody had drawn an arrow in wax crayon. It was the right height for a person on hands and knees, if the person was about nine. #465
Koharu (sad): That's my arrow. I do the head like that, with the bar across. #466
Itsuki: Then you did know about it. #467
Koharu (sad): I've never seen it before in my life. #468
The brakes on my bicycle. The fig tree. Now a tunnel that my body knew in the dark. Anyone would have said that I'd been here before, and I never had. #469
I could see that she had got there too, and that she was no keener than I was to say it. #470
Koharu (neutral): Lid on? No questions? #471
Itsuki: For tonight. #472
@bg low-quarter night
@music low-quarter
@ambience crickets
I wheeled her home along the embankment on my luggage rack. At the top of our steps she had me stop, from habit, and put the torch on the Stick. #473
Koharu (surprised): What did it say on Friday? #474
Itsuki: Forty-seven down. #475
Koharu (sad): Read it now. #476
Itsuki: Thirty-eight. It's come back up. But we only missed one night, and it hasn't rained. #477
Koharu (sad): It's the big tides. It's getting back in. There's a drain open somewhere, under all that, and I've taken enough weight off for it to run. #478
Koharu (neutral): Seven years I've been hearing a leak. #479
Itsuki: Can we find it? #480
Koharu (neutral): Not without the drain plans. And there's only ever been one set. They're in the back of Gate Nine's log. #481
Itsuki: Where's that? #482
Koharu (smile): How are you on burglary? #483
