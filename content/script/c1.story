@title Slack Water
@recap Noemi made Itsuki the producer of her midnight show, at a wage of three lies a night. He saw her tie an unsigned wish for him to go home, and has not told her so.

== the-tower
@date 2 July
@bg bathhouse day
@music bathhouse-rules
@ambience cicadas
@sfx paper
Postcard: Dear Caller. There has been a mistake on a form. Come and be talked out of it. Tower, eleven tonight. Bring nothing, you won't be staying.
It was under my rice bowl at breakfast. The picture side was the ferry.
Oda (neutral): So it's the Urabe child.
Itsuki: Did you read it?
Oda (angry): I don't read other people's post. The postmistress told me.
Itsuki: It says eleven. What about rule one?
Oda (neutral): Rule one is for people who are enjoying themselves. Take her this. It's aubergine. Stand there until it's gone, she hides things in that coat.
Oda (sad): And go by the road. Not along the water. There's no reason, it's just a better road.
@hide oda
@bg wall-walk moon
@music slack-water
@ambience crickets
The siren tower stands on a knuckle of rock between the shrine hill and Gate Nine, with four iron horns on top, all looking for someone.
There are eighty-eight stairs. At the bottom was a notice saying CLOSED FOR WASPS.
At the thirtieth there was one saying THE WASPS ARE WORSE HERE. At the sixtieth it said, in smaller writing, OH COME ON.
@sfx door
@bg radio-booth moon
@ambience hum
The room at the top was round, and lined with egg boxes. It had a desk, two turntables, a hammock, and more postcards than wall.
Noemi (neutral): You're covered in wasps.
Itsuki: I've brought aubergine.
Noemi (neutral): He's brought aubergine, listeners. He was warned in three places.
Itsuki: Are we on?
Noemi (neutral): No. I like to keep them informed.
She was lying across two chairs with her hood up. I put the dish on her stomach, there being nowhere else.
Noemi (neutral): Now. You meant to write Isobe. It's easily done, they've both got a b in.
Itsuki: I pressed quite firmly.
Noemi (sad): I know. I've seen my copy. You can read it from the back, with your finger.
Noemi (neutral): Here's what we'll do. You'll develop an ear. Divers get them. Dr Kuroda writes a note, you're paid until September, and you go and lie in a field.
Itsuki: What if I don't develop an ear?
Noemi (neutral): Then I resign, and you can't dive in me because I'm a private citizen.
Itsuki: I suppose they'd move me to one of the others.
She had a piece of aubergine halfway to her mouth. It stayed there, and dripped on the raincoat, which was built for it.
Noemi (surprised): They would, wouldn't they?
Noemi (sad): And the Spanner would just fling the doors open. She'd have you in up to the neck on the first day.
Itsuki: Isn't that the idea?
Noemi (neutral): I withdraw my resignation. It was a cry for attention. What are you like with telephones?
Itsuki: I answer them.
Noemi (neutral): That can be trained out. If you're going to be on the island, I want you where I can see you. You're the producer.
Itsuki: What does a producer do?
Noemi (smile): We've never had one. I've always pictured a sort of worried lamp.
She gave me the tour without getting up, pointing with a foot.
Noemi (neutral): Red light means they can hear us. Telephone's double-four. Records go by number, one to three hundred. Ladder goes to the roof.
Noemi (neutral): That box is the Nanny. If nobody makes a sound for sixty seconds, she assumes I'm dead and plays the one about the lighthouse.
Itsuki: Has it ever happened?
Noemi (neutral): Caller, I have never been quiet for sixty seconds in my life. I talk in my sleep to keep the average up.
Itsuki: And the forty listeners? How do you know it's forty?
Noemi (neutral): I look out at half past twelve and count the lit windows. It was forty-one, but that turned out to be a fridge.
There was one shelf that the foot had gone past. It held a row of green logbooks, and beside them was a nail with nothing on it.
Itsuki: Is there a wage?
Noemi (smile): Three lies a night. Made fresh, just for you, on top of what I tell the public. Payable at closedown.
@choice
* [0] "Could I have it in money?"
  Noemi (neutral): The station's budget is a jar. Last year we spent it on a lid.
  Itsuki: Lies, then.
  Noemi (neutral): They hold their value better. Ask the Board.
* [+5] "Make it four."
  Noemi (surprised): Four? I'm not a factory.
  Itsuki: There's eighty-eight stairs. And the wasps.
  Noemi (laugh): Three, and an exaggeration on public holidays. That's my last word, and I've a sick mother to support.
  Itsuki: Does that one count?
  Noemi (smile): That one's a sample.
* [-2] "I'd sooner have one thing that's true."
  Noemi (neutral): The boiling point of nitrogen is very low.
  Itsuki: I meant about you.
  Noemi (neutral): I know you did. You want the Almanac for that sort of thing. Down the hill, white coat, you can't miss her, she's at right angles.
