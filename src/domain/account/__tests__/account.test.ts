import { signInSchema, signUpSchema } from '../credentials';
import { selectLanguageTag, selectLocale } from '../locale';

it('normalizes an email address and leaves the password unchanged', () => {
  expect(signInSchema.parse({ email: ' Wearer＠Example。com ', password: ' Ａb ' })).toEqual({
    email: 'wearer@example.com',
    password: ' Ａb ',
  });
});

it('rejects a new password of 7 characters', () => {
  expect(signUpSchema.safeParse({ email: 'a@example.com', password: '1234567' }).success).toBe(
    false,
  );
});

it('selects the first supported language of the phone', () => {
  expect(selectLocale(['fr-FR', 'es-MX', 'en-US'])).toBe('es');
});

it('selects English when the phone has no supported language', () => {
  expect(selectLocale(['fr-FR'])).toBe('en');
});

it("formats with the phone's region for the selected language", () => {
  expect(selectLanguageTag('es', ['en-US', 'es-MX'])).toBe('es-MX');
});
