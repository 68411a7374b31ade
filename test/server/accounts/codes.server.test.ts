import { randomUUID } from 'node:crypto';
import { accountPolicy, type Rate } from '@urjapath/domain/policy';
import { DAY, HOUR } from '@urjapath/domain/time';
import { spend } from '@urjapath/functions/core/limits';
import { Work } from '@urjapath/functions/core/work';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { startWorld, type World } from '../../support/world';

const { codeLifetime, resendWait } = accountPolicy;
const PHONE = '+919876543210';
let world: World;

beforeEach(async () => {
  world = await startWorld();
});
afterEach(() => world.close());

async function ask(phone = PHONE, typed = phone, address = '127.0.0.1', deviceKey?: string) {
  const attempt = randomUUID();
  const guest = world.caller({ ...world.guest().headers, 'x-forwarded-for': address });
  await guest.call('account.sendCode', { phone: typed, attempt, deviceKey, language: 'en' });
  return { phone: typed, attempt, deviceKey, code: world.sms.codesFor(phone)[0]! };
}

async function askLater() {
  world.clock.advance(resendWait);
  return ask();
}

type Answer = Awaited<ReturnType<typeof ask>>;
const signIn = (answer: Answer, id?: string) =>
  world.caller().call('account.signIn', answer, { id });
const wrong = (answer: Answer) => ({
  ...answer,
  code: answer.code === '000000' ? '000001' : '000000',
});
const outcomes = (calls: Promise<unknown>[]) =>
  Promise.all(
    calls.map((call) =>
      call.then(
        () => 'ok',
        (error) => error.code as string,
      ),
    ),
  );
const accountsOpened = async () => (await world.server.auth.listUsers()).users;

describe('a code', () => {
  test('opens one account for a number, however it is typed', async () => {
    await signIn(await ask());
    world.clock.advance(resendWait);
    const { token } = await signIn(await ask(PHONE, '०९८७६५ ४३२१०'));
    expect(await accountsOpened()).toMatchObject([{ phoneNumber: PHONE }]);
    const driver = await world.signIn(token);
    expect(await driver.call('purchase.adopt', {})).toEqual({ adopted: 0 });
  });

  test('works until its lifetime is up, and not after', async () => {
    const [early, late] = [await ask(), await ask('+919876500000')];
    world.clock.advance(codeLifetime - 1);
    await signIn(early);
    world.clock.advance(1);
    await expect(signIn(late)).rejects.toThrow('code_expired');
  });

  test('is replaced by a newer one', async () => {
    const [older, newer] = [await ask(), await askLater()];
    expect(await outcomes([signIn(older), signIn(newer)])).toEqual(['code_expired', 'ok']);
  });

  test('is stored nowhere, and nor are the number, the attempt or the token', async () => {
    const [used, waiting] = [await ask(), await ask('+919876500000')];
    const { token } = await signIn(used);
    const collections = await world.db.listCollections();
    const stored = JSON.stringify(await Promise.all(collections.map(({ id }) => world.list(id))));
    expect(stored).toContain('codeHash');
    expect(stored).not.toMatch(new RegExp(`\\b${waiting.code}\\b`));
    for (const secret of [token, waiting.attempt, waiting.phone])
      expect(stored).not.toContain(secret);
  });
});

describe('guesses', () => {
  test('the fifth may still be right', async () => {
    const answer = await ask();
    for (const count of [4, 3, 2, 1]) {
      await expect(signIn(wrong(answer))).rejects.toMatchObject({
        code: 'code_wrong',
        values: { count },
      });
    }
    await expect(signIn(answer)).resolves.toHaveProperty('token');
  });

  test('another phone can neither use the code nor use it up', async () => {
    const answer = await ask();
    const tries = Array.from({ length: 6 }, () => signIn({ ...answer, attempt: randomUUID() }));
    expect(new Set(await outcomes(tries))).toEqual(new Set(['code_expired']));
    await expect(signIn(answer)).resolves.toHaveProperty('token');
  });

  test('new codes do not renew a number’s guesses for the day', async () => {
    for (let round = 0; round < 5; round += 1) {
      const answer = await askLater();
      await outcomes(Array.from({ length: 5 }, () => signIn(wrong(answer))));
    }
    world.clock.advance(HOUR);
    await expect(signIn(await ask())).rejects.toThrow('code_limit');
  });
});

