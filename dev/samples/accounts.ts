export const SAMPLE_ACCOUNTS = {
  student: 'student@example.com',
  classmate: 'classmate@example.com',
};
export const SAMPLE_PASSWORD = 'squared-paper';
