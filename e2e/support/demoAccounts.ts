import accounts from '../../dev/accounts.json'

const [rep, manager, admin, newRep] = accounts

/** `newRep` works in another territory and has no doctors. */
export const DEMO_ACCOUNTS = { rep: rep!, manager: manager!, admin: admin!, newRep: newRep! }
