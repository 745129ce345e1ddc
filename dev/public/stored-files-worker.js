// Gives each file in the origin-private file system an address, as a phone's
// file:// does, so that image views can load it.
const PREFIX = '/stored-files/'

async function respondWithFile(pathname) {
  const names = pathname.slice(PREFIX.length).split('/').map(decodeURIComponent)
  const fileName = names.pop()
  try {
    let folder = await navigator.storage.getDirectory()
    for (const name of names) folder = await folder.getDirectoryHandle(name)
    const handle = await folder.getFileHandle(fileName)
    return new Response(await handle.getFile())
  } catch (error) {
    if (error.name !== 'NotFoundError') throw error
    return new Response(null, { status: 404 })
  }
}

self.addEventListener('install', (event) => {
  // Every other request passes the worker by, so it costs the app no time.
  event.addRoutes?.([
    { condition: { urlPattern: `${PREFIX}*` }, source: 'fetch-event' },
    { condition: { not: { urlPattern: `${PREFIX}*` } }, source: 'network' },
  ])
  self.skipWaiting()
})

self.addEventListener('message', (event) => {
  event.waitUntil(self.clients.claim())
})

self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url)
  if (pathname.startsWith(PREFIX)) event.respondWith(respondWithFile(pathname))
})
