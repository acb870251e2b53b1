export const collection = {
  more: 'More',
  less: 'Less',
  start: 'Start',
  continue: 'Continue',
  readAgain: 'Read again',
  unlock: 'Unlock with Premium',
  chapterComplete: 'Complete',
  chapterLabel: 'Chapter {{numeral}}, {{title}}, {{visited}} of {{total}} visited',
  textUnavailable: 'Connect to load this story.',
};
