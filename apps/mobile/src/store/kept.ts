import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Instant } from '@urjapath/domain/time';
import { signedOut } from './auth';
import { byteSize } from './persisted';

/** Personal answers are forgotten at sign-out. */
export type Keep = 'public' | 'personal';

/** Each kind has its own room, so that browsing stations never pushes out a booking's code. */
export const KEPT_BYTES = 500_000;
const MAX_ANSWER_BYTES = KEPT_BYTES / 3;

interface KeptAnswer {
  key: string;
  keep: Keep;
  data: unknown;
  updatedAt: Instant;
}

/** Newest first. */
const initialState: { answers: (KeptAnswer & { bytes: number })[] } = { answers: [] };

/** The last answers of live documents and queries, for a start with no connection. */
export const keptSlice = createSlice({
  name: 'kept',
  initialState,
  reducers: {
    answerKept(state, { payload }: PayloadAction<KeptAnswer>) {
      const bytes = byteSize(JSON.stringify(payload));
      if (bytes > MAX_ANSWER_BYTES) return;
      const others = state.answers.filter(({ key }) => key !== payload.key);
      const used = { public: 0, personal: 0 };
      state.answers = [{ ...payload, bytes }, ...others].filter((answer) => {
        used[answer.keep] += answer.bytes;
        return used[answer.keep] <= KEPT_BYTES;
      });
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (state) => {
      state.answers = state.answers.filter(({ keep }) => keep === 'public');
    }),
});

export const { answerKept } = keptSlice.actions;