describe('sending', () => {
  test('a repeated request sends one message', async () => {
    const [guest, id] = [world.guest(), randomUUID()];
    const input = { phone: PHONE, attempt: randomUUID(), language: 'ta' } as const;
    const first = await guest.call('account.sendCode', input, { id });
    expect(await guest.call('account.sendCode', input, { id })).toEqual(first);
    expect(world.sms.codesFor(PHONE)).toHaveLength(1);
  });

  test('a number waits 30 seconds, and gets 5 codes an hour and 10 a day', async () => {
    await ask();
    world.clock.advance(resendWait - 1);
    await expect(ask()).rejects.toThrow('code_too_soon');
    for (const more of [4, 5, 0]) {
      for (let sent = 0; sent < more; sent += 1) await askLater();
      await expect(askLater()).rejects.toThrow('code_limit');
      world.clock.advance(HOUR);
    }
    expect(world.sms.codesFor(PHONE)).toHaveLength(10);
    expect(new Set(world.sms.codesFor(PHONE)).size).toBeGreaterThan(7);
    world.clock.advance(DAY);
    await ask();
  });

  test('one address that uses up a number’s codes does not lock its owner out', async () => {
    for (let sendCount = 0; sendCount < 5; sendCount += 1) await askLater();
    await expect(askLater()).rejects.toThrow('code_limit');
    await expect(signIn(await ask(PHONE, PHONE, '127.0.0.2'))).resolves.toHaveProperty('token');
  });

  const sharedLimits = [
    ...accountPolicy.sendsToNewNumbers.map((rate) => ['sms', rate] as const),
    ['sms from 127.0.0.1', accountPolicy.sendsPerAddress[0]] as const,
  ];

  function spendAllButOne(key: string, rate: Rate) {
    return Work.run(world.server, async (work) => {
      for (let sent = 1; sent < rate.count; sent += 1) await spend(work, key, rate);
    });
  }

  test.each(sharedLimits)(
    'the limit "%s" of %j does not stop an existing driver',
    async (key, rate) => {
      await world.driver({ phone: PHONE });
      await spendAllButOne(key, rate);
      await ask('+919876500000');
      await expect(signIn(await ask())).resolves.toHaveProperty('token');
    },
  );

  test('failed sends do not count toward a number’s limit', async () => {
    world.sms.faults.down = true;
    for (let attempt = 0; attempt < 11; attempt += 1)
      await expect(ask()).rejects.toThrow('sms_failed');
    world.sms.faults.down = false;
    await expect(signIn(await ask())).resolves.toHaveProperty('token');
  });

  test.each(sharedLimits)('the limit "%s" of %j stops new numbers', async (key, rate) => {
    await spendAllButOne(key, rate);
    await ask();
    await ask('+919876500000');
    expect(world.sms.codesFor('+919876500000')).toEqual([]);
  });

  /** The replies to a request for a code, and then to a wrong guess. */
  async function listReplies(phone: string) {
    const input = { phone, attempt: randomUUID(), language: 'en', code: '000000' } as const;
    const describeRefusal = ({ code, values }: any) => ({ code, values });
    return [
      await world.guest().call('account.sendCode', input).catch(describeRefusal),
      await world.guest().call('account.signIn', input).catch(describeRefusal),
    ];
  }

  test.each([
    ...sharedLimits,
    ['sms to accounts from 127.0.0.1', accountPolicy.sendsPerAddress[0]] as const,
  ])('the limit "%s" of %j does not reveal who has an account', async (key, rate) => {
    await world.driver({ phone: PHONE });
    await spendAllButOne(key, { ...rate, count: rate.count + 1 });
    expect(await listReplies('+919876500000')).toEqual(await listReplies(PHONE));
  });

  test('the reply says when sign-ups are paused', async () => {
    const [rate] = accountPolicy.sendsToNewNumbers;
    await spendAllButOne('sms', rate);
    const replies = [await listReplies('+919876500001'), await listReplies('+919876500002')];
    expect(replies.map(([reply]) => reply)).toMatchObject([
      { isSignUpPaused: false },
      { isSignUpPaused: true },
    ]);
  });

  test.each(['+14155550100', '5876543210', '98765'])('%s is refused', async (phone) => {
    await expect(ask(phone)).rejects.toMatchObject({ values: { field: 'phone' } });
  });

  test.each([
    ['down', 'sms_failed'],
    ['rejects', 'sms_rejected'],
  ] as const)('a channel that is %s gives %s, and can be retried at once', async (fault, code) => {
    world.sms.faults[fault] = true;
    await expect(ask()).rejects.toThrow(code);
    world.sms.faults[fault] = false;
    await expect(signIn(await ask())).resolves.toHaveProperty('token');
  });

  test('with no channel, only e-mail is offered', async () => {
    expect(await world.caller().call('account.methods', {})).toEqual({ phone: true });
    await world.close();
    world = await startWorld({ adapters: { sms: undefined } });
    expect(await world.caller().call('account.methods', {})).toEqual({ phone: false });
    await expect(ask()).rejects.toThrow('sms_unavailable');
  });
});

