@title Significant Figures
@recap Sayo turned Itsuki's four metres into forty, and his price for keeping quiet is one true answer a day. On their first dive he found the false figure melting a hole in her floor.

== calibration
@date 2 July
@bg chart-room day
@music significant-figures
@ambience hum
On my first morning as a professional diver I was weighed, dipped in a bucket up to the elbow, and weighed again.
Sayo (neutral): You absorb four grams. That is normal. Back on the cross, please.
Itsuki: Did you get my form?
Sayo (neutral): It was delivered to the Director's bed at one in the morning by a crab. I am told that you used a ruler.
Itsuki: I thought you'd like it.
Sayo (neutral): I have no feelings about it. The pink copy is mine to keep.
The pink copy was on the wall above her desk, between the phases of the moon and the fire drill. She had used four drawing pins.
Sayo (neutral): Before an instrument is trusted it is calibrated. One finds out in what ways it is wrong, and whether it is wrong in those ways reliably.
Itsuki: And then you fix it?
Sayo (surprised): Certainly not. Then one knows it.
By ten o'clock she knew that I guess a minute at fifty-two seconds, that I veer left with my eyes shut, and that I can't tell warm from wet.
She struck a tuning fork and stood it on my knee. She had me smell five jars, of which the fourth was empty, and wrote down what I said it smelled of.
Daigo (neutral): Morning, all. Manabe's just here for the stapler. He wasn't given any jars, himself. He was given a locker.
Sayo (neutral): You did not require jars, Manabe. I understood you at once.
Daigo (laugh): And he'll take that as a compliment, because he has to take it somewhere!
@hide daigo
Sayo (neutral): Now the inventory. I should like you to list everything that you remember from before the age of twelve.
Itsuki: Everything?
Sayo (neutral): I have set aside the month.
Itsuki: There's fifty-seven.
Her pen had already started to write something patient. It stopped.
Itsuki: I had a fever when I was eleven, and it shook a lot loose. I made a list of what was left. I use them for getting to sleep.
Sayo (surprised): They are numbered.
Itsuki: Is that bad?
Sayo (blush): No. It is only that one prepares for the worst, and then somebody has numbered them.
I found the page at the back of my notebook, and she copied it on to index cards, one memory to a card.
Sayo (neutral): Describe number fourteen.
Itsuki: I'm asleep in class with my cheek on a protractor. There's sun on the desk. When I sit up I've got the degrees printed on my face, backwards.
Sayo (neutral): How do you know what was on your face?
I'd walked right into it. The last time I told anyone, I was called Security Camera until we changed schools.
Itsuki: I can see it. I see all of them like that, from outside. It's just me, from a little way off, doing things.
I waited for the look. She took a fresh card.
Sayo (neutral): How far off?
Itsuki: Sorry?
Sayo (neutral): You are seeing it from somewhere. Is it above you, or level? To the left or the right?
Itsuki: Level. On my right. About as far as, I don't know, the next desk.
Sayo (neutral): Seventy centimetres. Number twenty-two?
Itsuki: Riding a bike. From just behind, very close. It's mostly shirt.
Sayo (neutral): Thirty-one?
Itsuki: I'm under a table, writing on something with a marker pen. My tongue's out. I can't see what I'm writing, my hand's in the way.
We did all fifty-seven. It took until two, and in the whole of that time she never once suggested that it was strange.
Sayo (neutral): I shall call the roll every Friday. You will tell me if any has faded. Are you tired? I cannot tell by looking, you have that kind of face.
@choice
* [-2] "Not at all. I could do this all day."
  Sayo (neutral): Very well. We shall repeat the jars.
  We repeated the jars. At the third I put my forehead on the desk.
  Sayo (angry): You said all day. I have planned on that basis. I have cancelled a sandwich.
  Itsuki: It's an expression.
  Sayo (angry): It is a duration.
* [+5] "I went vague around forty-five. Redo those."
  Sayo (surprised): You are reporting your own drift.
  Itsuki: I said the sandpit was from two metres. I was thinking about lunch.
  She went back through the cards and put a small pencil dot on the last thirteen.
  Sayo (smile): I have a barometer that cost as much as a house, and it has never once done that.
* [0] "Are you?"
  Sayo (neutral): I am not the instrument.
  Itsuki: You've been standing up since eight.
  Sayo (neutral): The chair has charts on it. They were there first.
@end
She squared the cards, put a rubber band round them, and took out the grey account book.
Sayo (neutral): Three hundred and sixty minutes, of which the Institute pays for two hundred and forty. I owe you the remainder.
Itsuki: What do people do with the minutes, when you owe them?
Sayo (sad): Nobody has ever collected. I think that they may not know.
Sayo (neutral): The swimming test is tomorrow at ten. It is a formality. Twenty-five metres, in any style. What is your style?
Itsuki: I haven't settled on one.
Sayo (neutral): That is sensible. Many people specialise too early.
It's the only time I ever knew her to miss a reading.

