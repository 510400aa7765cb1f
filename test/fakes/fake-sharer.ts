import type { Sharer } from '../../src/domain/ports.ts';

export interface FakeSharer extends Sharer {
  outcome: Awaited<ReturnType<Sharer['shareText']>>;
  sharedTexts: string[];
}

export function createFakeSharer(): FakeSharer {
  const sharer: FakeSharer = {
    outcome: 'shared',
    sharedTexts: [],
    async shareText(text) {
      sharer.sharedTexts.push(text);
      return sharer.outcome;
    },
  };
  return sharer;
}
