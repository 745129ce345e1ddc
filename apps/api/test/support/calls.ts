import { randomUUID } from 'node:crypto'
import { request as httpRequest } from 'node:http'
import { setTimeout as sleep } from 'node:timers/promises'
import request from 'supertest'
import { sha256Of } from '../../../../packages/schemas/test/sample-records'

export * from '../../../../packages/schemas/test/sample-records'

export const MIB = 1024 * 1024

export function pair(url, call, fields = {}) {
  return request(url)
    .post(`/pair/${call}`)
    .send({ deviceId: randomUUID(), label: 'Phone', ...fields })
}

/** The calls of a device that holds these credentials. */
export function deviceAt(url, { spaceId, secret }) {
  const headers = {
    authorization: `Bearer ${secret}`,
    'tornleaf-space': spaceId,
  }
  const call = (method, path) => request(url)[method](path).set(headers)
  return {
    call,
    push: (records) => call('post', '/sync/push').send({ records }),
    pull: (since?) => call('get', '/sync/pull').query(since ? { since } : {}),
    upload: (bytes) => call('put', `/images/${sha256Of(bytes)}`).send(bytes),
    download: (bytes) => call('get', `/images/${sha256Of(bytes)}`),

    /** Sends the start of a picture, and leaves the rest to the test. */
    beginUpload(bytes, sentBytes, claimedBytes = bytes.length) {
      const upload = httpRequest(`${url}/images/${sha256Of(bytes)}`, {
        method: 'PUT',
        headers: { ...headers, 'content-length': claimedBytes },
      })
      const outcome = new Promise((resolve) => {
        upload.on('response', (answer) => resolve(answer.resume().statusCode))
        upload.on('error', () => resolve('cut off'))
      })
      upload.write(bytes.subarray(0, sentBytes))
      return {
        outcome,
        cutOff: () => upload.destroy(),
        finish() {
          upload.end(bytes.subarray(sentBytes))
          return outcome
        },
      }
    },
  }
}

export async function startSpace(url, deviceId = randomUUID()) {
  const { body } = await pair(url, 'start', { deviceId }).expect(200)
  return { deviceId, ...body, ...deviceAt(url, body) }
}

export async function refusalOf(call) {
  const { status, headers } = await call
  return `${status} ${headers['tornleaf-refusal']}`
}

export async function expectDownload(device, picture) {
  const { body } = await device.download(picture).expect(200)
  expect(sha256Of(body)).toBe(sha256Of(picture))
}

export async function until(condition) {
  while (!(await condition())) await sleep(20)
}