== swim-test
@date 3 July
@bg quay noon
@music spoon-thief
@ambience sea
The course ran from the harbour steps to an orange buoy. I have since paced it out along the quay, and it's nothing. It's two buses.
Mr Goto, the sports master, had a stopwatch, a whistle and a card with my name on it. Behind him stood the Director, holding my bag.
Itsuki: Is that packed?
Hatori (neutral): As a courtesy. Candidates are reminded that there is no shame in failure, and a ferry at two.
Some sixty people had found that they had business on the quay. Several had brought lifebelts from home, and were holding them casually.
Daigo (laugh): And Manabe's home in nineteen seconds, to absolute silence! He's looking round for his family. They're on the mainland!
@hide hatori
Examiner: Amagai. In your own time. There's no hurry at all. You could do it next year.
@hide daigo
Sayo (neutral): The water is twenty-three degrees and there is no current. I have checked the buoy. What is your number?
Itsuki: Nine.
Sayo (surprised): It was seven in the hall. Why should it be nine for a formality?
Itsuki: You know when you asked about my style.
I watched her go back over the conversation, find the place, and read it again.
Sayo (surprised): Amagai. Can you swim?
Itsuki: It's never come up.
Sayo (angry): You applied to be a diver.
Itsuki: I didn't apply, I was invited. And the leaflet said you do it lying down.
@if came_water
  I had told the deckhand that I was sick of being scared. It turns out that you can be sick of a thing and keep it, like a cough.
@elif came_earn
  Well, I had wanted something that I'd have to work for. I'd just pictured the work coming before the exam.
@elif came_asked
  They had asked for me by name. It seemed rude to mention, at this stage, that the name sank.
@else
  I could have walked up the steps and taken my bag. It did cross my mind, but by then my legs had volunteered.
@end
@hide sayo
@music off
@sfx splash
The first metre was the jump.
The second and third I put down to momentum. The fourth I did myself, and I'd like that noted.
@bg black
@ambience underwater
Then it closed over my head, green and then not green, and every part of me knew what came next.
That's what I can never get across. It isn't like imagining something dreadful. It's like being reminded.
@sfx heartbeat
My hands went up, flat, and pushed at something over my head. There was nothing over my head. They pushed and pushed.
@sfx splash
@bg quay noon
@ambience crowd
Mr Goto got the boathook through my waistband at the second attempt, and I came up the harbour wall folded in half, to a light hail of lifebelts.
Nobody laughed. I'd have given anything for it. Mrs Nagi had her apron over her face, and the ice man was sitting on the ground.
Examiner: Four metres. I'm sorry, son. No, I'm not. Four metres.
He wrote it on the card and dropped the card in the Institute's wire tray.
Hatori (sad): Results will be posted at five. I shall be at Gate Three until then. There is also a ferry tomorrow.
@hide hatori
@music significant-figures
@ambience sea
When the quay had emptied there was one pair of shoes left in front of me. They were wet to the ankle. She had gone down three steps.
Sayo (sad): You were under for nine seconds.
Sayo (neutral): I asked you an imprecise question and accepted an evasive answer. Half of this is mine.
@choice
* [+5] "A third. I knew what you meant."
  Sayo (neutral): I am the senior party. Forty-five per cent.
  Itsuki: I jumped in.
  Sayo (neutral): I had checked the buoy. It gave an impression of safety. Forty.
  Itsuki: Done.
  She entered it. Her hand hadn't been quite steady when she took out the book, and by the time she'd ruled the line it was.
* [0] "Did it look as bad as it felt?"
  Sayo (neutral): How bad did it feel?
  Itsuki: Like being posted.
  Sayo (neutral): Then it looked slightly worse. There was the matter of the waistband.
* [-2] "None of it's your fault. Please don't feel bad."
  Sayo (angry): I did not say that I felt bad. I said that half of it was mine.
  Itsuki: I'm letting you off.
  Sayo (angry): You are not in a position to. You have seaweed in your ear.
@end
Itsuki: Well. It was nice being calibrated.
Sayo (neutral): What were you pushing?
Itsuki: When?
Sayo (neutral): The water is very clear here. Most people claw. You looked like a man trying to get out of a cellar.
Itsuki: I don't know. I always do it. I do it in the bath.
She looked at the buoy, and then at the wire tray, which Mr Goto had left on a bollard for somebody to carry up to the office.
Sayo (neutral): I am going that way.

