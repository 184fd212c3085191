/** Renders the images, PDFs and video of the demo content from their HTML sources. */
import { execFileSync } from 'node:child_process'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { pathToFileURL } from 'node:url'
import { chromium, type Browser } from '@playwright/test'
import { findChromium } from '../../e2e/support/browser'
import manifest from './tensora-core-story/manifest.json'

const STAGE_SIZE = { width: 1024, height: 768 }
const THUMBNAIL_SCALE = 0.75
const IMAGE_SCALE = 2
const FRAMES_PER_SECOND = 24
const VIDEO_DURATION_SECONDS = 14.4

const resolvePath = (...segments: string[]) => path.join(__dirname, ...segments)

async function openSource(browser: Browser, sourcePath: string, deviceScaleFactor = 1) {
  const page = await browser.newPage({ viewport: STAGE_SIZE, deviceScaleFactor })
  await page.goto(pathToFileURL(resolvePath(sourcePath)).href)
  await page.evaluate('document.fonts.ready')
  return page
}

async function renderThumbnails(browser: Browser) {
  for (const { file, thumbnail } of manifest.slides) {
    const page = await openSource(browser, `tensora-core-story/${file}`, THUMBNAIL_SCALE)
    await page.screenshot({ path: resolvePath('tensora-core-story', thumbnail), quality: 90 })
  }
}

async function renderImages(browser: Browser, name: string, getOutputPath: (slideIndex: number) => string) {
  const page = await openSource(browser, `sources/${name}.html`, IMAGE_SCALE)
  for (const [offset, slide] of (await page.locator('.slide').all()).entries()) {
    await slide.screenshot({ path: resolvePath(getOutputPath(offset + 1)) })
  }
}

async function renderPdf(browser: Browser, name: string) {
  const page = await openSource(browser, `sources/${name}.html`)
  const { width, height } = (await page.locator('.slide').first().boundingBox())!
  await page.pdf({
    path: resolvePath(`${name}.pdf`),
    width,
    height,
    printBackground: true,
    outline: true,
    tagged: true,
  })
}

async function renderVideo(browser: Browser, name: string) {
  const page = await openSource(browser, `sources/${name}.html`)
  const frameDirectory = await mkdtemp(path.join(tmpdir(), 'callora-frames-'))
  for (let frameIndex = 0; frameIndex < VIDEO_DURATION_SECONDS * FRAMES_PER_SECOND; frameIndex++) {
    await page.evaluate(
      timeMs => {
        for (const animation of document.getAnimations()) {
          animation.pause()
          animation.currentTime = timeMs
        }
      },
      (frameIndex * 1000) / FRAMES_PER_SECOND,
    )
    await page.screenshot({ path: path.join(frameDirectory, `${frameIndex}.png`) })
  }
  const encoderArguments = [frameDirectory, String(FRAMES_PER_SECOND), resolvePath(`${name}.mp4`)]
  execFileSync('poetry', ['run', 'python', '-m', 'dev.encode_video', ...encoderArguments], {
    cwd: resolvePath('../../server'),
  })
  await rm(frameDirectory, { recursive: true })
}

async function renderContent() {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-lcd-text', '--font-render-hinting=none'],
  })
  await renderThumbnails(browser)
  for (const name of ['glycora-heart-patients', 'pulmera-core-story']) {
    await renderImages(browser, name, slideIndex => `${name}/${slideIndex}.png`)
  }
  await renderImages(browser, 'falls-in-the-elderly', () => 'falls-in-the-elderly.png')
  for (const name of ['glycora-dosing-guide', 'osteva-fracture-prevention', 'renal-outcomes-study']) {
    await renderPdf(browser, name)
  }
  await renderVideo(browser, 'inhaler-technique')
  await browser.close()
}

void renderContent()