@end
She held out a sleeve. I shook it. There was a hand in there somewhere, a long way back, keeping still.
Noemi (neutral): Sit there. Not there, that's the cormorant's. Wear these. When I point at you, look as though it's going well.
@sfx radio-tune
The clock's hands closed like scissors. The red light came on, and she sat up.
I hadn't seen her do it before. It turned out that she had been saving it all day.
Noemi (smile): This is Slack Water. It's midnight, the Ring is holding, and I can hear you eating that.
Noemi (neutral): We have a producer tonight. He came with the aubergine. If you notice any improvement, ring in and we'll have it seen to.
Noemi (neutral): First, the ferries. There's one at nine and one at two. They're clean, they're punctual, and they go all the way to somewhere else.
She looked at me throughout the ferries.
Noemi (neutral): Postcards. Bad Knee writes, "Is it me or is the moon closer?" It's you, Bad Knee. You've moved your bed.
Noemi (neutral): Widow of the Parish asks how to get a husband out of a cardigan. She means the smell. Don't, Widow. Get another cardigan.
It went on like that for an hour. I did nothing at all, and came out of it as tired as if I'd been carrying her.
At one the red light went off, and she slid back down the two chairs like something going off a slipway.
Noemi (neutral): Wages. One, I have a twin in the navy. Two, this tower was grown from a cutting.
Noemi (sad): Three, it's nice to have the company.
I wrote them down on the stairs. I started a new page for it, and after some thought I left the heading blank.

== swim-test
@date 3 July
@bg quay noon
@music spoon-thief
@ambience sea
The swimming test was twenty-five metres. I would like to dwell on the first four, which were among the best I've ever done.
@sfx splash
Daigo (surprised): And he's gone for the underwater route! It's bold! It's, no, I'm being told that's just where he is.
Mr Goto, the examiner, got me out with a boathook, through the waistband, at the second attempt.
@hide daigo
When I had finished giving the harbour back, I noticed a pair of rubber boots at the very edge of the steps. The lowest step. The water was over the ankles.
Noemi (surprised): I was passing.
Itsuki: It's ten in the morning. You don't have a ten in the morning.
Noemi (neutral): I got one in specially. Have you failed? He's failed, hasn't he, Mr Goto? Really thoroughly?
Examiner: I've had better from a dropped bicycle.
Noemi (smile): Oh, what a shame. Oh, well. I'll help you pack.
She had a lifebelt over her shoulder, and seemed not to know. She wore it all the way up the high street.
@bg high-street sunset
@ambience cicadas
@music okinose-morning
She did help me pack. She was good at it. She rolled my socks, and sang, and at five she walked me down to the Institute to see it made official.
The results were in a glass case by the door. MANABE, D., 25 metres, passed.
@near swim
AMAGAI, I., 40 metres, passed.
@music off
@show noemi surprised
Itsuki: The harbour's only thirty across.
She read it with one finger on the glass. Then she looked behind the case, in case the real one had slipped down.
@farside swim sayo
  @bg chart-room day
  @show sayo neutral
  The chart room had a slatted blind, and Sayo had adjusted one slat.
  It had needed only a nought. She had practised on scrap paper, since Mr Goto closed his at the top with a small untidy knot.
  She had expected the false figure to look different from the others. It sat in its column like any of them. That was what made her feel ill.
  Twenty-five would have passed, and drawn no notice. But that meant altering the four, and he had worked so hard for the four.
  Below her, Amagai was measuring the harbour with his hands. That was within expectations.
  Urabe was not. Urabe had come down the street almost skipping, and now stood as though someone had handed her a telegram.
  @show sayo sad
  Sayo had costed this carefully. One examiner, embarrassed. One Director, thwarted. One diver, retained. There had been no line for Urabe.
  She took out the grey book and found a clean page. It was seven years since she had had occasion to write that name.
  Under Amount she put a question mark, the first in the volume. Then she closed the slat.
  @bg high-street sunset
@end
Itsuki: Somebody's made a mistake.
Noemi (neutral): No. No, that was me. I hexed the examiner.
@music slack-water
Itsuki: You hexed him.
Noemi (neutral): With a herring and some of his hair. It makes a man see things ten times the size. His wife asked for it originally, for the garden.
Itsuki: You rolled my socks. Why would you hex him so that I passed?
Noemi (sad): I had the herring the wrong way round.
Her finger was still on the glass. The tip had gone white.
@choice
* [+5] "It happens. They're confusing fish."
  Noemi (sad): They're the same at both ends, in a bad light.
  Itsuki: Anybody might have.
  Noemi (neutral): Thank you. I shan't practise again. I'm going to hand in my hat.
  She took the finger off the glass, and wiped the mark away with her cuff.
* [-2] "You didn't do this. You wanted me to fail."
  Noemi (smile): What a thing to say to a witch.
  Itsuki: You were singing.
  Noemi (neutral): It was a dirge. They're quicker here. You mustn't go about solving people in the street, Caller, it blocks the tram.
* [0] "I'd better go in and tell them it's wrong."
  I did go in. The woman at the desk said that results went to the Board at five, and could be appealed by the candidate in October.
  Noemi (neutral): Did you say you'd sunk?
  Itsuki: She said a lot of people feel that way after an exam.
