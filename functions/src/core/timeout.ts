/** Gives up on an outside service that hangs, so that it holds up no request or sweep. */
export async function answerWithin<Answer>(
  limit: number,
  service: string,
  answer: Promise<Answer>,
): Promise<Answer> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Error(`${service} did not answer`)), limit);
  });
  try {
    return await Promise.race([answer, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
