import type { Greeting, GreetingId } from '../../../types/clip';
import { BIRTHDAY } from './birthday';
import { CONGRATULATIONS } from './congratulations';
import { DEAL } from './deal';
import { DRAMATIC } from './dramatic';
import { LOVE } from './love';
import { MORNING } from './morning';
import { SORRY } from './sorry';
import { THANKS } from './thanks';

/** In the order of their cards. */
export const GREETINGS: Record<GreetingId, Greeting> = {
  birthday: BIRTHDAY,
  congratulations: CONGRATULATIONS,
  love: LOVE,
  thanks: THANKS,
  sorry: SORRY,
  morning: MORNING,
  dramatic: DRAMATIC,
  deal: DEAL,
};

export const GREETING_IDS = Object.keys(GREETINGS) as GreetingId[];