* [+5 far swim lend] Leave a caramel on the case, for whoever it was.
  I had one in my pocket. I don't know why I thought that the person would be someone who needed it. I stood it on top of the frame.
  Itsuki: In case the herring had help.
  Noemi (surprised): You're leaving an offering. For a clerical error.
  Itsuki: It's a very neat nought. I think it cost somebody something.
  Noemi (smile): You don't want to know who? You're just going to feed it and walk away?
  She looked at me as though I had turned out to speak a little of her language. When we passed again at dusk, there was only the wrapper, folded in four.
@end
@sfx door
Hatori (angry): To whom it may concern. Forty metres.
Itsuki: I'm as surprised as you are, sir.
Hatori (neutral): That is not possible. Item. The cradles are due for descaling. Item. So is the pool. There can be no paired dives before Tuesday night.
Itsuki: What happens on Tuesday night?
Hatori (sad): The Board's deadline. And I run out of things to descale.
He and Noemi looked at each other for a moment, like two people who have been pushing the same door from the same side.
@hide hatori
Noemi (neutral): Four days. That's eight ferries.
Itsuki: I'll have to unpack.
Noemi (neutral): Leave the socks. They're nicer like that anyway.

== the-polite-town
@date 4 July
@bg radio-booth moon
@music slack-water
@ambience hum
By Saturday I had found out what a producer does. He goes through the postbag and takes out the fish.
People paid for requests in kind. They signed with made-up names, on an island where everyone knew everyone's handwriting, and nobody ever let on.
Noemi (neutral): Three piles. Funny, sad, and drains.
Itsuki: This one's a sad one about a drain.
Noemi (smile): Top of the show.
Itsuki: And this one's typed. It's signed Decimal Point.
Noemi (surprised): Give it here. Don't bend it. Don't read it, I like to be ambushed.
She put that one under her thigh. Then she got out a school exercise book with a skull on the cover, drawn by someone who had never seen one.
Noemi (neutral): We need a new serial. We've just finished The Haunted Colander, and there's a feeling that it was thin.
@sfx radio-tune
@music the-quiet
Noemi (neutral): Twenty past twelve. Put the big light off, Okinose, it's time for the ghost story. This one's called The Polite Town.
Noemi (neutral): Once there was a town with lovely manners. And one day a ghost got off the boat.
Noemi (neutral): He didn't know. That's quite usual. He had a little bag, and he'd brought a jumper.
Noemi (neutral): Well, everyone could see straight away. You could read the timetable through him. But it's not the sort of thing you can say to a person.
Noemi (smile): So they said, "Good morning." And he said, "Good morning, can I buy a bun?" And the baker thought, oh no, it'll go right through him.
Noemi (neutral): But he gave him the bun. And when it fell on the floor, the baker said, "They all do that," and dropped one himself.
Noemi (neutral): By evening the whole town was dropping its buns. They walked into doors, so he wouldn't feel odd about the way he went through them.
Noemi (sad): And the ghost thought, what a strange, clumsy, friendly place. I think I'll stay.
Noemi (neutral): More on Tuesday, if we're spared.
@sfx telephone
The telephone hadn't rung once in three nights. I knocked it off the desk and answered it on the floor.
Itsuki: Slack Water, producer speaking.
Listener: Put her on. No, don't. Tell her that's sailing very close. She'll know. Tell her some of us have gone to a lot of trouble.
Itsuki: Who shall I say?
Listener: Nobody! A well-wisher! Are you eating?
Itsuki: Mrs Nagi?
Listener: NO.
It rang five more times. One was a man who only breathed, reproachfully. Noemi put on a long record and took her headphones off.
@music slack-water
Noemi (smile): Six. The Colander never got six.
Itsuki: They didn't seem to like it.
Noemi (neutral): They're a very literal audience. They worry about the waste of buns. Well? You're the producer. Produce a note.
@choice
* [-2] "It's about me, isn't it? What aren't they saying?"
  Noemi (neutral): Everyone thinks it's about them. A woman wrote in sure she was the colander.
  Itsuki: He's brought a jumper.
  Noemi (neutral): I'll make it a cardigan.
  She found the place in the exercise book and changed it, pressing hard, and didn't ask for any more notes.
* [0] "It's not very frightening."
  Noemi (neutral): No. It's the slow kind. You'll be doing up your shoe in about six weeks.
  Itsuki: Could there be a chain?
  Noemi (neutral): I'll see what's in the jar.
* [+5] "Who sweeps up the buns?"
  Noemi (surprised): What?
  Itsuki: Every night, after he's gone to bed. There must be somebody who goes round with a broom so it can all start again.
  She looked at the exercise book as if it had been talking to me behind her back.
  Noemi (sad): There's a girl who does it. She's not a main part.
  Itsuki: I'd like to hear more about her.
  Noemi (blush): You'll get what you're given. She has a squint.
