import { useImperativeHandle } from 'react'
import { View } from 'react-native'

/** Returns a module whose default export is a view. Each method of its ref is also a static Jest mock. */
export function createViewMock(testID, methodNames = []) {
  const methods = Object.fromEntries(methodNames.map(name => [name, jest.fn()]))

  function ViewMock({ ref, ...props }) {
    useImperativeHandle(ref, () => methods)
    return <View testID={testID} {...props} />
  }

  return { __esModule: true, default: Object.assign(ViewMock, methods) }
}
