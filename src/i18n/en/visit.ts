export const visit = {
  stamp: 'Stamp: {{title}}, {{date}}',
  verifiedStamp: 'Stamp: {{title}}, {{date}}, confirmed by location',
  photo: 'Your photo',
  photoUnavailable: 'The photo will load when you are online',
};