== the-nought
@bg chart-room day
@music off
@ambience hum
At a quarter to five I went to give back my locker key. I hadn't found the locker yet, so there was nothing to clear out.
The door marked CHARTS was open by about the width of an eye.
She had moved the charts off the chair and was sitting in it. In front of her were Mr Goto's card, Mr Goto's pen, and a sheet of scrap paper.
The scrap paper was covered in noughts. There must have been two hundred, in rows, getting steadily more like a sports master's.
@show sayo sad
She put the nib on the card, just to the right of the 4. She took it off again. She ate a caramel with no sign of pleasure.
Then she shut her eyes, which can't be how it's done, and made a small round movement of the wrist.
@sfx pinch
Pinch (smile): Click!
He'd come in between my feet. The door swung the rest of the way by itself.
@music significant-figures
Sayo (surprised): This is not what it appears to be.
Itsuki: It appears to be forty metres.
Sayo (sad): Then it is what it appears to be. I had understood that one said that.
@hide pinch
Itsuki: The course is only twenty-five.
Sayo (neutral): I am aware of the length of the course. A four cannot be made into a twenty-five. I tried for an hour.
Itsuki: So I swam to the buoy and just kept going?
Sayo (neutral): You were enjoying yourself.
Itsuki: Sixty people saw me come out on a hook! The Director was holding my bag!
Sayo (neutral): The Board was not there. The Board receives the card, at five, by wire, and once it has a figure that it likes it cannot be got to let go.
Sayo (neutral): The Director may tell them that his own records are false. They will then wish to look at all his other records. I do not think that he will.
Itsuki: Why not?
Sayo (neutral): He keeps them behind a steel door, and he walks past it faster than other doors.
She blotted the nought. Now that I was closer I could see that she was a very odd colour.
Sayo (sad): I have recorded some two million figures since I was five. Some were mistaken. That is the first false figure of my life.
@reveal swim
Sayo (sad): You swam four metres, and I have changed the record to say that you passed. I should like to put my head between my knees now.
She did. Her hair went down on both sides like a shop closing.
I found a jam jar, tipped out the pencils, and filled it at the sink. A hand came out from under the hair and took it.
Sayo (sad): You may report me. Form 30, in the second drawer. I have filled in my own particulars to save you time.
Itsuki: You filled it in before you did it?
Sayo (sad): I did not expect to be in a condition afterwards.
Itsuki: I'm not going to report you.
Sayo (neutral): Then I am in your debt by an amount that I cannot express in minutes, and I will not have that. You must name a price.
Itsuki: I don't want anything.
Sayo (angry): That is the most expensive thing that you could have said. I have savings. I have a very good barometer.
I thought about Odd Things, which stood at thirty-four. I'd asked the whole town about one or another of them, and been given a great deal of fruit.
Itsuki: One true answer a day.
Sayo (surprised): All my answers are true.
Itsuki: They're accurate. You told me you were going that way.
That went in. She sat up and put her hair back where it lived.
Sayo (neutral): Define the terms.
Itsuki: Once a day I say, "This is the question." And you tell me the real answer, the whole one, the one you'd think of first.
Sayo (neutral): They do not accumulate. If you forget, it lapses at midnight.
Sayo (sad): And there are things that I will not tell you. If the arrangement requires them, I would sooner have Form 30.
@choice
* [0] "How many things?"
  Sayo (neutral): Four. It depends how one counts. One of them has parts.
  Itsuki: That's not so many.
  Sayo (neutral): They are load-bearing. I propose that when you strike one, I say "Ask another", and you do.
  Itsuki: All right. I suppose that's fair.
* [-2] "No exceptions. That's the point of it."
  She opened the second drawer, took out the form, and turned it to face me. She uncapped the pen.
  I looked at it for as long as I could stand. Under Nature of Offence she had put "See attached", and there was an attachment.
  Itsuki: Fine. Exceptions.
  Sayo (angry): I shall say "Ask another". I am sorry to have had to show you the drawer.
* [+5] "Then say 'Ask another', and I will."
  Sayo (surprised): Without a reason?
  Itsuki: If you gave the reason it'd be the answer.
  Sayo (neutral): You would simply go round. Like a tram.
  Itsuki: Trams don't go round things.
  Sayo (smile): No. I withdraw the tram. It is a good clause.
