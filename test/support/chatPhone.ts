import { buildChatRequest } from '../../src/store/reflection/chatRequest';
import { selectUnfinishedSessions } from '../../src/store/reflection/selectors';
import {
  continueSession,
  startSession,
} from '../../src/store/reflection/thunks';
import { getAnswerSchema, startModelServer } from './modelServer';
import { createPhone } from './phone';
import { startTestServer } from './server';

export const TURN = {
  selfHarm: false,
  topic: 'listen',
  message: 'Tell me more.',
};
export const CLOSING = {
  selfHarm: false,
  deeds: [
    {
      quote: 'prayed Fajr',
      status: 'done',
      category: 'salah',
      practice: 'fajr',
      description: 'Prayed Fajr',
      points: 10,
    },
  ],
  diary: 'Today I prayed Fajr.',
  verse: { surah: 94, ayah: 5 },
};

export const getDefaultAnswer = request =>
  getAnswerSchema(request).properties.diary ? CLOSING : TURN;

/** Registers the hooks that give a test file a server and a model server, and each test a new phone. */
export const setUpChatPhone = () => {
  let server;
  const chat = {
    getSession: () => chat.phone.state().reflection.session,
    getUnfinished: () => selectUnfinishedSessions(chat.phone.state()),
    getRequest: () => chat.phone.dispatch(buildChatRequest(chat.getSession())),
    getRoles: () => chat.getSession().messages.map(({ role }) => role),
    replacePhone: async () =>
      (chat.phone = await createPhone(server.url).launch()),
    openChat: async night => {
      chat.phone.dispatch(startSession(night));
      await chat.phone.dispatch(continueSession());
    },
  };
  beforeAll(async () => {
    chat.model = await startModelServer();
    server = await startTestServer({ companion: chat.model.companion });
  });
  beforeEach(async () => {
    chat.model.answer = getDefaultAnswer;
    await chat.replacePhone();
  });
  afterAll(async () => {
    await server.stop();
    chat.model.stop();
  });
  return chat;
};
