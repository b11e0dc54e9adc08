@ids 528
@title One True Answer #1
@recap Itsuki worked out that Sayo has always meant to take her mother's place, and she admitted that she does not want to. Locked out of the hall with a typhoon coming, they have one night, a bathhouse keeper, Daigo and a crab. #2

== settling-day
@date 24 August
@bg high-street noon
@music okinose-morning
@ambience cicadas
I told the Director no. He took back the grapes. #3
After that came the nicest week we ever had, and I'd give a good deal to be able to think of it without wanting to kick myself down the shrine steps. #4
She was waiting at the bathhouse gate on Monday with the grey book, a cash box, and a hat with a ribbon on it. #5
Sayo (smile): The dive is on the thirty-first, at the top of the tide. There is nothing more to prepare. I thought that we might do some errands. #6
Itsuki: What sort? #7
Sayo (smile): I am going to pay everybody. #8
We began at page one. Mr Abe got a box of indoor fireworks and a new deckchair. A woman called Aoki got three minutes, and had to be reminded what for. #9
Sayo (neutral): You held a door for me in the April before last, and I was further from it than I looked. #10
Woman: Oh. Well, what do I do with them? #11
Sayo (neutral): I could hold something of yours. #12
She held Mrs Aoki's shopping for three minutes, by the watch, and ruled off the page with a flourish. #13
By noon it had got about, and people were coming to their doors to see if they were in it. Nearly everyone was. #14
Nagi: Ninety minutes? What for? I've never done a thing for you! #15
Sayo (neutral): You have been giving me the middle of the fish since I was twelve, and charging for the tail. #16
Nagi: That's a lie! Who told you? I'll have his gills! #17
She gutted mackerel for an hour and a half, correctly. She weeded the tram stop. She listened to the whole of the conductor's operation. #18
Mr Goto got a fountain pen and a sealed envelope, not to be opened until September. #19
We carried a tin of paint up a hundred and twenty steps and did the fox's paw. #456
@echo stamps sayo
  @show sayo smile
  At the post office she asked for a sheet. The Postmistress had to sit down. #20
  But when she came to it there was only one card left that mattered, to go on Friday. It was a long one, and took two slugs. She gave back the rest. #21
  "Dear Slack Water. I am moving on Monday." She had put in a line of thanks for the kitchen, and taken it out again. It would have been read in that voice. #22
@end
She said "Bell" at every corner, and sometimes on the straight. She had her whole arm round my waist. It was to protect the cash box. #23
Tamura: Four thousand minutes? Miss Tokiwa, it was only a bench. #24
Sayo (neutral): You kept it for seven years. I have looked up the rent of a bench. I should also like a melon ice, please, large, with milk. #25
Tamura: For, for testing? #26
Sayo (smile): No. I want it. #27
She ate it in the street, in front of everyone, and her tongue went green. #28
@if b5_goldfish
  The school got Remainder, in a pickle jar, with a feeding chart that ran for six years. She said that he needed more society. #488
@elif b5_apple
  Then she bought a toffee apple, and borrowed a hammer, and finally found out what was inside one. #489
@end
I remember thinking: this is what she's like with the weight off. I remember being proud, as if I'd done it. #29
Sayo (smile): That is a hundred and six pages. I had no idea that it would be so enjoyable. People are so pleased to be finished with. #30
@choice #31
* [+5] "They don't look finished with." #32
  Mrs Aoki had come back out with a marrow. The conductor was waving from the tram, with his shirt pulled up. #33
  Sayo (surprised): That is a fresh marrow. I have only just ruled her off. #34
  Itsuki: I think they think you've started something. #35
  Sayo (sad): Oh, dear. That is not the idea at all. I shall not have time to return a marrow. #36
* [0] "Will there be anything left in the cash box?" #37
  Sayo (neutral): Two hundred and twelve yen. #38
  Itsuki: What are you going to live on? #39
  Sayo (neutral): My expenses are about to fall considerably. #40
* [-2] "I like you much better like this, you know." #41
  Sayo (neutral): Do you? #42
  Itsuki: Relaxed. Normal. #43
  Sayo (sad): I am glad that you will have seen it, then. I had thought that you were one of the few who preferred the other. #44
  She finished the ice, but she'd gone back to doing it in rows. #45
@end

