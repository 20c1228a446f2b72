// Renders the app icon, the splash image and the server's watermark from the mascot.
const fs = require("node:fs");
const { chromium } = require("@playwright/test");
const { launchOptions } = require("../chromium");

const readAsBase64 = (modulePath) => fs.readFileSync(require.resolve(modulePath), "base64");

const MASCOT = readAsBase64("../../assets/mascot/waving.svg");
const FONT = readAsBase64("@expo-google-fonts/caveat/700Bold/Caveat_700Bold.ttf");
const PAGE_STYLE = `
  @font-face { font-family: Caveat; src: url(data:font/ttf;base64,${FONT}) }
  body { margin: 0; height: 100vh; display: flex; align-items: center; justify-content: center }`;

function buildMascot(style) {
  return `<img src="data:image/svg+xml;base64,${MASCOT}" style="${style}">`;
}

const IMAGES = [
  {
    path: "assets/brand/icon.png",
    size: [1024, 1024],
    bodyStyle: "background: #F3D3D5",
    html: buildMascot("width: 84%; rotate: 8deg")
  },
  // Android masks an adaptive icon to its central 61%.
  {
    path: "assets/brand/adaptive-icon.png",
    size: [1024, 1024],
    html: buildMascot("width: 56%; rotate: 8deg")
  },
  { path: "assets/brand/splash.png", size: [640, 640], html: buildMascot("width: 100%") },
  // Android uses only the alpha channel of a notification icon.
  {
    path: "assets/brand/notification-icon.png",
    size: [96, 96],
    html: buildMascot("width: 100%; filter: brightness(0) invert(1)")
  },
  {
    path: "server/entries/assets/watermark.png",
    size: [620, 200],
    bodyStyle: "border-radius: 100px; font: 128px Caveat; color: #4A382F",
    html: `<div style="position: absolute; inset: 0; z-index: -1; border-radius: inherit;
      background: #FFFEFEE6"></div>${buildMascot("height: 80%")}Crayday&nbsp;`
  }
];

async function renderImages() {
  const browser = await chromium.launch(launchOptions);
  for (const { path, size, bodyStyle = "", html } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size[0], height: size[1] } });
    await page.setContent(
      `<!doctype html><style>${PAGE_STYLE}</style><body style="${bodyStyle}">${html}`
    );
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

renderImages();
