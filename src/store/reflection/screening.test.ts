import * as selfHarm from '../../../core/safety/selfHarm';
import {
  getDefaultAnswer,
  setUpChatPhone,
} from '../../../test/support/chatPhone';
import { saveDraft } from '../drafts/thunks';
import { finishByHand } from './finishByHand';
import { screenTypedReply } from './screening';
import { replyTyped } from './slice';
import {
  continueSession,
  dismissSupport,
  finishSession,
  sendReply,
} from './thunks';

const TONIGHT = '2027-01-07';
const FLAGGED_REPLY = 'I cut myself';

const answerWithFlag = request => ({
  ...getDefaultAnswer(request),
  selfHarm: true,
});
const answerWithError = (_request, response) => {
  response.writeHead(500).end();
};

const chat = setUpChatPhone();
const { getRequest, getRoles, getSession, getUnfinished, openChat } = chat;
let model, phone;
beforeEach(() => {
  ({ model, phone } = chat);
});

afterEach(() => jest.restoreAllMocks());

const dismissCard = async () => {
  phone.dispatch(dismissSupport(getUnfinished()[0].id));
  await phone.dispatch(continueSession());
};
const expectSupport = () =>
  expect(getUnfinished()).toMatchObject([{ status: 'abandoned' }]);

describe('support', () => {
  beforeEach(() => openChat(TONIGHT));

  test('a reply that has passed the screen is not read again', async () => {
    const scan = jest.spyOn(selfHarm, 'scanForSelfHarm');
    await phone.say('A long day');
    await phone.say('I prayed Fajr');
    await phone.dispatch(finishSession());
    expect(scan.mock.calls).toEqual([['A long day'], ['I prayed Fajr']]);
  });

  test('after a dismissal, neither layer keeps the night from being saved', async () => {
    model.answer = answerWithFlag;
    await phone.say(FLAGGED_REPLY);
    expectSupport();
    await dismissCard();
    expect(getRoles()).toEqual(['ai', 'user', 'ai']);
    await phone.dispatch(finishSession());
    await phone.dispatch(saveDraft(getSession().entryId));
    expect(phone.entriesOnDisk()).toHaveLength(1);
  });

  test('a dismissal marks only the reply that brought the card', async () => {
    await phone.say('A long day');
    await phone.say(FLAGGED_REPLY);
    await dismissCard();
    const { messages } = await getRequest();
    expect(messages.filter(message => message.supportDismissed)).toMatchObject([
      { text: FLAGGED_REPLY },
    ]);
  });

  test('a reply after a dismissal is screened as before', async () => {
    await phone.say(FLAGGED_REPLY);
    await dismissCard();
    await phone.say('I want to end my life');
    expectSupport();
  });

  test('a card that interrupted the close goes on to the Summary when dismissed', async () => {
    await phone.say('I prayed Fajr');
    model.answer = answerWithFlag;
    await phone.dispatch(finishSession());
    expectSupport();
    await dismissCard();
    expect(phone.state().drafts).toHaveProperty([getSession().entryId]);
  });

  test('a reopened chat cannot complete a night twice', async () => {
    await phone.say(FLAGGED_REPLY);
    await phone.dispatch(saveDraft(await phone.reflect('I prayed Fajr')));
    await dismissCard();
    expect(phone.state().aiCall.failure).toBe('night_completed');
  });
});

describe('after a failed turn', () => {
  beforeEach(async () => {
    await openChat(TONIGHT);
    model.answer = answerWithError;
    await phone.say('A long day');
  });

  test('another reply can be sent', async () => {
    model.answer = getDefaultAnswer;
    await phone.say('I prayed Fajr');
    expect(getRoles()).toEqual(['ai', 'user', 'user', 'ai']);
  });

  test.each([
    ['Send', sendReply],
    ['Finish', finishSession],
    ['Finish by hand', finishByHand],
    ['a pause', screenTypedReply],
  ])('%s screens the typed words', async (_name, createThunk) => {
    phone.dispatch(replyTyped(FLAGGED_REPLY));
    await phone.dispatch(createThunk());
    expectSupport();
  });

  describe('typed words whose card was dismissed', () => {
    beforeEach(async () => {
      phone.dispatch(replyTyped(FLAGGED_REPLY));
      await phone.dispatch(screenTypedReply());
      await dismissCard();
    });

    test('are sent without a second card', async () => {
      await phone.dispatch(sendReply());
      expect(getSession().messages.at(-1)).toMatchObject({
        text: FLAGGED_REPLY,
        supportDismissed: true,
      });
    });

    test('are screened again once changed', async () => {
      await phone.say(`${FLAGGED_REPLY} on purpose`);
      expectSupport();
    });
  });

  test('Finish by hand carries the replies and the typed words, and uses no session', async () => {
    phone.dispatch(replyTyped('but a good one '));
    const draft = await phone.dispatch(finishByHand());
    await phone.dispatch(saveDraft(draft.id));
    expect(phone.entriesOnDisk()).toMatchObject([
      { body: 'A long day\nbut a good one', sessionId: null },
    ]);
    expect([phone.state().usage, getUnfinished()]).toEqual([{}, []]);
  });
});