@end
Sayo (neutral): There is a flaw. If I refuse only what matters, you can map it by the refusals. I shall have to decline some trivial ones as well.
Itsuki: This is the question. What's your favourite colour?
Sayo (neutral): Ask another.
Itsuki: That was quick.
Sayo (neutral): You see how well it works.
Itsuki: Why did you do it?
She lined the card up with the edge of the desk. The clock over the door said four minutes to five.
Sayo (neutral): Because there is somewhere that I need to go, and you are the only diver there has ever been who might get that far down.
Sayo (sad): It was not because you were frightened and jumped anyway. I noticed that, but it was not the reason. I would have done it if you were horrible.
It's a strange thing to be warmed by. I went over it several times that evening, and it kept working.
@bg high-street sunset
@ambience cicadas
@hide all
At five it went up on the board outside. AMAGAI, 40 m, PASSED.
The Director came by on his way back from Gate Three, and read it with my bag still in his hand.
Hatori (surprised): Forty.
Itsuki: I was enjoying myself.
He looked up at the chart-room window, where the blind had just come down. I've never seen a man so plainly add something up and wish he hadn't.
Hatori (sad): Your jumpers are at the bottom. I rolled them. It prevents creasing.

== forecast
@date 5 July
@bg bathhouse day
@music bathhouse-rules
On Sunday I was woken at six by Mrs Oda, who said that there was a person from the government downstairs.
Sayo (neutral): Good morning. I have not slept since Friday.
Itsuki: Because of the nought?
Sayo (sad): I can feel it from my house.
Oda (angry): Shoes, Sayo Tokiwa. Seven years you don't come through that curtain, and then it's at dawn with a plank.
Sayo (neutral): It is a float, Mrs Oda. I wish to hire the men's bath, before opening, on Sundays, Wednesdays and Saturdays.
Oda (neutral): What for?
Sayo (neutral): At four this morning I saw that a false statement and a forecast differ only in the date.
Sayo (smile): If Amagai swims forty metres by the end of the summer, the card is not wrong. It is early.
Itsuki: Do I come into this at all?
Sayo (neutral): Extensively.
Oda (angry): He's not going in any water. He's been in water. I had it from eleven different people, and I had to sit down on the milk fridge.
Sayo (neutral): He lives four metres below the sea, Mrs Oda. Would you rather that he could not swim?
Mrs Oda opened her mouth. I'd known her four days and hadn't thought there was anything that could go in there and stop it.
Oda (sad): The big bath's five metres. I'll not heat it specially.
Oda (angry): And I'll be sitting right there with the pole. Rule sixteen.
@hide oda
@music significant-figures
So I stood in the men's bath in my trunks, under a tiled Mount Fuji, while Sayo knelt on the edge with her sleeves pinned up and a library book.
Sayo (neutral): "The swimmer lies upon the water as upon a sofa."
Itsuki: When was that written?
Sayo (neutral): The principles have not changed. Lie upon the water.
Itsuki: You can swim, can't you? You're not getting this out of the book as we go?
Sayo (neutral): I swim correctly. I have never had to think how, so I cannot explain it. Somebody must have taught me.
She frowned at that, briefly, as you might at a stair that was one more than you'd counted.
Sayo (neutral): You are less dense than the bath. I have weighed you, and there is no doubt about it. You could not stay on the bottom if you applied.
Itsuki: I managed on Friday.
Sayo (neutral): On Friday you breathed out in order to scream. What is your number?
Itsuki: Six. It's having it over my ears.
Sayo (neutral): Then I shall hold your head so that it is not. Lean back. I will tell you before I do anything, and I will not do anything else.
Her hand was cold and extremely level. It was like being put on a shelf.
The ceiling had a skylight in it, with a gull standing on the glass. My feet came up off the tiles without consulting me.
Sayo (neutral): That is floating. You are doing it now. It is ten seconds. It is eleven.
Sayo (neutral): The book says that at this point I should take my hand away secretly, so that you find you have been doing it by yourself all along.
@choice
* [-2] "Go ahead. Just don't tell me when."
  Sayo (angry): You are asking me to deceive you.
  Itsuki: For my own good.
  Sayo (sad): Yes. That is what it is generally for.
  The hand stayed where it was, but it had stopped being a shelf and become a duty. I sank soon afterwards, of awkwardness.
* [+5] "Count me down from three."
  Sayo (neutral): The book says that you will stiffen and go under.
  Itsuki: Probably. But I'll get back in.
  Sayo (neutral): Three. Two. One. I am removing it.
  I stiffened and went under. When I'd finished coughing I leaned back again without looking, and the hand was there.
  Sayo (smile): I did not care for that chapter either.
* [0] "Please never take it away."
  Sayo (neutral): That would make forty metres difficult. I should have to walk alongside.
  Itsuki: I don't mind.
  Sayo (neutral): The harbour is six metres deep. I would mind.