== isobe
@date 25 August
@bg pump-house day
@music hold-this
@ambience pump
She left Koharu's page until Tuesday. #46
The pump house is a brick shed on the embankment, and with seven pumps going it makes your eyes shake. Koharu was on top of the biggest, with a grease gun. #47
Koharu (angry): If you've come to have the other cheek done, I'm busy. #48
Sayo (neutral): It was not your welder. #49
Koharu (neutral): I know it wasn't a welder. Everyone knows it wasn't a welder. You're standing next to it. #50
Sayo (neutral): It was not your pump, either. I was running the Sounder at full power, alone, against every rule there is. You were four and a half per cent. #51
Sayo (sad): I had a confession in my pocket in the bathhouse. I put it back. You did thirty-one days of baths, and you were so tired that you nearly died. #52
Koharu climbed down. She wiped the nozzle of the grease gun, and hung it on its nail. #53
Koharu (surprised): Four and a half per cent. #54
Sayo (neutral): I have the working. #55
Koharu (surprised): So she doesn't trip the grid. On her own. #56
Sayo (neutral): Not by a wide margin. #57
Koharu (angry): I rewound that motor. Twice! I had her in bits for a week! I called her things! #58
She turned round and laid her glove on the side of the pump. #59
Koharu (sad): You hear that? It wasn't you. You're a good girl. #60
Sayo (surprised): I had expected you to dwell more on the baths. #61
Koharu (angry): I'm getting to the baths. Was that you with the toothbrush? #62
Sayo (sad): Yes. #63
Koharu (angry): I did a CEILING. #64
Sayo (neutral): It comes to four thousand, three hundred and forty minutes, with the ceilings. I cannot work it off in the time available, so I have brought the barometer. #65
I'd had it on my back since the tram stop. It's mahogany, and taller than she is. #66
Koharu (surprised): That's your barometer. You don't let people look at that. #67
Sayo (neutral): It needs a tap in the mornings, low down on the left. It likes to be out of the sun. #68
Koharu didn't take it. She looked at it, and at the hat with the ribbon, and her eyes got small. #69
Koharu (neutral): What time available? #70
Sayo (neutral): It is a figure of speech. #71
Koharu (neutral): You don't have those. #72
Sayo (neutral): I have been picking them up from Amagai. Goodbye, Isobe. You have always been very good at lifting things. I ought to have given you more headings. #73
@hide sayo
She went out into the sun. I was still trying to get my arms out of the straps. #74
Koharu (neutral): Mainland. My gran gave away her sewing machine on a Tuesday. Never been so cheerful. #75
Itsuki: And? #76
Koharu (sad): And we buried her on the Sunday. When something's been knocking for years and it goes smooth, that's not always it getting better. #77
Itsuki: She's happy, that's all. We've worked out how to do something. #78
Koharu (neutral): Right. Well, I'm not having this. I'm storing it. You tell her it's in storage, and I charge. #79

== ankles
@date 26 August
@bg clinic day
@music significant-figures
@ambience cicadas
On Wednesday I swam thirty-four metres, and she said that the last six would come on the night, as they do with actors. #80
At four she asked me along to visiting hour, and when we got there she gave me the chair. #81
Sayo (neutral): I thought that you might like to do the whole routine, for a change. I shall only watch. #82
I did the fingers, and the wrists, and the knees. She had me do the nails twice. #83
Sayo (neutral): She will not be able to stand for some weeks. She will say that she can. You must put the chair behind her without her seeing. #84
Itsuki: You'll be better at that than me. #85
Sayo (neutral): It is useful for more than one person to know. The toast is to be burnt on one side. She will ask what year it is, and then she will say that she knew. #86
Itsuki: Should I be writing this down? #87
Sayo (neutral): It is in the locker, in a blue folder. There is a section on the gutter. #88
It was quite a thick folder. It had tabs. One of the tabs said IF SHE ASKS, and when I went to turn to it she gave me a foot to hold. #89
Sayo (neutral): She will want to go back to the Sounder at once, and look for something. She is not to be allowed to until she is strong. It will keep. #90
Itsuki: Look for what? #91
Sayo (neutral): She is always looking for something. Generally her pen. #92
Then she gave the report. Eggs were down. The typhoon that had been loitering off Guam was expected to go to China. #93
Sayo (smile): I have had the house aired, and put your room back as it was. I have moved my things into the box room, as they take up very little space. #94
Sayo (smile): I have had a melon ice. You would not have liked it. I have been on a bicycle a good deal, and in a tub. #95
Sayo (smile): I should like you to know that it has been a very full summer. I would not want you to think afterwards that I had not had one. #96
She leaned over and put her left arm down on the pillow, so that the watch was next to her mother's ear, and left it there. #97
Sayo (sad): You used to do this when I could not sleep. You said that it was to keep the arm out of the way. I have been meaning to return it. #490
@sfx watch-tick
Sayo (neutral): That concludes the report. #98
Dr Kuroda was waiting in the corridor with her arm across it, and a small card between two fingers. #512
Kuroda: Flu jab. Ninth of October, ten o'clock. Say you'll be there. #513
Sayo (neutral): I expect to be in the building. #514
Kuroda: That's not what I asked. You'll walk in at that door and roll up your own sleeve. Say it. #515
Sayo (neutral): You have never given me a card before. #516
Kuroda: You've never asked if the other bed's free before. Or how often I'd turn a patient of forty-eight kilos. Your mother's forty-three. #517
Sayo looked at the card. She had begun to go the colour that she went over the nought. #518
Kuroda: I've got all day. I was the first person who ever slapped you. Ninth of October. #519
Another ten seconds would have done it. I've asked them both since, and they agree. #520
But I could see that she was being bullied, and I've always been quick to help. #521
Itsuki: It's needles, isn't it? It's all right, Doctor. Give it to me, I'll see that she gets there. #522
I took it out of her fingers. I believe that I winked. #523
Sayo (sad): Thank you, Amagai. You are always so useful. #524
She ducked under the arm, and went out by the side door. #525
@hide sayo
Kuroda: I broke two ribs getting blood to that brain. #526
Itsuki: It's all fixed, honestly. I asked her properly. Nobody's going to need the bed. #527
Kuroda: She wanted to know if it got the morning sun. #528

