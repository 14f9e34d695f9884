/** Why a confirmed dose went back to the form (C7). */
const OUTDATED = {
  reviewTooOld: 'The calculation is over 5 minutes old.',
  typedGlucoseTooOld: 'The glucose you typed is over 15 minutes old.',
  glucoseChanged: 'Your glucose has changed.',
  mealChanged: 'What is logged for this meal has changed.',
  ratioHoursEnded: 'The hours of that carb ratio have ended.',
  settingsChanged: 'Your settings have changed.',
  activeInsulinChanged: 'Your active insulin has changed.',
};
export type OutdatedReason = keyof typeof OUTDATED;

export function describeOutdated(reason: OutdatedReason): string {
  return `${OUTDATED[reason]} Nothing was sent, so check the dose again.`;
}

export const REFUSALS = {
  noDose: 'Enter a dose.',
  noCarbs: 'Enter your carbs.',
  sameMealUnanswered: 'First answer whether this is the same meal.',
  notReviewed: 'Review the dose first.',
  notConfirmedTwice: 'This dose needs a second confirmation.',
  notUnlocked: 'The phone was not unlocked, so no insulin was given.',
};