@end
The record was about a man who loved a dredger. It had nine verses, and while it ran she did the log.
She took down the last of the green books, and wrote one line, in a stiff upright hand nothing like the one on my postcard.
I read it over her arm. "4 July. Wind SW 2. Ring holding. Nothing to report."
The line above said the same, with a different wind. So did the page before.
Itsuki: Is that your writing?
Noemi (neutral): It's the log's writing. It was like that when I got it.
Itsuki: Who had it before?
Noemi (neutral): My grandfather. He's popped out.
She blotted it, and put it back beside the nail.
Noemi (neutral): Now then. Six minutes of dredger left. Wet your lips.
Itsuki: Sorry?
Noemi (neutral): It's in your contract. All staff must be able to whistle the closedown, in case I'm taken ill. It's only eight bars.
@sfx whistle
It was the tune I'd heard the first night. Close to, it had a little hitch in the fifth bar, like a step that's higher than the rest.
Noemi (neutral): Tongue behind the bottom teeth. Think of a small, cold coin.
@sfx whistle-fail
A postcard stirred on the wall.
Noemi (neutral): Smaller coin.
@sfx whistle-fail
Itsuki: I did tell you. I had a teacher who said it was the shape of my head.
Noemi (sad): There's nothing wrong with the shape of your head.
Noemi (neutral): We'll do five minutes a night. It's in there somewhere. It's probably just gone down the back.
My wages that night were that she had once been struck by lightning and enjoyed it, that eels can count, and that she wasn't in any hurry.

== the-round
@date 6 July
@bg high-street noon
@music okinose-morning
@ambience cicadas
On Monday the wreck in Mrs Oda's yard had turned into a bicycle. It had oil on it and air in it, and no bell. I made it Odd Thing thirty.
Noemi, told of this, said it was probably moulting season, and that the station now had a vehicle.
Noemi (neutral): Monday's the round. We collect from the ones who can't get to the postbox. Go gently, I'm asleep.
She rode on the luggage rack, side-saddle, with her forehead against my spine. The raincoat filled with wind and took a third off our speed.
Noemi (neutral): Left at the smell. Stop at the green door. Don't accept a chair.
Mr Hirano was eighty-four, and was mending a net in a prefab with no view of the sea. He had his card ready in his hatband.
Hirano: Number sixty-one, twice, for a friend. And who's this, that I've never seen?
Itsuki: Itsuki Amagai. I'm the producer.
Hirano: Are you, now. Are you. And both legs the same length, and everything.
Itsuki: So far.
Hirano: Have a chair.
It was fifty minutes before we got away. He told me nothing whatever, at length, holding my wrist.
@sfx tram-bell
We did nine doors. At each of them Noemi took the card and then did something else, absent-mindedly, on the way out.
She turned a gas ring off. She read a woman the small print on her pills, in the voice of a racing tipster. She changed a battery and blamed the old one on spies.
Itsuki: You're a sort of district nurse.
Noemi (angry): Take that back. I'm in entertainment.
Itsuki: You knew that her tap was dripping before we went in.
Noemi (neutral): She's mentioned rain in three cards running. It hasn't rained. People never tell you the thing, Caller, they tell you what's next to it.
The last stop was the post office, where the rest of the bag was waiting, in order of interest.
Postmistress: Two from Bad Knee, he's low. One from the Widow. There's a lovely Decimal Point, I had to sit down.
Itsuki: Do you read all of them?
Postmistress: It's called sorting. Now, you'll want your strips for tomorrow. One each. Pink, green, yellow or blue?
They were for the Star Festival: slips of paper with a loop of thread, to write a wish on and hang on the shrine's bamboo.
Noemi (neutral): Not for me. I had a wish once and it went septic.
Postmistress: You say that every year.
Noemi (neutral): I'll take some of that white, though. For labels.
Outside, Mr Tamura had seen us coming and was already turning the handle.
@if ice_lemon
  Tamura: Lemon, wasn't it? I've been practising thinking of you as lemon.
@elif ice_melon
  Tamura: Melon, up the one side. I've not had to think about it at all. From last week, I mean.
@elif ice_plain
  Tamura: Plain again? I can't answer for what's at the bottom. It's an old machine.
@else
  Tamura: I've done you a melon. It slipped.
@end
Itsuki: I'm paying for this one. It's Monday.
Tamura: It's Wednesday somewhere.
We ate on the tram stop bench. Noemi had hers with no syrup and a pinch of salt, and said that it was how the cormorants did it.
Across the road, Koharu Isobe came out of the ironmonger's just as Sayo Tokiwa was going in. There was a brief, correct dance.
Koharu (neutral): Tokiwa.
Sayo (neutral): Isobe.
@hide koharu
@hide sayo
Noemi had stopped with the spoon in her mouth. She watched one of them up the street and then the other down it.
Itsuki: Were you at school together?
Noemi (neutral): Same bench, six years. I'm told we were inseparable.
Itsuki: You're told?
Noemi (neutral): Well, it turned out we weren't. It's like those tables that are really two tables. You take the cloth off and there's nothing holding them.
Itsuki: What was the cloth?
@sfx spoon
@show pinch smile
A claw came up between the slats of the bench, and her spoon left her mouth with a pop.
Noemi (surprised): I was using that to not answer with.
Pinch (smile): Click.
@hide pinch
I got out my strip of paper and a pen, and tried it on my knee. It's hard to want something in a space four centimetres wide.
@choice
* [set c1_wish_whistle] Wish to be able to whistle.
  It seemed to matter to the management. I wrote it small, and she read it anyway, upside down.
  Noemi (sad): You don't want to waste it on that.
  Itsuki: It's in my contract.
  Noemi (neutral): The stars don't do mouths. It's mostly exams and fishing.