== dry-land
@date 27 August
@bg dry-quarter noon
@music low-quarter
@ambience cicadas
At eight minutes to twelve on Thursday the thudding stopped, and the Low Quarter was dry. Sayo had predicted noon, and was generous about it. #103
Four hundred people went down the embankment in boots, with buckets and prams. They left the first footprints, and kept turning round to look at them. #104
She had the address from the log. We found it next to Mrs Oda, who was already on her knees, scrubbing a step that led to no door. #105
@show sayo neutral
Sayo (neutral): You need not go in. I can measure it for you. #106
Itsuki: I'd like to see the part that nobody was watching. #107
That was upstairs, with the door shut. None of the three had been there when he was by himself, so nobody had ever been able to pass it on. #108
There was a bed frame, and a shelf with a jar of something. On the wall, low down, where you could reach it lying in bed, someone had scratched a row of marks. #109
Itsuki: What do you think he was counting? #110
Sayo (sad): It cannot be determined. #111
Itsuki: Good. I'm glad he's got something. #112
I thumped the corner of the skylight, and it opened, and we stood on the bed frame with our heads out in the sun. #113
Sayo (neutral): I have come to your page. #114
Itsuki: I thought you'd skipped me. #115
Sayo (neutral): I kept you until last. It is twenty-three thousand minutes, and I have been at a loss. You do not want a barometer. #116
Sayo (sad): I had thought of simply spending them with you. It would be sixteen days, without sleeping. But that cannot be fitted in. #117
Itsuki: There's September. #118
Sayo (neutral): So I have decided to return your property. #119
She brought her arm up through the skylight, with difficulty, and put the tin marked PINS on the slates. #120
Sayo (neutral): It is your handwriting. There are thirty-two, all fresh. The shop is by the school, and it is best to go when it is raining. #121
Itsuki: I can't take this. What'll you do for pins? #122
Sayo (smile): I am giving them up. #123
Itsuki: And the first line? #124
Sayo (sad): That is in an envelope, under the bottom layer. You will come to it in about a month, at one a day. I should be grateful if you did not rummage. #125
Below us Mr Hirano was being carried along the street in his chair, holding a kettle over his head. #126
Itsuki: This is the question. What do you want to do on the first of September? We could get the early boat and look at that mountain. #127
Sayo (neutral): Ask another. #128
Itsuki: Decoy. #129
Sayo (neutral): You are welcome to think so. #130
Itsuki: Favourite colour? #131
Sayo (smile): Ask another. You have been so faithful to that one. I have often wished that I could reward it. #132
Itsuki: Are you happy? #133
Sayo (smile): Yes. I am looking at everything, and it is all exactly the right size. #134
She ruled off my page against the roof. It took her two goes, because of the slates. #135

== the-list
@bg itsuki-room night
@music off
@ambience crickets
I couldn't sleep that night. I had thirty-eight memories left, but they'd started to feel like other people's washing. #136
So I got out the notebook and read Ask Another, for company: every question that she had ever refused. It had got to nineteen, with the dates. #137
It's a funny list. Do you take sugar. Who is your largest creditor. What's the capital of Peru. I'd never tried to map it. That had been the deal. #138
I wasn't trying then. I only noticed that Peru was a Monday, and so was the sugar. #139
@music the-quiet
So was the cartwheel. So was whether she'd ever seen a badger. #140
She had said that she would refuse some trivial ones at random, to hide the real ones. But she's Sayo. She had put it in the diary. #141
I crossed out all the Mondays. What was left was what she really didn't want me to know. #142
The colour was still there, to my surprise. So was the first line of my page. #143
The floor, the valley, the lunch, the creditor and the two heaps I had since been told. #457
That left two more. #144
"31 July. Why wasn't there anything after it?" #145
"27 August. What do you want to do on 1 September?" #146
@sfx pinch
Pinch (neutral): Click. #147
Itsuki: Hang on. I'm carrying something. #148
@quote
The keel comes up because the diver does. One diver, one keel. The Director had said it to my face: it brought up one each time. #149
And at the bottom there would be two keels, Sayo and her mother, and one cord. #150
Then there were the slips of paper. They always went up, through the ice, to her head in the cradle, to be there when she woke. #151
So why would they stay where they were? Only if she wasn't going to wake. #152
@quote
It is mostly a matter of the keel's attitude. #153
@quote
"You lose no memory, and she comes up." I had asked if I'd lose nothing, and she had corrected it, right in front of me, and I'd danced. #154
She was going to take her mother's place. She'd send the two of us up, and stay on the floor of the Sounder for good. #491
@quote
The box room. The morning sun. "I will not go down without a diver." #155
@quote
It went back further than the appendices, too. "I intend to settle everything when I have finished. It is all written down, so that it can be done quickly." #156
I'd taken the grey book for a conscience, and all the time it was a will. She had been making it since she was twelve. #157
Pinch (surprised): Click? #158
Itsuki: No. You stay here. #159
It was ten to one in the morning. There was only one place she'd be. #160

