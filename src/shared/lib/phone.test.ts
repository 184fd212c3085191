import { extractPhoneNumber } from './phone'

test.each([
  ['080 5550-0142', '08055500142'],
  ['(+91) 80 5550 0142 ext. 204', '+918055500142'],
  ['5550 0142, 5550 0143', '55500142'],
  ['ask at the desk', ''],
])('the phone number in %j is %j', (text, expected) => {
  expect(extractPhoneNumber(text)).toBe(expected)
})