* [set c1_wish_listener] Wish for a forty-first listener.
  I put, in brackets, NOT A FRIDGE.
  Noemi (smile): Ambition. I knew it'd be like this. Next you'll want us to be audible in the rain.
  Itsuki: One more window. It isn't much.
  Noemi (neutral): I wouldn't know what to say to them. I've only just got used to the forty.
@end
She rode home facing backwards, so as to see where we'd been. At the foot of the hill she said something into the wind.
Itsuki: What?
Noemi (neutral): I said there's a two o'clock tomorrow. You'd be on the mainland by six. You'd miss the festival, but it's going to drizzle.
Itsuki: And I'd miss the dive.
Noemi (neutral): Oh, is that tomorrow?

== the-wish
@date 7 July
@bg shrine-hill festival
@weather drizzle
@music off
@ambience rain
She was right about the drizzle. It was the kind that doesn't fall so much as loiter.
Slack Water was recording the festival, and I'd been told to bring the cable at half past six. I have a horror of being late with cable. I came at twenty-five past five.
The lanterns were lit already, against the gloom. The stalls were under tarpaulins. A dozen tall bamboos had been lashed along the path, still nearly bare.
I went round behind the water basin to look for a socket, and was on my knees there when I heard boots on the steps.
I'd have called out. But they were hurrying, and I had never known them to hurry, so I thought it must be someone else.
@music low-quarter
@cg wish
She picked the last bamboo, the one furthest from the lanterns. She looked left and right. She pushed her sleeves back, and I saw her hands for the first time.
They were small, with bitten nails, and they were holding a strip of white paper.
It's a simple knot. Children do it. She had three tries.
I thought that it was the rain on her face, and then I remembered what kind of rain it was.
She cried without any noise at all. Her mouth was a little open, and she breathed carefully round it, well back, as you would near a live microphone.
There was nobody to tell about it. No listeners. It was the only time I had seen her do something without a commentary.
When the knot held, she flattened the paper between her palms and kept it there, and bent her head until it touched her thumbs.
Then she wiped her nose on seven years of oilskin, put her hood up, and went down the back way.
@cg off
I stayed where I was until my knees had soaked through. I'd like to say that I considered not reading it.
@sfx paper
It was in square capitals, ruled, like no one's writing on earth.
LET HIM GO HOME BEFORE THE TIDE.
@reveal wish
There was no name on it. There didn't need to be. Noemi had written it, and it had made her cry so hard that she couldn't tie a bow.
I've been not wanted before. I've been picked last for things, and once not picked, when the numbers were odd. I know what it looks like.
It doesn't look like that.
I got out the notebook, and turned to Odd Things, and held the pen over it while the page went soft.
Then I put it away again, and went and found the socket.

== the-festival
@bg shrine-hill festival
@weather drizzle
@music okinose-morning
@ambience crowd
By seven the whole town had come up the hill under umbrellas, and the bamboos were bent double with what it wanted.
Noemi arrived at ten past, yawning, with a pillow crease on her cheek. I think she had made it with a ruler.
Noemi (neutral): I've just this minute woken up. Have I missed anything? Have you been here long?
Itsuki: I've been doing the cable.
Noemi (smile): It's beautiful, Caller. It goes all the way along.
I carried the recorder, on a strap. She went in front with the microphone, in a sock.
@sfx tape-click
Noemi (smile): Good evening from the Star Festival, where once a year two lovers cross the Milky Way to meet, weather permitting. It doesn't.
Noemi (neutral): That's nine years running. I think by now it's an arrangement. Here's a member of the public. What have you wished for, member?
Daigo (laugh): Well, Noemi, it's been a big week for the lad, he's got two dives tonight back to back, and he's simply asked to be spared.
Noemi (neutral): Any word on the keels?
Daigo (sad): One's given me a list of things not to touch. The other's given me a reading list.
@hide daigo
Noemi (neutral): Let's see what the town's after. "A bigger boat." "A smaller boat." Those two should meet.
Noemi (neutral): "To pass maths." "For Kenta to notice me." "For Yui to stop staring at me, Kenta."
Noemi (smile): "That the Board be visited with understanding." No name, but it's got a reference number.
Hatori (neutral): No comment.
@hide hatori
Oda (angry): Is that thing on? He's out in the wet with no hat. Put that on your wireless.
Noemi (neutral): What's your wish, Mrs Oda?
Oda (sad): I had it last Wednesday. I've come to ask for it to be taken back.
Oda (angry): It was about the boiler.
@hide oda
We worked our way along. I had been hoping the tape would run out before the last bamboo, and I'd been walking slower to help it.
But there was a knot of people there already, not talking. They opened up when they saw me, and then tried to close again.
@music the-quiet
Koharu (angry): Who puts a thing like that on a tree? If you've got a problem with someone you tell them. You throw something.
Sayo (neutral): It does not specify which tide. There are two a day.
Koharu (neutral): It's you, Mainland, in case you're wondering. Nobody'd waste paper on Manabe.
@hide koharu
@hide sayo
Noemi leaned in and read it with her eyebrows up, moving her lips. It was a wonderful performance. She even got a word wrong and went back.
Noemi (surprised): Well! A poison pen, listeners. At our little festival.
Noemi (neutral): Square capitals. White paper. I'd say a tall man, with a limp, recently returned from the tropics. Let's get a reaction from the victim.
The sock came round and stopped under my chin. It was trembling very slightly, and the needle on the recorder was picking it up.
Noemi (neutral): Caller. Have you any message for whoever wrote this?
@choice
* [0] "No comment at this time."
  Noemi (neutral): He's been spending too long with the Director.
  Itsuki: There are no further items.
  Noemi (neutral): A dignified response. We'll put some sobbing on it afterwards.
