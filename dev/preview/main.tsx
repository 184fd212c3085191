// Declare no component here: Fast Refresh would run this module again and launch the app twice.
import './device/airplaneMode'
import './device/testInterface'
import './fonts.css'
import './views/views.css'
import { createRoot } from 'react-dom/client'
import { followRootFontSize } from './device/followRootFontSize'
import { launchApp } from './device/launchApp'
import { Preview } from './Preview'

followRootFontSize()
createRoot(document.getElementById('root')!).render(<Preview />)
void launchApp()
