import { resolveLink } from './resolveLink'

const ID = '6f1c2d3e-0000-4000-8000-00000000abcd'

test.each([
  `callora://collateral/${ID}`,
  `callora://collateral/${ID}/?source=mail`,
  `Callora://Collateral/${ID.toUpperCase()}`,
])('%s opens the presenter', url => {
  expect(resolveLink(url, 'rep')).toEqual({ name: 'Presenter', params: { collateralId: ID } })
})

test.each(['rep', 'manager'])('a doctor link opens the doctor for the role %s', role => {
  expect(resolveLink(`callora://doctors/${ID}`, role)).toEqual({
    name: 'DoctorDetail',
    params: { doctorId: ID },
  })
})

test('a doctor link is refused for an admin', () => {
  expect(resolveLink(`callora://doctors/${ID}`, 'admin')).toEqual({
    name: 'LinkNotFound',
    params: { reason: 'forbidden' },
  })
})

test.each(['callora://collateral/', `callora://invoices/${ID}`, `other://collateral/${ID}`])(
  '%s is not found',
  url => {
    expect(resolveLink(url, 'rep')).toEqual({ name: 'LinkNotFound', params: { reason: 'unknown' } })
  },
)

test('the launch link opens no route', () => {
  expect(resolveLink('callora://home', 'rep')).toBeNull()
})