@end
By eight I had crossed the bath once, holding the plank, with Mrs Oda's pole following a hand's width above me like a heron.
Sayo (neutral): Five metres, assisted. I shall call it four and a half. At this rate you will finish in the spring of the year after next.
Oda (neutral): Milk. Both of you. It's going off.
It had been delivered ten minutes earlier. She held open the fridge.
@choice
* [set b1_coffee] Coffee milk.
  Sayo (neutral): I shall have plain. Flavoured milk is for children.
  She watched every centimetre of mine go down. I left the last two and said that I was full, and she disposed of them, to save washing the bottle.
* [set b1_fruit] Fruit milk.
  Sayo (neutral): Which fruit? It does not say. I have written to the dairy.
  She asked for a sample, for identification. It took her most of the bottle, and the findings were inconclusive.
@end
@hide oda
I walked her out through the yard, past the bicycle I'd been promised. It had been Mr Oda's, and the ivy had been riding it for some years.
It had no chain, one pedal, and a saddle with a fern in it.
Itsuki: This is the question. Do you really think I can do forty?
Sayo (neutral): I put it at one in five.
Itsuki: Oh.
Sayo (surprised): That is high. I have built my whole life round a one in thirty.

== bicycle
@date 6 July
@bg high-street noon
@music okinose-morning
@ambience cicadas
On Monday I went out to the yard to hang up my trunks, and the ivy was lying in a neat coil on the ground with nothing in it.
@near bicycle
The bicycle was by the gate. It had a chain. It had two pedals, hard tyres and a smell of fresh oil, and nobody in the house had heard a thing.
The fern had been moved to a flowerpot, and watered.
I wheeled it up the high street, because it seemed presumptuous to get on, and found Sayo coming away from the postbox.
Itsuki: Was this you?
Sayo (neutral): Is that the question?
Itsuki: No, it's just a question.
Sayo (neutral): It makes no difference. I once changed a light bulb, and the Director asked me to come to him first in future.
She walked round it with her hands behind her back, and crouched, and spun the front wheel. It went on spinning for the rest of the conversation.
Sayo (neutral): This will be Institute maintenance. On Thursday I submitted Form 8, Transport of Instruments.
Itsuki: They came on a Sunday night?
Sayo (smile): I have been submitting forms to them for four years, and I had begun to think that there was nobody there. It is very encouraging.
Itsuki: The brakes are on the wrong sides.
Sayo (neutral): Is that inconvenient?
I squeezed them. Every bicycle I've ever ridden has tried to throw me over the handlebars, because I grab with my left. This one just stopped.
Itsuki: No. It's the first time they've been on the right ones. Did you put that on the form?
Sayo (neutral): There is no box for it.
@sfx clank
Across the street a manhole cover slid aside, and Koharu Isobe came up out of it as far as the elbows, yawning so widely that her goggles moved.
Koharu (neutral): Tokiwa. Mainland. Heard you swam to Korea.
Itsuki: Look what maintenance did!
Koharu (neutral): Saddle's two centimetres low. Whoever it was guessed.
@farside bicycle koharu
  @show koharu neutral
  She hadn't guessed. She had set it for someone shorter, and noticed at four in the morning, and put it up as far as she could bear to.
  She had only gone round for her spanner. He'd picked Tokiwa, fine, people did, but a 19 mm was a 19 mm.
  And there was the thing in the yard with a plant growing out of it, and you couldn't just leave that. It would be like leaving a dog in a car.
  @show koharu sad
  It was the cables that bothered her. She'd been thinking about breakfast, and looked down, and her gloves had crossed them over. Back brake to the left.
  She had undone it and done it properly. She'd gone to oil the chain. When she came back to check, she had crossed them again.
  Nobody had told her which hand he used. She had met him twice, and one of those times she'd been on top of him.
  She had also, for no reason, tested the luggage rack by sitting on it. She'd stayed there a minute in the dark, facing an empty saddle.
  @show koharu angry
  Institute maintenance was one man called Ueda, who had retired to his daughter's three years ago.
  Let Tokiwa have it. She looked so pleased. Koharu hadn't known that the face still did that.
@end
Sayo (neutral): It is excellent work, Isobe. You might learn something from it.
Koharu (angry): I'll bear that in mind.
@hide koharu
She went back down, and pulled the cover over herself rather hard.
Sayo (neutral): It has no bell. It is an offence to ride without an audible warning. And I am due at the tide gauge in six minutes, and it is a nine-minute walk.
She said these as two unrelated facts, and looked at the luggage rack as a third.
@choice
* [0] "You'd better run, then."
  Sayo (neutral): I do not run. It makes the readings bounce.
  She set off. I rode beside her at walking pace, wobbling, until she said that it was more dangerous to watch than to join.
  She sat on the rack sideways, and at each corner she said "Bell", clearly, to satisfy the by-law.