== one-true-answer
@date 28 August
@bg shrine-hill night
@music off
@ambience crickets
I did the hundred and eighty-eight steps without touching the fox. #161
She was in the door of the drum store with a shoebox of cassettes, labelling them by torchlight. She had recorded the tides up to the end of next March. #162
@show sayo surprised
Sayo (surprised): You have done your own laces. #163
Itsuki: You do the decoys on Mondays. #164
She put the cap back on the pen. #165
Sayo (sad): I did think of using a die. But it kept coming up in clumps. #166
@music falling-glass
Itsuki: You're not coming back. #167
Sayo (neutral): The tether will lift a diver and one keel. It is not a thing that I have chosen. It is a property of the cord. #168
Itsuki: How long have you known? #169
Sayo (neutral): That it would spare you, since Sunday. That was pure luck. The memories go to wherever I expect to wake up, and I do not expect to. #170
Itsuki: And the rest of it? #171
Sayo (sad): I have always assumed so. There was one week in July when there was going to be a committee. #172
Sayo (neutral): It is not dying. I shall be quite busy. The forecasts will be better than ever, and somebody will come and do my ankles. #173
Itsuki: You trained me to do your ankles! #174
Sayo (neutral): You have a good touch. #175
Itsuki: You found out that it wasn't your fault! She told you to! I thought that was the whole point, I thought you'd been let off! #176
Sayo (angry): It is not a punishment. It was, but I have been over it since, and it stands up perfectly well without. #177
Sayo (angry): If I come up, she dies and you unravel. If I stay, she lives and you are whole. It is two to one. A child could do it. A child did. #178
Itsuki: She won't let you. #179
Sayo (neutral): She has about four words left. I do not expect a long discussion. #180
Itsuki: Then I won't dive. #181
Sayo (sad): Then she goes out on Monday night, and we both listen. You will not do that. I have calibrated you. #182
She had, too. I walked to the camphor tree and back. It had all been gone into, years ago, by someone much cleverer than me, with the door shut. #183
Sayo (sad): I did not tell you one false thing. #184
Itsuki: No. You were very accurate. #185
She shut her eyes. #186
@choice #187
* [-2] "Leave me down there instead. I'm only spare parts." #188
  Sayo (angry): You are the diver. If you stay, nobody comes up at all. It is not even noble, it is just wrong. #189
  Sayo (tearful): And you are never to say that. I did not give up my whole childhood to have it spoken of as parts. #190
  That was the trouble with offering her a sacrifice. She knew the trade. #191
* [0] "I'll go to the Director. I'll tell him everything." #192
  Sayo (neutral): You may. It comes to the same as not diving, but somebody else does it. #193
  Itsuki: I mean it. #194
  Sayo (sad): You mean it as far as the fox. I should think that you will have stopped by about there. #195
* [+5] "The sum's right. I've checked it." #196
  Her eyes came open. She had been braced for everything else. #197
  Sayo (surprised): Yes. It is. #198
  Itsuki: It's a lovely sum. I can't find a thing wrong with it. #199
  Sayo (sad): No. I have often hoped that somebody would. #200
@end
@music off
Itsuki: It's gone midnight. And I've still got one over from the clinic, but I only need the one. #201
Sayo (sad): Amagai. #202
Itsuki: It's not whether it's right, or whether you're going to. You can say "Ask another", and I will. I'll ask about badgers, and I'll take you down on Monday. #203
Itsuki: This is the question. Do you want to? #204
The torch was lying on the step, shining on her shoes. #205
Sayo (neutral): It is not a matter of what one— #206
Sayo (neutral): On balance, and taking the three parties together, I am entirely— #207
Sayo (sad): Ask— #208
I waited for the other word. I really would have. I had the badgers ready. #209
It's supposed to be the one you think of first. I could see that it had come already, and that there was no correct way to say it. #210
Sayo (tearful): I don't. #211
@music lanterns
She put her hand over her mouth. In two months I had never heard her shorten a word. She'd sounded like anybody. She'd sounded nineteen. #212
Sayo (tearful): I don't want to. I don't want to. It's so cold there, and it's all numbers, and I've only just found out about melon. #213
Sayo (tearful): I didn't mind before. It was easy, there wasn't anything. And then you came and put things in it. #214
Sayo (tearful): I want to see the mountain. I want to be in the three-legged race. I want to be forty and have a bad knee and tell you about it. #215
Sayo (tearful): I can't stop doing it, they're all running together, what's happening to my verbs? #216
Itsuki: It's all right. Everybody does it. #217
Sayo (tearful): It's so slovenly. #218
I'd got hold of her by then, or she of me. She was all corners, and shaking. The cassettes had gone down the steps, November, December, January. #219
She cried the way she laughs. It woke something up in the camphor tree. #220
Itsuki: I don't want you to, either. I haven't got a joke for it. I want you here. #492
She nodded, hard, several times, against my collarbone. #493
@if b1_asked_cold
  I had asked her in July whether it was cold in there, and she'd told me. She had known all along just what she was going to. #494
@end
It was about twenty minutes before she spoke, and then it was into my neck. #221
Sayo (tearful): It does not alter the sum. #222
Itsuki: I know. #223
Sayo (sad): I shall still do it. I only shall not like it. You have made it a great deal worse, and I had been so pleased with how it was going. #224
Itsuki: New clause. If I find another way, you'll look at it. #225
Sayo (sad): You have not paid for a clause. #226
Itsuki: I've got a question left. I'll trade it. #227
Sayo (sad): I will look. I will not accept anything that I cannot prove. Not with you as the stake. #228
Itsuki: That's all I'm asking. #229
Sayo (tearful): It isn't, though. #230
She seemed to be keeping that way of talking for special occasions. #231

