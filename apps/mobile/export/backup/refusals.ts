import { UserError } from '@/lib/errors'

const CHOOSE = 'Choose a file with a name like deck-backup-2025-03-14.zip.'
const OTHER_COPY = 'Try another copy, or an earlier backup.'

const CAUSES = {
  unreadable:
    'This file could not be read. If it is kept online, download it to this device first.',
  empty: 'This file is empty. Download or copy it again.',
  notAZip: `This is not a zip file, so it is not a Tornleaf backup. ${CHOOSE}`,
  cutOff:
    'This file is cut off, or damaged at its end. Download or copy it again.',
  otherZip: `This zip is not a Tornleaf backup. ${CHOOSE}`,
  zipInZip:
    'This zip has another zip inside it. Unzip it once, then choose the backup that comes out.',
  severalBackups:
    'This zip holds more than one backup. Zip each folder by itself, and restore them one at a time.',
  password:
    'This zip is locked with a password. Unzip it, then zip it again without one.',
  compression:
    'This zip is compressed in a way that Tornleaf cannot read. Unzip it, then zip it again with ordinary compression or none.',
  newerFormat:
    'This backup was made by a newer version of Tornleaf. Update the app, then restore it.',
  recordsTooLarge: `The list of cards and notes in this backup unpacks to over 200 MB, the most that Tornleaf reads. ${OTHER_COPY}`,
  recordsPastTheirSize: `The list of cards and notes in this backup unpacks to more than its stated size. ${OTHER_COPY}`,
  recordsDamaged: `The list of cards and notes in this backup (deck.json) is damaged. ${OTHER_COPY}`,
  recordsNotUtf8:
    'The list of cards and notes in this backup (deck.json) was saved in another text encoding. Save it as UTF-8, or use the backup as Tornleaf made it.',
  pictureTooLarge: `A picture in this backup unpacks to over 100 MB, the most that one picture can be. ${OTHER_COPY}`,
}

/** A file that is turned away before anything is written. */
export class Refusal extends UserError {
  constructor(cause: keyof typeof CAUSES, detail?: string) {
    super(
      [CAUSES[cause], detail, 'Your deck has not been changed.']
        .filter(Boolean)
        .join(' '),
    )
  }
}
