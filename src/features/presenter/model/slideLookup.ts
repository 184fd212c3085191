import type { ViewerSlide } from './viewer'

type SlideFile = Pick<ViewerSlide, 'file'>

const normalizeName = (name: string) => name.normalize('NFC').toLowerCase()

/** Returns the first slide in the top-level directory of `path`, if all slides there show the same file. */
function findDirectoryOwner<Slide extends SlideFile>(slides: Slide[], path: string): Slide | undefined {
  const prefix = `${path.split('/')[0]}/`
  const [firstSlide, ...otherSlides] = slides.filter(({ file }) => file.startsWith(prefix))
  return otherSlides.every(({ file }) => file === firstSlide?.file) ? firstSlide : undefined
}

/** Whether `slide` has a top-level directory to itself, as every Veeva slide has. */
export function isStandaloneSlide(slides: SlideFile[], slide: SlideFile): boolean {
  return findDirectoryOwner(slides, slide.file) !== undefined
}

/** Returns the slide that the page at `path` belongs to. */
export function findSlideByPage<Slide extends SlideFile>(slides: Slide[], path: string): Slide | undefined {
  return slides.find(({ file }) => file === path) ?? findDirectoryOwner(slides, path)
}

/** Returns the first slide whose file or directory is named `name`, ignoring letter case. */
export function findSlideByName<Slide extends SlideFile>(slides: Slide[], name: string): Slide | undefined {
  return slides.find(({ file }) => normalizeName(file).split('/').includes(normalizeName(name)))
}