== other-ways
@bg chart-room day
@music spoon-thief
@ambience cicadas
I had four days to out-think the best mind on the island on her own subject. I started a list. #408
By Friday afternoon it had fourteen things on it, and she had agreed to hear them, with her eyes swollen nearly shut and a cold spoon held to each. #409
@show sayo neutral
Itsuki: One. We tie the two ordinary tethers together. #410
Sayo (neutral): It is not string. It would be like tying two telephone calls together. #411
Itsuki: Two. I bring your mother up, and go straight back down for you. #412
Sayo (neutral): Whoever is on the floor is holding the sea. She cannot let go until somebody takes it, or something pulls a great deal harder than that cord. #413
Itsuki: Three. You hold your breath and pretend to be luggage. #414
Sayo (neutral): Is it all like this? #415
Itsuki: It falls off a bit after six. #416
She heard the lot, though. She gave each one a proper hearing and a proper burial. #417
Number nine, which involved Pinch, she said was the best bad idea that she had ever met. #458
@music low-quarter
When I had got to the end she took the spoons off. #418
Sayo (sad): I had all of those by the time that I was fourteen. Except the luggage. #419
Sayo (sad): I do not say it to be crushing. It was rather nice to hear them again. #420
The room looked wrong without the barometer. She had taken down the phases of the moon, too, and the fire drill. #421
There was only one thing left on the wall, with four pins in it. #459
Itsuki: You haven't given away the pink copy. #422
Sayo (blush): It is not transferable. #423
@if b3_duck
  Itsuki: Or the duck. #495
  Sayo (sad): Nobody else would know to take off the two degrees. #496
@elif b3_rosette
  Itsuki: And GOOD EFFORT? #497
  Sayo (sad): It is pinned to my nightdress. I thought that it would save Dr Kuroda writing anything on the chart. #498
@end
Sayo (neutral): Amagai, there is a practical difficulty. I had arranged to be serene until Monday. It was all booked. Now I have cried, and I cannot get it to start again. #424
Sayo (sad): I woke up this morning and wanted an egg. I wanted it so much that I was frightened. I keep seeing things and thinking, that is the fourth from last of those. #425
Sayo (tearful): You did this, and I think that you ought to tell me what I am meant to do with three days of it. #426
@choice #427
* [+5] "Want things. I'll take them down." #428
  Sayo (surprised): What for? They cannot be supplied. #429
  Itsuki: It's an inventory. You like to know what there is. #430
  I turned to a clean page. She looked at it with deep suspicion. #431
  Sayo (sad): An egg. A dog, eventually. To be rude to the man by the radiator. To see whether I go grey in the same place as she has. #432
  It ran to a hundred and twelve. Somewhere in the sixties she started putting them in order, and had got her colour back. #433
* [-2] "I could work you out a timetable, in minutes." #434
  Sayo (angry): I have a timetable. I had a beautiful one, and you came up a hill in the night and broke it. #435
  Itsuki: I thought you'd like some figures. #436
  Sayo (tearful): Do not be me at me, Amagai. I can do that myself. I was asking you. #437
* [0] "You could start by having the egg, at least." #438
  Sayo (neutral): I have given away the saucepan. #439
  We borrowed one from Mrs Aoki, and did it over the Bunsen burner. She ate it very slowly. #440
  Sayo (sad): Now I owe for a saucepan, and I want another egg. I do not see that we are further on. #441
@end
I got the tin out of my bag and put it back on her desk, on the clean square where it had always been. #442
Sayo (neutral): That is yours. It has been ruled off. #443
Itsuki: I know. I'm keeping it here. I haven't got room. #444
Sayo (sad): You have not rummaged? #445
Itsuki: No. #446
Sayo (sad): You might think differently about fetching me, if you did. I have sometimes thought that I ought to make you, so that you would have an easier autumn. #447
Itsuki: Is it worse than the ceilings? #448
Sayo (sad): Yes. #449
Itsuki: Then I'll want you there to be angry at. It's no good by post. #450
She thought about that, and I saw her fail to find the hole in it, and put it by for later. #451
Sayo (neutral): Read me number two again. Not the idea, the idea is hopeless. What did I say? #452
Itsuki: Something that pulls a great deal harder. #453
Sayo (neutral): Yes. I cannot think why I put it like that. There is no such thing. #454
She had gone a bit quick. I put a small pencil dot beside it. #455

== lockout
@date 29 August
@bg sounder-hall lit
@music falling-glass
@ambience hum
On Friday the typhoon changed its mind about China. #232
By Saturday morning it had an eye. The Official Forecast had the surge arriving on Tuesday the first, at noon, in office hours. #233
We went in at nine, to look at the padlocks. Sayo's key went into the hall door and wouldn't turn. #234
It was opened from inside. He had on a black suit that I'd never seen, and he had cut himself shaving. #235
@show sayo surprised
Hatori (neutral): You may come as far as the mat. #236
Hatori (neutral): On Thursday evening I received a cake. With it was a statement of account for seven years' guardianship, marked "Paid", and a rubber nose. #237
Hatori (sad): I am not a quick man, Miss Tokiwa. I had eaten two slices. #238
Sayo (sad): Director— #239
Hatori (angry): Item one. You are suspended from all duties, and the locks have been changed. Item two. The deep tether is in my safe, and I shall be sleeping on top of it. #240
Hatori (angry): Item three. Amagai's engagement is terminated, owing to weather. The last ferry is at four tomorrow. I shall put him on it personally. #241
Sayo (angry): She has two days. You know that she is there. You went and stood in a cupboard. #242
Hatori (sad): I know that she is there. And I know what she would say to me if I bought her back with you. I should not be able to get it all on one form. #243
Sayo (angry): You will have no forecast. There is a typhoon coming on the highest tide of the year, and only the floor is deep enough to read it. #244
Hatori (neutral): I shall have the Board's. #245
There was a long envelope under his arm, with three blobs of red wax on it. He saw her looking, and squared it up. #246
@near director
Hatori (neutral): Item four. I have written a full report on the events of seven years ago. It withdraws my findings, and it names the person responsible. #247
She had hold of my sleeve, and I felt her fingers go cold through it. #248
Sayo (sad): It is the tether, then. You know that I remember pulling it. #249
Hatori (surprised): I did not. Until this moment, I had hoped... #250
Hatori (sad): All this time? At the dinner table? #251
Sayo (sad): Whom does it name? #252
Hatori (neutral): It is sealed. It goes by tomorrow's boat, and the Board will open it on the third. I expect that there will be proceedings. It is long overdue. #253
@farside director hatori
  @show hatori sad
  She thought that it was her. He saw it go in, and one short sentence would have taken it out again. #254
  But if she knew, she would contest it. She would write to the Board with appendices, and prove that it was she, and she would win. She always did. #255
  It was one page. #256
  The gate, the siren and the tether, all three, and against them one name, which was G. Hatori. Nobody else had been of an age to be responsible. #460
  He had been at Gate Six that night, and had sent for every crew. He had left four children and a storm in the charge of one padlock. #257
  He had tried it over on Reiko at dawn, after the tide tables. He always did the tables first, at five, and was gone before the goose was up. #258
  Two thousand, five hundred and fifty-four mornings. He had thought that he was reading to an empty room, and had been able to put some expression into it. #259
  Since the drill he had been too shy to do more than the figures. #260
  And the child had remembered. She had sat across from him, passing the soy sauce, with that inside her, and he had bought her a book of riddles. #261
  @show hatori neutral
  Let her hate him until Thursday. It would keep her on this side of the door. #262
  He had never been able to give her anything that she wanted, but he could be in the way. #461
