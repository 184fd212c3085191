// The real sheet opens and closes only after layout events, which Jest does not emit.
import { useImperativeHandle, useState } from 'react'

export {
  FlatList as BottomSheetFlatList,
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
} from 'react-native'

export function BottomSheetModalProvider({ children }) {
  return children
}

export function BottomSheetModal({ ref, children }) {
  const [isPresented, setIsPresented] = useState(false)
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }))
  return isPresented && children
}