* [+5] "It says 'home'. That was nicely put."
  Noemi (surprised): Nicely put?
  Itsuki: They could have said "away". It's shorter, when you're ruling every letter. I think the tall man's worried about me.
  Itsuki: So I'd like to tell him I'm sorry, I'm staying, and I hope his leg gets better.
  The needle lay down flat. It stayed there for four or five seconds.
  Noemi (sad): I'm sure he'll be very annoyed to hear that.
* [-2] "I think they should say it to my face."
  I looked straight at her while I said it. I'm not proud of that.
  Noemi (smile): Fighting talk! Come forward, tall man. Come and be looked at like that.
  Noemi (neutral): No? No. I don't suppose he would.
  She took the microphone back and held it in both sleeves.
@end
Priest: I can take it down, if it's giving offence. We do get the odd one. Last year somebody cursed a dentist.
Itsuki: What happens to them if they stay up?
Priest: They're burned at dawn, and go to heaven, and are dealt with in rotation.
Itsuki: Leave it. Somebody went to a lot of trouble over the knot.
I hadn't meant to say that. But she had turned away to record some rain, and I thought I'd got away with it.
@if c1_wish_whistle
  I hung mine on the same branch. If heaven could only manage one of them, I thought it might go for the whistling, as the smaller job.
@elif c1_wish_listener
  I hung mine on the same branch: one more listener, one less producer. Heaven could work out the staffing.
@else
  I hung mine on the same branch, blank. It seemed rude to argue.
@end
@music slack-water
Afterwards we sat under the eaves of the shrine office and shared a grilled squid that had been forced on me.
Noemi (neutral): Do you know why it's called slack water?
Itsuki: Because of the presenter?
Noemi (smile): It's the bit between tides. It's finished coming in and it hasn't started going out. About twenty minutes. Nothing's being taken anywhere.
Noemi (neutral): Grandpa used to take his boots off for it. He said it was the only time the sea wasn't up to something.
Itsuki: And then it turns.
Noemi (neutral): Well, yes, if you're going to read to the end of things.
Down in the town the Institute had all its lights on. At half past nine we saw a small orange figure march in at the door, and a tall one trail after it.
Noemi (sad): Caller, what's your best memory? From being little. Quick, don't choose.
Itsuki: There's one where I've got my head stuck in some railings.
Noemi (surprised): That's the best?
Itsuki: I look so interested. And there's one with a kite, and one where I'm asleep in a wheelbarrow. I've got about two hundred. I go through them at night.
Noemi (neutral): Have you ever written them down?
Itsuki: Why would I? They're not going anywhere.
She gave me the rest of the squid.

== first-dive
@bg sounder-hall lit
@music the-quiet
@ambience hum
By eleven the floor of the hall was covered in wet footprints, and Daigo was lying on a bench with a biscuit on his chest, too tired to lift it.
Hatori (neutral): Third pair. The reading required is tomorrow's high water. You will take it and leave. You will not browse.
Hatori (neutral): Miss Urabe, the coat.
Noemi (neutral): It's waterproof.
Hatori (sad): So you have always said.
@hide hatori
She lay down in the next cradle, raincoat and boots and all. It spread out round her on the water like a fried egg.
The technician did my clip. The rings began to turn. Forty centimetres crept into my ears, and my heart started trying the doors.
Noemi (neutral): Caller. House rules. Stay in your seat. Don't talk to the driver.
Noemi (sad): And if you see anybody waiting at a stop, don't ring the bell. Whatever they look like. However wet they are.
Her voice was as sleepy as ever. But the water between the cradles was covered in tiny rings, and they were coming from her side.
@choice
* [-2] "There's nothing to be scared of. I'll be careful."
  Noemi (neutral): That's what it'll say on the bench they put up to you.
  Itsuki: I only meant—
  Noemi (sad): You don't know what to be careful of. It's like being reassured by an egg.