@end
Sayo (neutral): I see. That is quite proper. I should have done the same. #263
Hatori (sad): Yes. I am afraid that you would. #264
He had begun to close the door. My foot was on the mat, and the mat was technically inside. #265
@choice #266
* [-2] "She was twelve, you coward. You're meant to be her family." #267
  Hatori (sad): Both points are covered in the report. #268
  Sayo (angry): Amagai, that will do. He has signed twenty-one school reports and he has never once been late with my vaccinations. #269
  Sayo (sad): You are not to call him names. He is the only one that I have had. #270
* [+5] "Who's going to be with Dr Tokiwa on Monday?" #271
  The door stopped. #272
  Hatori (sad): I had thought that I would sit by the pool. In case it makes a difference, someone being near. #273
  Itsuki: She'll be reading the tides. They'll just get quieter. #274
  Hatori (sad): Thank you. I had been wondering what to listen for. #275
  Sayo had turned her head, and was looking at the cut on his chin. #276
* [0] "Can I at least get my towel? It's on the radiator." #277
  He went and fetched it. He had folded it in three. #278
  Hatori (neutral): There is also a biscuit owing from the twentieth. You were not in a condition to receive it. #279
  It was a chocolate one. He must have bought it himself. #280
* [+5 far director] "That's a good suit. Look after yourself, Director." #281
  Hatori (surprised): I beg your pardon? #282
  Itsuki: I don't know. You look like someone who's been giving away barometers. #283
  Hatori (sad): It is my interview suit. I thought that I should get used to it. #284
  Hatori (sad): Nobody has told me to look after myself since the spring before last, and that was a machine at a car park. Mind the step. #285
@end
@sfx door
@hide hatori
We heard three bolts, and a chair. #286
Sayo (sad): So I am to be prosecuted. It is curious. A week ago I should not have been here for it. #287
Sayo (surprised): I find that I am looking forward to it. It would be in the autumn. #288

== the-shutters
@bg high-street sunset
@music low-quarter
@ambience cicadas
All down the high street people were putting up their storm shutters. #462
We walked through the hammering with nowhere to be. She had never been outside at that hour on a working day. #463
@show sayo sad
Sayo (sad): You might say that you are pleased. #464
Itsuki: About what? #465
Sayo (neutral): I cannot get in. If I cannot get in, I cannot stay there. #466
Sayo (neutral): You need only take your ferry, and on Tuesday I shall be alive, and it will have been the Director's fault. #467
I had been hoping that she wouldn't spot that. It had come to me on the mat, and I'd been warm all the way down the street. #468
Itsuki: I was pleased for about two hundred metres. #469
Sayo (sad): I lasted as far as the chemist's. #470
She stopped outside the shop by the school, and looked at the caramels going dark behind a sheet of plywood. #471
Sayo (tearful): I was relieved. She is going to go out by herself, in the middle of a number, and I thought, oh good, I shall be able to have the dog. #472
Itsuki: That's not wicked. It's only the other side of the scales. You've never had anything in it before. #473
Sayo (sad): If I let him stop me, I shall always wonder whether I tried the door as hard as I might have. #474
Sayo (sad): I shall be a very nasty old woman. You would not like the knee at all. #475
Itsuki: I know. And I'd be the one who got you by keeping quiet. #476
Sayo (surprised): Then you will help me to get in? Knowing what I mean to do there? #477
Itsuki: I'll help you get to the bottom. I'm going to be a nuisance when we arrive. #478
Sayo (neutral): That is not a coherent position. #479
Itsuki: It's both. #480
She took my arm. There was nobody to establish it for. They all had their backs to us, and their mouths full of nails. #481