describe('a device that has signed in before', () => {
  const deviceKey = randomUUID();
  const requestOnDevice = (key = deviceKey) => ask(PHONE, PHONE, '127.0.0.1', key);

  beforeEach(async () => void (await signIn(await requestOnDevice())));

  async function exhaustNumberLimit() {
    for (let index = 1; index < accountPolicy.sendsPerNumber[0].count; index += 1) {
      await ask(PHONE, PHONE, `127.0.1.${index}`);
      world.clock.advance(resendWait);
    }
  }

  test('signs in after many addresses have used up the number’s codes', async () => {
    await exhaustNumberLimit();
    await expect(signIn(await requestOnDevice())).resolves.toHaveProperty('token');
  });

  test('cannot be imitated with another key', async () => {
    await exhaustNumberLimit();
    await expect(requestOnDevice(randomUUID())).rejects.toThrow('code_limit');
  });

  test('keeps its code when another caller requests one', async () => {
    const answer = await requestOnDevice();
    await askLater();
    await expect(signIn(answer)).resolves.toHaveProperty('token');
  });

  test('gets 5 codes an hour', async () => {
    for (let sendCount = 0; sendCount < 5; sendCount += 1) {
      await requestOnDevice();
      world.clock.advance(resendWait);
    }
    await expect(requestOnDevice()).rejects.toThrow('code_limit');
  });
});

describe('adding a phone to an e-mail account', () => {
  const byEmail = () => world.driver({ phone: null, email: 'driver@example.com' });

  test('needs the code, is safe to repeat, and the number then signs in to that account', async () => {
    const [driver, answer] = [await byEmail(), await ask()];
    await expect(driver.call('account.addPhone', wrong(answer))).rejects.toThrow('code_wrong');
    await driver.call('account.addPhone', answer);
    await driver.call('account.addPhone', answer);
    await signIn(await askLater());
    expect(await accountsOpened()).toMatchObject([{ uid: driver.userId, phoneNumber: PHONE }]);
  });

  test('never takes another account’s number, nor replaces its own', async () => {
    const [driver, owner] = [await byEmail(), await world.driver({ phone: PHONE })];
    await expect(driver.call('account.addPhone', await ask())).rejects.toThrow('phone_taken');
    await expect(owner.call('account.addPhone', await ask('+919876500000'))).rejects.toThrow(
      'wrong_state',
    );
  });
});