* [+5] "Could I have an advance on my wages?"
  Noemi (surprised): Now?
  Itsuki: I'm at about an eight. I could use something to think about.
  Noemi (neutral): The sea's only ankle deep. It's all done with perspective. Whales are the size of a loaf.
  Itsuki: Go on.
  Noemi (smile): Sailors know, but they like the sympathy.
  By the time she had got to how submarines were faked, the water had gone smooth on both sides.
* [0] "What if I need the toilet?"
  Noemi (neutral): You should have gone before you were a mind.
  Technician: Everyone asks. It's never come up.
  It didn't help either of us, but it passed four seconds.
@end
@hide all
@sfx dive
@bg black
@ambience underwater
@synchro
  I went down through the warm dark with my eyes shut, until something hard and slatted came up and met the backs of my legs.
  @sfx tram-bell
  It was a seat. Somebody rang a bell twice, and we moved off.
@depth 1
  @bg sea-tram shallows
  @music shallows
  It was the Okinose tram, with its lamps lit, running across the open sea at night. The rails lay just under the surface and threw up a neat wave on each side.
  Noemi (smile): Fares, please. Any more fares. Hello, you're new, have you come far?
  She had a conductor's cap on over the hood, and a ticket machine on a strap.
  Itsuki: I was told you were mostly corridors.
  Noemi (neutral): It's a corridor with wheels on. Single or single?
  Every seat was taken. There was a cormorant in a shawl. There was a girl in naval uniform with Noemi's face, and a man from Lisbon.
  Itsuki: These are your lies.
  Noemi (smile): They've got season tickets. Budge up, eels.
  The eels budged up, counting under their breath.
  It was warm, and it smelled of wet wool, and everybody was talking at once. I'd been underwater for two minutes and I was having a nice time.
  The advertisements over the windows were all for ferries.
  Itsuki: Where does it go?
  Noemi (neutral): Round. It's a very popular route.
  I noticed that the blinds were down on the left-hand side. Every so often the tram would begin to slow, by itself, as trams do.
  Then she'd reach up without looking and give the cord two tugs, and all the lies would burst out singing, and we would pick up speed again.
  Itsuki: Was that a stop?
  Noemi (smile): That was a buoy.
  Itsuki: It had a bench.
  Noemi (neutral): They get tired.
  The fourth time, she was a bit late with the cord. The doors sighed open a hand's width and shut again. Something blew in, like a leaf, and stuck to her coat.
  She put her palm over it. All the passengers looked tactfully at their feet, or what they had.
  Noemi (sad): This is you, Caller. Mind the ocean.
  She wound the handle of the machine and tore me off a ticket. It was warm, and had tomorrow's tide on it.
@depth 2
  @bg sea-tram shelf
  @music shelf
  It was the Okinose tram, running over open sea, and the sea had got in. Green water slid up and down the aisle at the height of my shins.
  It was the last run of the night. There were sweet papers on the seats, and a cormorant's shawl, but everyone had gone home.
  Noemi was at the far end with her cap off and her boots up, counting the takings. They were all postcards.
  Noemi (surprised): You're not meant to be on this one. This is the one that goes back to the depot.
  Itsuki: I just sat down.
  Noemi (neutral): There was a lovely one in front, with singing. I'd laid on eels.
  She said it without any tune in it. I realised that this must be her voice, and that the other was something she put on to go out.
  Itsuki: Shall I get off?
  Noemi (sad): It's the middle of the sea. Stay there. Don't look left.
  I looked left. I think anyone would have.
  There was a tram stop standing in the water, with a lamp and a bench. A child was waiting at it, with his back to the rails.
  We went by without slowing. A minute later there was another stop, and another child. This one had a kite.
  Itsuki: Why do they face the wrong way?
  Noemi (neutral): It's just how they were taken.
  Itsuki: How many are there?
  Noemi (sad): They weren't there at all until you got in. It's been a lovely clear line for years.
  She had the bell cord wound twice round her fist. At each lamp the tram leaned toward the stop like a dog, and she hauled it on.
  The cord had cut a red line across her knuckles, and we had been going for three minutes.
  Itsuki: I could take a turn at that.
  Noemi (surprised): You? You're the last person.
  She'd looked round to say it. The brakes sighed, the doors opened a crack, and something small came in out of the night and went into her pocket.
  Noemi (tearful): Oh, you stupid, stupid tram.
  She tore off a ticket and held it out behind her, with her face to the glass. It had tomorrow's tide on it.