== the-gang
@bg bathhouse night
@music three-burglars
@ambience crickets
She spent the afternoon on a new plan, and at nine that night she laid it on Mrs Oda's table. It was one sheet of paper, and it said "1." #289
Sayo (sad): That is as far as I have got. There is a new lock, three bolts, a safe and a Director. And the diver is being deported. #290
Sayo (sad): I cannot do it with two. I have tried it with the caramels in every position. #291
Itsuki: You could try the thing you did on Mr Abe. #292
Sayo (surprised): On whom? #293
Mrs Oda was behind the counter, counting the same towel. Daigo was in the massage chair, on Knead. Pinch was in the porch, with one eye round the curtain. #294
Sayo (sad): I have only just paid them off. I should be starting again from nought, and I might never be able to— #295
Itsuki: Yes. #296
She stood up. She put her heels together, and then, after a moment, she took them apart again. #297
Sayo (neutral): Mrs Oda. Manabe. My mother is alive inside the Sounder, and on Monday night she will stop. I want to break in and fetch her. #298
Sayo (sad): It is illegal, and there will be a typhoon. I have nothing left to pay you with. Please will you help me? #299
The massage chair ran down. #300
Daigo (surprised): Is that what's been going on? #301
Daigo (sad): Two months he's been carrying things. Nobody's ever told him what one was for. #302
Daigo (laugh): He's in! He's absolutely in! He doesn't even need to hear the rest, he'd only get confused! #303
Oda (angry): Seven years. Seven years I've been leaving keys under pots, and making too much stew, waiting for one of you wretched girls to ask me for something. #304
Oda (angry): And you leave it until there's washing out. #305
Oda (neutral): Who's coming back up? I can count, madam. I heard about the box room. #306
Sayo (sad): That is under review. #307
Oda (angry): It had better be. Rule one is in by midnight, and it's not only for lodgers. #308
She came round the counter and sat down, which I had never seen, and pulled the paper toward her. #309
Oda (neutral): Genji Hatori I can shift. I've been getting that man out of baths since he was four. What's the safe? #310
Sayo (neutral): It has a key. He wears it round his neck. #311
Oda (neutral): What shape? #312
Sayo (neutral): Long, with a flat oval end. Rather like a— #313
Everybody turned and looked at the porch. #314
@sfx pinch
@hide daigo
Pinch (surprised): Click? #315
Itsuki: He only does spoons. He's very strict. #316
Oda (smile): Then somebody'll have to stir Genji's tea with it. #317
@hide pinch
Sayo (surprised): But that is not a plan. It has no timings. What about the bolts? What about the ferry? What is the contingency? #318
Oda (neutral): It's all contingency. That's what going out is. #319
Daigo (neutral): If he might. Regarding the ferry. Manabe's about the lad's height, if he crouches, and he's often been told he has a forgettable face. #320
Sayo (neutral): You would be carried to the mainland. We need you on Monday. #321
Daigo (neutral): He's got two good points, Miss Tokiwa. You wrote them down yourself. #322
It took us all a moment. "Punctual" was no help, which left "Floats". #323
Itsuki: You're going to leave as me, and jump off, and swim back? #499
Daigo (laugh): Nineteen seconds, he did that test in, and not one person looked! #500
@choice #324
* [set b8_jumper] Lend him a jumper for the part. #325
  He put it on, and stood in the exact middle of the room, looking worried about the floor. #326
  Oda (sad): Oh, that's very like. #327
  Sayo (neutral): It will weigh four kilos wet, Manabe. You are to take it off before you jump. #328
* [set b8_tuft] Build him a cowlick for the part. #329
  It took soap, egg white and a hairpin. Sayo directed, from memory, and wouldn't pass it until the fifth attempt. #330
  Itsuki: Is that really what it's like? #331
  Sayo (blush): That is only the shape. It does not have the expression. #332
@end

== last-ferry
@date 30 August
@bg pier overcast
@music ferry-weather
@ambience sea
Sunday was the colour of a saucepan. #333
There wasn't a breath of wind, but long smooth swells were coming in from the south, one every fifteen seconds. #482
The Director carried my bag. He had been wanting to since July. #334
Hatori (neutral): There are sandwiches in the side pocket. Sit in the middle, and look at the horizon. I have wired your father's ship, and he has replied at some length. #335
Itsuki: What did he say? #336
Hatori (sad): It was mainly about a library. #337
Hatori (neutral): He is leaving the ship at the next port. He asks me to say that he is not angry, and then there are two pages in which he is. #485
Itsuki: I'll write to him. #486
Hatori (sad): Do. One thinks that they know, and they very seldom do. #487
Hatori (sad): You were a dreadful child, you know. You put an eel in my barograph. I have never been so fond of anyone whom I so wished to see the back of. #338
He shook my hand, and went and stood by the ticket hut, where he could see the whole of the plank. He gave the purser the long envelope himself. #339
@echo director hatori
  @show hatori sad
  It went into the mailbag between a seed catalogue and somebody's dentures. He had expected it to make more noise. #340
  That was the pension, and the house, and very likely three years. He prodded the place, and found that he felt like a man who has put down two suitcases. #341
  Now there was only the boy to see off, and the girl to keep out, and five o'clock tomorrow. He had been wondering what to read her, for the last one. #342
  He thought perhaps September's. She had always liked to know how things came out. #343
