import { createImage, createPackage } from './collateralFiles'

const THUMBNAIL = createImage(4).bytes

const THEME = `
  body { margin: 0; font: 36px sans-serif; color: white }
  #stage { width: 1024px; height: 768px; box-sizing: border-box; padding: 64px; background: #7a1633 }
  a, button { display: inline-block; margin: 8px; padding: 24px 36px; border: 0; border-radius: 48px;
    font: inherit; color: #7a1633; background: white; text-decoration: none }`

/** Each defines `send(request)`. Replies arrive in the global `onReply`, whose number is 7. */
export const TRANSPORT_SCRIPTS = {
  'the message handler': 'const send = message => webkit.messageHandlers.veeva.postMessage({ message })',
  'a raw URL': 'const send = request => { document.location = request }',
  'a percent-encoded URL': `const send = request => {
    document.location = 'veeva:' + encodeURIComponent(request.replace('veeva:', ''))
  }`,
  'a link': "const send = href => Object.assign(document.createElement('a'), { href }).click()",
  'parent.postMessage': `
    const send = request => parent.postMessage(request.replace(/callback\\(onReply\\)|onReply\\(result\\)/, 7), '*')
    addEventListener('message', ({ data }) => {
      const { callback, ...result } = JSON.parse(data)
      if (callback === 7) onReply(result)
    })`,
}

/** Defines `readField` and `saveRecord`, which resolve to the reply. */
export const createClientScript = (transportScript = TRANSPORT_SCRIPTS['the message handler']) => `
  ${transportScript}
  const sendRequest = request => new Promise(resolve => { window.onReply = resolve; send(request) })
  const readField = name => sendRequest('veeva:getDataForObjectV2(Account),fieldName(' + name + '),onReply(result)')
  const saveRecord = values =>
    sendRequest('veeva:saveObjectV2(Call_Clickstream_vod__c),value(' + JSON.stringify(values) + '),callback(onReply)')`

const createPage = (sharedPath: string, body: string) => `<!doctype html>
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <link rel="stylesheet" href="${sharedPath}/css/theme.css"><script src="${sharedPath}/client.js"></script>
  <main id="stage">${body}</main>`

/** `bodies` maps each slide's name to its markup. Slides are in natural order. */
export function createVaultDeck(bodies: Record<string, string>, transportScript?: string) {
  const slideEntries = Object.entries(bodies).flatMap(([name, body]) => [
    [`${name}/index.html`, createPage('../shared', body)],
    [`${name}/thumb.png`, THUMBNAIL],
  ])
  return createPackage({
    ...Object.fromEntries(slideEntries),
    'shared/css/theme.css': THEME,
    'shared/client.js': createClientScript(transportScript),
  })
}

const createLegacyZip = (name: string, body: string) =>
  createPackage({
    [`${name}/${name}.html`]: createPage('./shared/tensora', body),
    [`${name}/${name}-thumb.png`]: THUMBNAIL,
    [`${name}/${name}-full.png`]: THUMBNAIL,
  }).bytes

export function createOceDeck(bodies: Record<string, string>) {
  const slideEntries = Object.entries(bodies).flatMap(([name, body], offset) => [
    [`0${offset + 1}_${name}.html`, createPage('.', body)],
    [`0${offset + 1}_thumbnail.jpg`, THUMBNAIL],
  ])
  return createPackage({ ...Object.fromEntries(slideEntries), 'css/theme.css': THEME, 'client.js': '' })
}

/** `sequences` maps the name of each inner zip to the argument of `createOceDeck`. */
export function createOceSequences(sequences: Record<string, Record<string, string>>) {
  const entries = Object.entries(sequences).map(([id, bodies]) => [`${id}.zip`, createOceDeck(bodies).bytes])
  return createPackage(Object.fromEntries(entries))
}

const SHARED_ZIP = createPackage({ 'css/theme.css': THEME, 'client.js': createClientScript() }).bytes
const VEEVA_INTRO = '<h1>Tensora</h1><a href="veeva:gotoSlide(study.zip, tensora_2027)">Continue</a>'
const STUDY = '<h1>Study</h1>'

/** In each deck, "Continue" on the first of three slides leads to the last, whose heading is "Study". */
export const DECKS_BY_LAYOUT = {
  Vault: createVaultDeck({ intro: VEEVA_INTRO, safety: '', study: STUDY }),
  'legacy zip of zips': createPackage({
    'loader.csv': 'Type,slide.filename\nSlide,welcome.zip\nSlide,safety.zip\nSlide,study.zip',
    'welcome.zip': createLegacyZip('welcome', VEEVA_INTRO),
    'safety.zip': createLegacyZip('safety', ''),
    'study.zip': createLegacyZip('study', STUDY),
    'shared.zip': SHARED_ZIP,
  }),
  mixed: createPackage({
    'index.html': 'A stray page',
    'intro/index.html': createPage('../shared', '<a href="../study/study.html">Continue</a>'),
    'safety/image.png': THUMBNAIL,
    'study.zip': createLegacyZip('study', STUDY),
    'shared.zip': SHARED_ZIP,
  }),
  OCE: createOceDeck({
    intro: `<button onclick="CLMPlayer.gotoSlide(null, '03_study.html', 'swipeleft')">Continue</button>`,
    safety: '',
    study: STUDY,
  }),
  'OCE zip of sequences': createOceSequences({
    overview: { slide: `<button onclick="CLMPlayer.gotoSlide('study', '01_slide.html')">Continue</button>` },
    safety: { slide: '' },
    study: { slide: STUDY },
  }),
}

export const ROOT_SLIDE_DECK = createPackage({
  'index.html': createPage('../shared', STUDY),
  'thumb.png': THUMBNAIL,
  'shared.zip': SHARED_ZIP,
})

export const DECK_WITH_FINDINGS = createVaultDeck({
  intro: `<img src="images/morning-surge.png"><img src="../shared/images/logo.svg">
    <link rel="stylesheet" href="https://fonts.invalid/css2?family=Source+Sans+Pro:wght@400;600;700&display=swap">`,
  tensora_2027_efficacy_in_chronic_kidney_disease: `<img src="../shared/images/logo.svg">
    <video src="media/tensora_mechanism_of_action_final_v12_approved.mp4"></video>
    <button onclick="com.veeva.clm.launchApprovedEmail()">Email</button>
    <button onclick="com.veeva.clm.getDataForCurrentObject('Account', 'PersonEmail')">Address</button>`,
})