* [-2] "Hop on. Nobody cares about a bell."
  Sayo (angry): Somebody cared enough to draft it.
  Itsuki: There's one tram and it's asleep.
  Sayo (angry): I have broken one rule this week, Amagai, and I did not find that it gave me a taste for it.
  She got on in the end, because of the gauge. She said "Bell" at every corner, coldly, in my ear.
* [+5] "I've a vacancy for an audible warning."
  Sayo (surprised): The by-law does not say that it must be a device.
  Itsuki: You'd be doing me a favour.
  Sayo (smile): Then it would come off what I owe you. Hold it steady.
  She sat on the rack sideways, ankles crossed, holding one centimetre of my shirt. At the fish shop she said, "Bell." Mrs Nagi dropped a bream.
* [+5 far bicycle lend] Leave a rice ball and the spanner by the manhole.
  I don't know why. It was my lunch. She'd just looked like someone who had been up all night, and I'd been meaning to return the spanner.
  The cover lifted a finger's width. A glove took the rice ball, felt the spanner, and pushed it back out.
  Sayo (surprised): What do you owe Isobe?
  Itsuki: Nothing that I know of. It's in case.
  Sayo (smile): A payment against unknown liabilities. I had thought that I was the only one who did that.
  She got on the rack without being asked, and said "Bell" at all the corners.
@end
We made the gauge in four minutes. It's a white post in the harbour with numbers on it, and she looks at it every day although it's wired to her desk.
Sayo (neutral): One point four, rising. The Director has run out of reasons to postpone. The Board wants a paired dive from each keel by midnight tomorrow.
Itsuki: Tomorrow's the Star Festival.
Sayo (neutral): We are at a quarter past ten. You may attend the festival first. Do not eat anything that you would mind my seeing again.

== star-festival
@date 7 July
@bg shrine-hill festival
@weather drizzle
@music lanterns
@ambience crowd
It drizzled, so the two stars couldn't meet, and the whole town climbed the shrine hill under umbrellas to be sorry for them and eat octopus.
The bamboos were bent double with wet wishes. I read a few. A bigger boat. A smaller husband. One, on white paper, in square capitals, had no name.
It said, "Let him go home before the tide." I hoped that he would, whoever he was.
I found Sayo behind the shrine office in her white coat, holding her umbrella over a rain gauge.
Itsuki: Doesn't that spoil the reading?
Sayo (surprised): Yes.
She moved the umbrella. I had never seen her do a stupid thing before, and I looked at her more carefully.
Itsuki: What's your number?
Sayo (neutral): The scale is for divers.
Itsuki: Have you done a wish?
Sayo (neutral): I was given a strip. I do not see who is supposed to be reading them. Vega is twenty-five light years off, so the earliest reply would be in fifty.
It was sticking out of her pocket. She saw me looking and handed it over. It said, "High water 23:52, 1.7 m."
Itsuki: That's going to happen anyway.
Sayo (neutral): I have had my wish granted every year since I was twelve. I doubt that anyone else here can say so.
Daigo (sad): Evening. Manabe's got Isobe at half nine and Urabe at eleven. He's been told to wipe his feet, and he's been told there's no floor.
Daigo (neutral): You've had divers before, Miss Tokiwa. Any tips for the lad here? What did the last one say?
Sayo (neutral): He said that it was like being locked in a fridge with a reference section.
Daigo (surprised): And the one before?
Sayo (neutral): She wore a scarf, after the first time. She was very nice about it. She is in insurance now.
Daigo (neutral): Well, it's a tough away fixture. I'm going to get some more octopus.
@hide daigo
Rain ticked into the gauge. She had taken hold of her left cuff, with the watch inside it.
Sayo (sad): There have been six. None went below the Shallows. It is not a thing that I do on purpose.
Sayo (sad): I have read all the literature on trust. I have done the exercises. I once fell backwards at a conference.
Itsuki: Did they catch you?
Sayo (neutral): I had put a mat down.
Sayo (sad): So I have acquired the finest diver in the world, by fraud, and it may be that he will stand in my lobby all summer with his coat on.
I still had the day's question. I had been saving it for the page in the grey book, the entry above the eleven minutes.
Itsuki: This is the question. What's the first thing on my page?
Sayo (neutral): Ask another.
It came in exactly the voice she'd used for the colour. She must have practised.
@choice
* [set b1_asked_cold] "Is it cold for you, in there?"
  Sayo (surprised): Nobody has asked that. They generally tell me.
  Sayo (sad): I do not remember the sea part. I remember the room, a little, as one does a dream. Yes. I think that it is.
  Sayo (neutral): I had assumed that it was the temperature of thinking.
