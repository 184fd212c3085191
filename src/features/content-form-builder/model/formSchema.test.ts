import { formSchema, toFormField, toQuestion } from './formSchema'

function getErrorPaths(...fields) {
  const questions = fields.map(field => toQuestion({ kind: 'text', question: 'Why?', ...field }))
  return formSchema
    .safeParse({ title: 'Feedback', questions })
    .error?.issues.map(issue => issue.path.join('.'))
}

test('a blank question is invalid', () => {
  expect(getErrorPaths({ question: ' ' })).toEqual(['questions.0.question'])
})

test('a repeated question is invalid, ignoring surrounding spaces', () => {
  expect(getErrorPaths({ question: 'Why?' }, { question: ' Why? ' })).toEqual(['questions.1.question'])
})

test.each(['', 'Yes '])('"%s" is invalid after the option "Yes"', option => {
  expect(getErrorPaths({ kind: 'multipleChoice', options: ['Yes', option] })).toEqual([
    'questions.0.options.1.text',
  ])
})

test('a rating requires no options', () => {
  expect(getErrorPaths({ kind: 'rating' })).toBeUndefined()
})

test('the options of a former choice question are not sent', () => {
  expect(toFormField({ kind: 'text', question: 'Why?', options: [{ text: 'Yes' }] }).options).toEqual([])
})

test('an option over 200 characters is invalid', () => {
  expect(getErrorPaths({ kind: 'singleChoice', options: ['Yes', 'x'.repeat(201)] })).toEqual([
    'questions.0.options.1.text',
  ])
})
