import './systemBars.css'
import moment from 'moment'
import { useEffect, useRef, useState } from 'react'
import { useStore } from 'zustand'
import { deviceStore, processStore } from '../device/deviceStore'
import { Glyph } from './Glyph'
import { NotificationCard } from './NotificationCard'

const REFRESH_INTERVAL_MS = 300

const formatCurrentTime = () => moment().format('H:mm')

/** The web build of the navigator ignores `statusBarStyle`, so the status bar reads the color behind it. */
function hasDarkBackground(element: Element): boolean {
  const { left, top, width } = element.getBoundingClientRect()
  const opaqueColor = document
    .elementsFromPoint(left + width / 2, top + 1)
    .map(layer => getComputedStyle(layer).backgroundColor)
    .find(color => color.startsWith('rgb('))
  const greenChannel = Number(opaqueColor?.split(',')[1])
  return greenChannel < 128
}

function AirplaneIcon() {
  return (
    <svg width={17} height={17} viewBox='0 0 20 20' fill='currentColor'>
      <path d='M18 8.6a1.4 1.4 0 0 1 0 2.8h-5L8.5 19H6.5l2.2-7.6H4.2L2.7 13.5H1L2 10 1 6.5h1.7l1.5 2.1h4.5L6.5 1h2L13 8.6z' />
    </svg>
  )
}

/** The status bar, the banner of a new notification and the home indicator. */
export function SystemBars({ statusBarHeight }: { statusBarHeight: number }) {
  const { connectionType, notifications } = useStore(deviceStore)
  const bannerNotification = useStore(processStore, state => state.lastNotification)
  const containerRef = useRef<HTMLDivElement>(null)
  const [time, setTime] = useState(formatCurrentTime)
  const [isOnDarkBackground, setIsOnDarkBackground] = useState(false)

  useEffect(() => {
    const timer = setInterval(() => {
      setTime(formatCurrentTime())
      setIsOnDarkBackground(containerRef.current !== null && hasDarkBackground(containerRef.current))
    }, REFRESH_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [])

  return (
    <div ref={containerRef} className='system-ui system-bars' data-dark={isOnDarkBackground}>
      {statusBarHeight > 0 && (
        <div className='status-bar' style={{ height: statusBarHeight }} aria-hidden>
          <time>{time}</time>
          {connectionType === 'none' && <AirplaneIcon />}
          {connectionType === 'cellular' && <span>4G</span>}
          {connectionType === 'wifi' && <Glyph name='wifi' />}
          <span className='battery' />
        </div>
      )}
      {bannerNotification && notifications.includes(bannerNotification) && (
        <NotificationCard key={bannerNotification.id} notification={bannerNotification} />
      )}
      <div className='home-indicator' />
    </div>
  )
}