* [set b1_asked_wish] "What would you wish, if somebody did read them?"
  Sayo (sad): To be told something that I did was an accident.
  She seemed as surprised as I was. The terms said the answer she thought of first.
  Sayo (neutral): It was not one, so there would be no point. That is a very dangerous arrangement, Amagai. I ought to have given you the barometer.
@end
Down in the town the Institute's roof had begun to glow, faintly, from inside. Somebody was warming up the rings.
Sayo (neutral): Three point five millimetres, less whatever I kept off. We should go.
On the steps she held the umbrella exactly halfway between us, so that we each got one wet shoulder of the same size.

== first-dive
@bg sounder-hall lit
@music shallows
@ambience hum
The cradles lay side by side in the pool, like two spoons in a sink. Daigo was on the edge in a towel, saying that there had been a mackerel in the oven.
Hatori (neutral): The diver will locate the reading for Saturday, memorise it, and return. He will not browse. Duration, ten minutes. I shall be holding the plug.
Sayo (neutral): There is no plug, Director.
Hatori (sad): I shall be holding something.
@hide hatori
She lay down in the water in her coat, as if it were a thing people did, and folded her hands over the watch.
Sayo (neutral): Number?
Itsuki: Six and a half.
Sayo (neutral): Lie upon it as upon a sofa.
@sfx dive
@bg black
@hide all
@ambience underwater
@synchro
The bead went cold behind my ear. I sank through the warm dark that I knew, and this time there was something at the bottom of it, with a door.
@depth 1
@bg sea-library shallows
@music shallows
It was a library. The shelves went off in every direction, dead straight, and where the ceiling should have been was the underside of a frozen sea.
Daylight came through it, the colour of a peppermint. My breath went up in bubbles and rolled about on the ice.
Sayo (neutral): Good evening. Are you a member?
She was behind an enquiries desk, with a date stamp.
Itsuki: It's me.
Sayo (neutral): I know who it is. There is still a form.
I filled it in. It asked for my name, my purpose, and how long I expected to stay, and the last box was very small.
Sayo (neutral): Every tide that there has been is on the left. The next four days are on the right. I cannot read them myself. To me they are simply how I feel.
Itsuki: How do you feel?
Sayo (neutral): About one point six metres, with a slight swell from the south-east.
There was a rope across the end of the lobby, and a row of hooks. On one of them hung a woman's scarf, beautifully kept.
Sayo (neutral): That is lost property. She may come back for it.
Itsuki: It isn't as cold as they said.
Sayo (neutral): Your teeth are audible.
Itsuki: I didn't say it wasn't cold.
She thought about that. Then she reached under the desk and, with her eyes on the far wall, pushed something round the corner of it with her foot.
It was a one-bar electric fire. It still had the shop's label on, faded almost white. She must have got it in for the first of the six.
Itsuki: Did the others not want it?
Sayo (blush): It did not come up. They were only here for ten minutes, and one does not like to interrupt.
I stood in front of it until the backs of my legs were done. It made no difference to the library at all, and I wouldn't have moved for money.
@depth 2
@bg sea-library shelf
@music shelf
I came down through a ceiling of green ice into a library, past an enquiries desk, past a rope, and on down a staircase without touching it.
Sayo (surprised): You cannot be here. This is Staff Only.
She was up a ladder in her socks.
Itsuki: I didn't push anything. I just kept sinking.
Sayo (surprised): This is the Shelf. Nobody has ever been on the Shelf. I have not tidied.
It was the tidiest place that I have ever seen. Tide tables ran away into the blue on either hand, thousands of years of them, with their spines in line.
But there were things tucked in between the volumes. A caramel wrapper, smoothed flat. A party invitation with the reply slip filled in and not torn off.
Itsuki: What are all these?
Sayo (blush): Bookmarks.
I tilted my head to read one. It was a strip of paper that said, "Isobe has a cough. Third week."
The next said, "Urabe has grown out of her shoes and nobody has noticed." There was one for nearly every day, going back along the shelf for years.
Itsuki: I thought you three didn't know each other.
Sayo (neutral): We do not. We were at school together, and I believe we used to go about in a group. I cannot think what we found to say.
Itsuki: Did anyone get her some shoes?
Sayo (sad): A pair was left at the tower. They were the correct size. She told the listeners that they had been laid by a cormorant.
She came down the ladder one rung at a time and stood on the ice with her toes curled up.
Sayo (sad): It is only monitoring. One takes readings. It does not commit one to anything.
The newest bookmark was so fresh that it hadn't frosted. I didn't tilt my head. I could read it perfectly well upright.
It said, "Got back in."
Sayo (blush): That is a technical note. Saturday is this way.
@depth 3
@bg sea-library trench
@music trench
I fell through a ceiling of ice and a bright library and a blue one, with a girl's startled face going by on each floor, and landed in the dark.
The shelves down here were bowed with weight. The books had frozen together into one long book.
Somebody had pushed four small school desks into a square, and was sitting at one of them with her knees jammed underneath.
Sayo (surprised): It has been six days. This is supposed to be theoretical.
Itsuki: Where are we?
Sayo (sad): I have never seen it before. I appear to come here a great deal.
One desk had a spanner gouged into the lid. One had been slept on. She had the third.
The fourth was on her left, and it was like the clean patch on a wall where a picture has been. I could see everything round it.
Itsuki: Whose is that?
Sayo (neutral): Whose is what?
She was doing sums. As I watched she finished a line, and slid her exercise book a few centimetres to the left, and tilted it. She waited. She slid it back.
Itsuki: Why do you do that?
Sayo (neutral): I do not do anything.
She did another line, and slid it, and tilted it. She allowed about as long as it would take a slow person to copy.
I had seen her do it upstairs, in the real world, with the index cards. I'd thought it was to catch the light.
Sayo (tearful): It is very odd. I am perfectly content, and it keeps running down my face.
I didn't think I should sit in it. I crouched down next to it instead, about the right height, and the next time the book came across I looked.
Itsuki: Thanks. I'd got nine.
Sayo (tearful): It is twelve. You never carry the one.
Neither of us knew what she meant. It hung there in a bubble, and wobbled off up toward the ice.
Sayo (sad): I shall not remember this. Please do not tell me. Go and get Saturday.
@end
@bg sea-library shallows
@music the-quiet
@hide all
Saturday was a thin blue book on the right-hand side. I opened it and the figures walked into my head and sat down. High water 02:41, one point five.
I was on my way out when I heard a drip.
In all that frozen place, one thing was dripping. I followed it to the third of July.
A small white card had been shelved among the tides. It was as warm as toast. The books on either side had drawn away from it.
Each drop fell from the nought, and landed on the same spot, and had made a hole in the ice of the floor that I could have put my thumb in.
I got down and put my eye to it instead. I had thought that the library was the bottom. It was more of a lid.
Far down, under everything she had, someone was reading out the tides.
@sfx paper
Something tickled my neck. A scrap of paper had worked its way out of my collar, and it went twirling up through the ceiling before I could catch it.

