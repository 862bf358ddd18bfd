export const GENDERS = {
  female: 'Woman', male: 'Man', nonbinary: 'Nonbinary', undisclosed: 'Prefer not to say',
};

export const LEVELS = {
  new: 'New to golf',
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
  expert: 'Expert',
};
