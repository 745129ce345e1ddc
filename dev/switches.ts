const address = new URL(location.href)

function take(name: string): string | undefined {
  const value = address.searchParams.get(name)
  address.searchParams.delete(name)
  return value ?? undefined
}

/** What the page's address asks of the dev entry. */
export const switches = {
  photos: take('photos'),
  camera: take('camera'),
  sample: take('sample'),
  readings: take('readings'),
  pictures: take('pictures'),
  seed: take('seed'),
}

// The app never sees them, and a reload does not apply them again.
history.replaceState(null, '', address)