== biscuit
@bg sounder-hall lit
@music nineteen-minutes
@ambience hum
@sfx splash
I gave the Director Saturday. He checked it against the computer's guess, and then asked me my name, my age and my father's name, and checked those.
@show sayo neutral
Sayo was sitting on the edge of the pool with a sandwich, wringing out one corner of her coat.
Sayo (neutral): It goes very quickly. I have an impression of having had a visitor. Was I civil?
Itsuki: You were very hospitable.
Sayo (neutral): The depth will be on the printout. I shall look at it tomorrow, when I am alone and sitting down.
Itsuki: You've got a leak, by the way. It's the nought. It's melting through the floor.
I'd thought she would be mortified. She stopped chewing.
Sayo (surprised): Through the floor.
Itsuki: Only a little hole.
Sayo (surprised): I have been trying to get through that floor for four years. I have tried hypnosis. I have tried going without breakfast.
Itsuki: What's under it?
Sayo (neutral): You have had today's.
The clock over the door said twenty to eleven. She followed my eyes to it.
Sayo (neutral): And I shall be in bed at midnight, with the telephone in a drawer.
@if b1_coffee
  There was a bottle of coffee milk standing on my towel, with a luggage label round its neck. The label said, "2 cm, returned with interest."
@elif b1_fruit
  There was a bottle of fruit milk standing on my towel, with a luggage label round its neck. The label said, "Replacement. Possibly pear."
@else
  There was a biscuit on my towel, on a square of filter paper, with its diameter pencilled underneath.
@end
@if b1_asked_cold
  I put one of my two jumpers on the bench beside her, without comment. She said that it was July. She had it on by the time I'd found my shoes.
@elif b1_asked_wish
  Her wish had fallen out of her pocket and was floating in the pool. I fished it out. It had an hour to go, and I felt oddly anxious for it.
@else
  She finished the sandwich in equal bites, and folded the paper into eighths.
@end
@bg itsuki-room night
@hide all
@ambience crickets
I rode home through the wet with nobody to say "Bell", and said it myself at the fish shop.
In bed I brought the notebook up to date. I started a new list, headed True Answers, and a shorter one opposite, headed Ask Another.
Then I put out the light and picked something to fall asleep to. I thought I'd have number six, since it's short.
@music off
I lay there for a while.
I put the light on again and looked it up. "6. Sandpit, with a ruler." It was my handwriting. I'd described it to her on Thursday, with the distance.
It sounded nice. I wondered what it had been like.
