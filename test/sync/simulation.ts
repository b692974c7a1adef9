import { addDays } from '@muhasabah/core';
import { seededRandom } from '../../dev/samples/diary';
import { signOut } from '../../src/store/account/leave';
import { getEntryKey } from '../../src/store/diary/keys';
import { dismissVersion } from '../../src/store/diary/thunks';
import { startByHand } from '../../src/store/drafts/byHand';
import { toDraft } from '../../src/store/drafts/rules';
import { draftDropped, draftOpened } from '../../src/store/drafts/slice';
import { deleteEntry } from '../../src/store/trash/thunks';
import { comparable } from '../support/entries';
import { createPhone } from '../support/phone';

const HOUR_MS = 3_600_000;

const textsOf = entries =>
  entries
    .flatMap(entry => [entry, ...entry.otherVersions].map(({ body }) => body))
    .filter(Boolean);

/** Three phones and two accounts, through a seeded run of edits and faults. */
export const simulate = async (seed, server, networks) => {
  const random = seededRandom(seed);
  const pick = items => items[Math.floor(random() * items.length)];
  const people = [`first-${seed}`, `second-${seed}`];
  const phones = networks.map(network =>
    Object.assign(createPhone(network.url), {
      network,
      savedDrafts: new Set(),
    }),
  );

  // Each saved text is unique. It may vanish only once a user has seen it and let it go.
  const saves = new Map();
  const letGo = new Set();
  const deletedIds = new Set();

  const withEntry = action => async phone => {
    const entry = pick(
      (await phone.diary())
        .filter(({ deleted }) => !deleted)
        .sort((a, b) => a.body.localeCompare(b.body)),
    );
    await (entry && action(phone, entry));
  };

  const save = async (phone, id = Object.keys(phone.state().drafts)[0]) => {
    const { drafts, account } = phone.state();
    if (id) {
      const text = `Text ${saves.size}`;
      saves.set(text, { id, userId: account.userId });
      letGo.add(drafts[id].body);
      phone.savedDrafts.add(id);
      await phone.saveAs(id, text);
    }
  };

  const beginEdit = (phone, entry) =>
    phone.dispatch(draftOpened(toDraft(entry)));

  const kill = async phone => {
    phone.fails = () => false;
    await phone.launch();
    // A draft can outlive its own save by a moment; its user would discard it.
    phone.savedDrafts.forEach(id => phone.dispatch(draftDropped(id)));
  };

  const write = async phone =>
    save(
      phone,
      (
        await phone.dispatch(
          startByHand(addDays('2027-01-07', -pick([0, 1, 2]))),
        )
      ).id,
    );
  const edit = withEntry((phone, entry) => {
    beginEdit(phone, entry);
    return save(phone, entry.id);
  });
  const signIn = phone => phone.signIn(server, pick(people));
  const leave = phone =>
    phone.state().account.userId && phone.dispatch(signOut());
  const sync = phone => phone.sync();

  const syncOn = mode => async phone => {
    phone.network.mode = mode;
    await sync(phone);
    phone.network.mode = 'online';
  };

  const syncInterruptedBy = action => async phone => {
    let interruption;
    phone.network.duringNextRequest(
      () => (interruption ??= Promise.resolve(action(phone))),
    );
    await sync(phone);
    await (interruption ??= Promise.resolve());
  };

  const killDuring = action => async phone => {
    let writesLeft = pick([0, 1, 2, 3, 5]);
    phone.fails = kind => kind === 'write' && writesLeft-- <= 0;
    await Promise.resolve(action(phone)).catch(() => {});
    await kill(phone);
  };

  const weighted = [
    [3, write],
    [7, edit],
    [2, withEntry(beginEdit)],
    [2, save],
    [8, sync],
    [1, syncOn('offline')],
    [3, syncOn('losesReplies')],
    [3, syncInterruptedBy(edit)],
    [1, syncInterruptedBy(signIn)],
    [3, phone => phone.signIn(server, people[0])],
    [1, signIn],
    [1, leave],
    [1, kill],
    [2, killDuring(sync)],
    [1, killDuring(signIn)],
    [1, killDuring(leave)],
    [
      2,
      phone =>
        (phone.now = new Date(
          Date.now() + pick([-48, -1, 0, 1, 48]) * HOUR_MS,
        )),
    ],
    [
      1,
      phone =>
        server.call('POST', '/auth/sign-out', {}, phone.state().account.token),
    ],
    [
      1,
      withEntry(
        (phone, entry) =>
          deletedIds.add(entry.id) &&
          phone.dispatch(deleteEntry(getEntryKey(entry))),
      ),
    ],
    [
      1,
      withEntry((phone, entry) => {
        const [version] = entry.otherVersions;
        return (
          version &&
          letGo.add(version.body) &&
          phone.dispatch(dismissVersion(getEntryKey(entry), version.id))
        );
      }),
    ],
  ];
  const actions = weighted.flatMap(([weight, action]) =>
    Array(weight).fill(action),
  );

  const expectOnlyOwnTexts = (entries, userId) =>
    expect(
      textsOf(entries).filter(
        text => ![null, userId].includes(saves.get(text).userId),
      ),
    ).toEqual([]);

  for (const phone of phones) {
    phone.network.forwardedFor = `2001:db8:${seed.toString(16)}::1`;
    await phone.launch();
    await write(phone);
    await (random() < 0.8 && phone.signIn(server, people[0]));
  }
  for (let step = 0; step < 60; step++) {
    const phone = pick(phones);
    await pick(actions)(phone);
    expectOnlyOwnTexts(await phone.diary(), phone.state().account.userId);
  }

  const onServer = [];
  for (const person of people) {
    await Promise.all(phones.map(phone => phone.signIn(server, person)));
    for (const phone of [...phones, ...phones]) {
      expect(await sync(phone)).toBe(true);
    }
    const { token, userId } = phones[0].state().account;
    const { entries } = (await server.call('GET', '/entries', undefined, token))
      .body;
    expectOnlyOwnTexts(entries, userId);
    for (const phone of phones) {
      expect(comparable(await phone.diary())).toEqual(comparable(entries));
      expect(phone.state().diary.pendingKeys).toEqual([]);
    }
    onServer.push(...entries);
  }

  expect(new Set(onServer.map(({ id }) => id)).size).toBe(onServer.length);
  const mustSurvive = [...saves]
    .filter(([text, { id }]) => !letGo.has(text) && !deletedIds.has(id))
    .map(([text]) => text);
  expect(textsOf(onServer)).toEqual(expect.arrayContaining(mustSurvive));
};
