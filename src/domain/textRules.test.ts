import { assertValidText, findNoteError, findTitleError, findWorkDetailError } from './textRules';

test.each(['', '   ', '\u200F'])('requires a visible character in the title %j', (title) => {
  expect(findTitleError(title)).toEqual({ code: 'required' });
});

test.each(['a', '🎂', 'e\u0301'])('accepts a title of 80 times %s', (character) => {
  expect(findTitleError(character.repeat(80))).toBeNull();
});

test('rejects a title of 81 characters', () => {
  expect(findTitleError('a'.repeat(81))).toEqual({ code: 'tooLong', maxLength: 80, length: 81 });
});

test('rejects a note of 5,001 characters', () => {
  expect(findNoteError('a'.repeat(5001))).toEqual({ code: 'tooLong', maxLength: 5000, length: 5001 });
});

test.each([findTitleError, findNoteError, findWorkDetailError])('%p rejects a forbidden number', (rule) => {
  expect(rule('123 456 789')).toEqual({ code: 'forbiddenNumber' });
});

test.each(['', '37,5', '٣٧٫٥', '1 250,00 $', '514 555-0123'])('accepts the work detail %j', (detail) => {
  expect(findWorkDetailError(detail)).toBeNull();
});

test('rejects a work detail without a digit', () => {
  expect(findWorkDetailError('many')).toEqual({ code: 'numberExpected' });
});

test('leaves the text out of the error message', () => {
  expect(() => assertValidText('note', '123 456 789', findNoteError)).toThrow(
    /^note is invalid: forbiddenNumber$/,
  );
});