@depth 3
  @bg sea-tram trench
  @music trench
  The tram had no lights. It stood on the open sea with its pole off the wire, and the stars went down on every side, as far below as above.
  I had never heard such quiet. It took me a moment to work out what was missing from it.
  She was sitting on the floor between the seats. The raincoat came down past her feet. It was the same size as ever, so she must have been smaller.
  Itsuki: Noemi?
  @show noemi sad
  She shook her head, and pointed at her throat, and then all round, at the dark. There was nobody to say it to. Down here she didn't have any listeners.
  I sat on the floor across from her. The tram rocked a little.
  On the window above her someone had been writing with a finger, in square capitals, over and over. LET HIM GO HOME. LET HIM GO HOME.
  It was on every pane. She had been practising.
  But glass keeps what was there before. When I breathed out, the mist spread up the nearest window, and an older line came through underneath.
  It was in round, sloping, ordinary writing. It said, LET HIM COME BACK, WHOEVER HE IS.
  I breathed on the next one. It was there too, lower down. On the next it was lower still, at the height of a child of eleven.
  @show noemi surprised
  She was staring at it. I don't believe that she had known.
  Noemi (tearful): I didn't think they read them.
  It was barely a voice at all.
  Noemi (tearful): I only put it the once. It was years ago. They're supposed to be dealt with in rotation.
  Itsuki: I came because of a letter. It wasn't you.
  Noemi (sad): You won't keep this, will you? It's too far down. It'll go like a dream.
  Itsuki: I expect so.
  Noemi (sad): Then I'm glad. That's all. I dropped the cup because I was glad, and it's the worst thing I could possibly be.
  At the front, the door of the driver's cab was shut, with a line of yellow light beneath it. She saw me notice, and moved her foot a little, to be in the way.
  I stayed where I was. After a time a ticket came sliding down the aisle, with tomorrow's tide on it, and something small blew in behind it and hid in her coat.
@end
@sfx splash
@bg sounder-hall lit
@music off
@ambience hum
Itsuki: One point seven two metres at nine minutes past ten.
Technician: To the centimetre? Manabe gave us "quite high".
Somebody handed me a biscuit at last. Hatori shone a torch in both my eyes and asked me my father's name, and seemed hardly able to bear it when I knew.
Noemi was sitting up in her cradle, with water pouring out of her pockets. Keels wake up blank and hungry, I'd been told. The sea goes straight out of them.
She didn't look blank. She had one hand pressed flat to her chest, and she was trying with her whole face not to laugh.
Noemi (laugh): Butter. They had to use butter.
Itsuki: Who did?
@show noemi surprised
Then it went out of her, all at once, and I have never seen anybody look so frightened of having been happy.
Noemi (neutral): Nobody. It's a sea thing. Come on, we're on in half an hour.

== closedown
@bg radio-booth night
@music slack-water
@ambience rain
She did the show with her hair dripping on the faders. It was a good one. She played the festival tape, and left my bit in.
Noemi (neutral): And so to The Polite Town, where the ghost has taken a room.
Noemi (neutral): His landlady's gone round and turned all the mirrors to the wall. She's told him it's the fashion.
Noemi (neutral): He's got a little job, too. He's very good at it. It's going through things.
Noemi (sad): Only, each time he goes through, a bit of him stays on the other side. Just a thread. Like a jumper on a fence.
Noemi (neutral): He doesn't feel it. And everybody thinks, somebody really ought to mention that. And they all look at each other, and say what a mild night it is.
Noemi (smile): Sleep well! Here's the shipping forecast. After that it's Really Though, our serious discussion programme.
She read the forecast so slowly that it ended on the stroke of one.
Noemi (neutral): And we're out of time. Apologies to Really Though. The Ring is holding. Good night.
The red light died. She did the log. We had our five minutes of small cold coins, and I blew a moth off the desk.
She had a stack of blank postcards by her elbow, and while I coiled the cable she wrote on one, for a good while, with her arm curled round it.
It went into a shoebox under the hammock. It made the sound of a thing landing in an empty box.
Itsuki: Who's that to?
Noemi (neutral): The gas board. Do you want paying or not?
I got out the notebook.
Noemi (neutral): One. I can hold my breath for a fortnight.
Noemi (neutral): Two. I've no idea who wrote that wish, but he sounds like a pig.
Itsuki: Two.
@music nineteen-minutes
Noemi (sad): Three. When you were seven you put your head through the railings outside a school, to see if it was the same on the other side.
Noemi (sad): You were there for two hours. You weren't upset. You asked people to bring you things to look at.
Noemi (smile): In the end the dinner lady did your ears with butter, and you came out like a cork, and a cat followed you about for the rest of the day.
Itsuki: That's much better than your usual ones.
Noemi (neutral): Do you like it?
Itsuki: It's got a cat. It's not very like me, though. I've never had my head stuck in anything.
She shut her eyes.
Noemi (sad): No. Well. It's a lie.
Noemi (neutral): Write it down properly, will you? Put in the butter. I'd like you to have it.
I put in the butter.
@hide noemi
@bg itsuki-room night
@ambience crickets
It had cleared by the time I got home. Somewhere over the boiler flue the two lovers were presumably looking at their watches.
I lay down, and went to pick a memory to fall asleep to. I had the kite, and the wheelbarrow.
I had a feeling that there'd been another I was fond of. I'd mentioned it to someone, quite recently, over a squid.
@music off
It would come to me.
