import { createStore } from 'zustand'
import type { MapRegion } from '@/shared/services'
import { fitCamera, getVisibleRegion, interpolateCamera, type Camera, type Size } from './camera'

const ANIMATION_DURATION_MS = 300
const IDLE_DELAY_MS = 80

export interface Viewport {
  camera: Camera
  size: Size
}

interface CameraState {
  /** Null until the view has a size. */
  viewport: Viewport | null
  /** The visible region when the camera last stopped. */
  idleRegion: MapRegion | null
}

type CameraUpdate = (camera: Camera, size: Size) => Camera

export class CameraController {
  readonly store = createStore<CameraState>(() => ({ viewport: null, idleRegion: null }))
  private requestedRegion: MapRegion
  private animationFrameId = 0
  private idleTimerId = 0

  constructor(initialRegion: MapRegion) {
    this.requestedRegion = initialRegion
  }

  setSize(size: Size): void {
    const camera = this.store.getState().viewport?.camera ?? fitCamera(this.requestedRegion, size)
    this.store.setState({ viewport: { camera, size }, idleRegion: getVisibleRegion(camera, size) })
  }

  /** Interrupts a running animation. */
  moveCamera(update: CameraUpdate): void {
    const { viewport } = this.store.getState()
    if (!viewport) {
      return
    }
    const { size } = viewport
    const camera = update(viewport.camera, size)
    cancelAnimationFrame(this.animationFrameId)
    clearTimeout(this.idleTimerId)
    this.idleTimerId = window.setTimeout(
      () => this.store.setState({ idleRegion: getVisibleRegion(camera, size) }),
      IDLE_DELAY_MS,
    )
    this.store.setState({ viewport: { camera, size } })
  }

  animateCamera(update: CameraUpdate): void {
    const { viewport } = this.store.getState()
    if (!viewport) {
      return
    }
    const targetCamera = update(viewport.camera, viewport.size)
    const startTime = performance.now()
    const renderFrame = () => {
      const progress = Math.min(1, (performance.now() - startTime) / ANIMATION_DURATION_MS)
      this.moveCamera(() => interpolateCamera(viewport.camera, targetCamera, 1 - (1 - progress) ** 3))
      if (progress < 1) {
        this.animationFrameId = requestAnimationFrame(renderFrame)
      }
    }
    renderFrame()
  }

  animateToRegion(region: MapRegion): void {
    this.requestedRegion = region
    this.animateCamera((_, size) => fitCamera(region, size))
  }
}