@end
@hide hatori
Sayo hadn't come. We had thought that it would look better. #344
Deckhand: Well, now. Going home, is it? That's right. That's best. #345
Itsuki: Mrs Oda says that this is yours, and you're to open it now, while it's warm. #346
It was his lunch box. She had filled it, and on top of the rice, in strips of seaweed, she had written LOOK THE OTHER WAY. #347
He read it for about as long as he had read my ticket. #348
Deckhand: I carried you off this island once. In a blanket, with your dad. You looked at me like I was a wall. #349
Deckhand: I've always thought, if he ever comes back, I'll see he gets away again safe. That's all I've wanted, all summer. #350
Itsuki: I know. It was a very good mackerel. #351
Deckhand: Is it you that wants to stop? Not somebody wanting it for you? #352
@choice #353
* [0] "They need me. There's nobody else who can do it." #354
  Deckhand: That's what I was afraid of. #355
  Itsuki: And I'd like to. #356
  Deckhand: Well, put that first, another time. It's the only part I was asking about. #357
* [-2] "I owe it to them. I wouldn't be here otherwise." #358
  Deckhand: Owe. You've been going about with that Tokiwa girl. #359
  It came out in her voice, too. I had spent all week telling her that it was no reason to do anything, and she'd have been ashamed of me. #360
  Itsuki: Scratch that. I just want to. #361
* [+5] "It's me. I've checked." #362
  Deckhand: How d'you check a thing like that? #363
  Itsuki: I'm terrified. That's how I know it's one of mine. #364
  Deckhand: You never used to be. #365
  Itsuki: No. I'm new. #366
@end
He sighed, and turned round, and took a great interest in the horizon. #367
Daigo was behind the funnel. He took my bag and my place at the rail, and got hold of it with both arms, and turned green. My own father would have waved. #368
I went down the far side into Mrs Nagi's boat, and lay under a tarpaulin with the returns. #369
@sfx ferry-horn
At four o'clock the last ferry left Okinose. The Director stood on the end of the pier with his hat off until it was a dot. #370
@if b8_jumper
  At twenty past, off the lighthouse, a jumper was seen to be neatly folded on the deck. There was a small splash, and a voice giving it nine out of ten. #371
@elif b8_tuft
  At twenty past, off the lighthouse, there was a small splash. The cowlick was visible for the whole of the kilometre back, like the fin of a worried shark. #372
@end

== colour
@bg wall-walk night
@music nineteen-minutes
@ambience sea
I had to stay in the towel cupboard until dark. Then I went up on the wall, smelling of bream, and she was at the chalk cross with the reader on her knee. #373
The moon was somewhere behind the lid. Each swell came out of nothing, and climbed the stones, and thought about it, and went back. #374
@show sayo neutral
Sayo (neutral): Manabe is in the men's bath, being given soup. He has asked if he may do it again. I have added "Magnificent" to his card. #375
Itsuki: I've had an idea. You said you'd look. #376
Sayo (neutral): I am looking. #377
Itsuki: When it all started coming out of me, on the twentieth. It was on a thread. It went straight up through the ice, and it pulled. #378
Sayo (sad): I remember. #379
Itsuki: That was just the loose end. If you took back your whole third of me, all at once, it'd be a rope. It'd go from the bottom right up to your head. #380
Itsuki: Something that pulls a great deal harder. We wouldn't need the tether. All three of us could climb it. #381
She didn't say anything for three swells. #382
Sayo (neutral): It would bear. That is what is so wicked about it. I make it sixty thousand memories, laid up like a hawser. #383
Sayo (angry): And at the top there would be two-thirds of you. You lost some shoelaces and stopped breathing. #384
Itsuki: There's the part I grew myself, though. Seven years, and this summer. It might hold up alone by now. You take the scaffolding off eventually. #385
Sayo (angry): Might. What is the figure? #386
Itsuki: You're the analyst. #387
Sayo (tearful): There is no figure. I have been trying since you opened your mouth. The machine cannot see that part of you, so there is nothing to measure. #388
Sayo (tearful): I cannot even give a range. It is somewhere between nought and certain. I have never met such a horrible quantity in my life. #389
@if b2_stars
  Itsuki: Nobody's sure about Deneb, and it stays up. #502
  Sayo (sad): I am not in love with Deneb. I mean that I am not responsible for it. Kindly strike that out. #503
@elif b2_tables
  Itsuki: You said once that it would all come out even. #504
  Sayo (sad): That was the eight times table. I should never have let you generalise from it. #505
@end
Itsuki: So that's a no. #390
Sayo (sad): It is a no. I have a method by which you certainly live. I am not going to exchange it for one in which I get to see a mountain. #391
Itsuki: I'll ask again at the bottom. #392
Sayo (sad): I know that you will. #393
She shut the reader. I had kept one pin back from the tin. I gave it to her, and she didn't say that she had given them up. #394
Itsuki: It wasn't a Monday, you know. The first time I asked your favourite colour. It's never been a Monday. #395
Sayo (sad): No. #396
Itsuki: It's not the question. I'm only mentioning it. #397
Sayo (sad): I had one. It is on a form from when I was nine, but the form has faded. It must have had something to do with you, because it went with the rest. #398
Sayo (sad): So the true answer is the one that my mother banned at breakfast. It is a very small secret. I have been more ashamed of it than of some of the crimes. #399
Itsuki: It'll be in the rope. #400
Sayo (angry): That is a disgraceful argument. #401
Itsuki: I know. #402
@sfx thunder
A long way to the south, the sky lit up from underneath, without any fuss. #403
She looked at her watch, and then at the next swell, and frowned. #483
Sayo (surprised): That was fourteen seconds. They were fifteen at four o'clock. #404
Itsuki: Is that bad? #405
Down behind us the Low Quarter was full of little lamps. #406
They had all gone back after supper, to dig out what they could. They'd been told that they had until Tuesday noon. #484
Sayo (sad): It means that the Board has been reassuring us. It will be here tomorrow night. #407
