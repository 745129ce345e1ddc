import { nth } from './random'

const words = (list: string) => list.trim().split(/,\s+/)

const FIRST_NAMES = words(`
  Night Gardener, The Quiet One, Sun Dog, Deep Water, Mère Soleil, Long Road Home,
  Morning Fire, Sunday Table, Grandmother’s Hands, The One Who Waits by the Door,
  Corazón, Inner Critic, Søster Måne, Threshold, Wild Patience, Half-Light`)

const QUALITIES = words(`
  Amber, Ancient, Barefoot, Blue, Brave, Burning, Careful, Dancing, Distant, Dreaming,
  Early, Faithful, Fierce, Gentle, Golden, Green, Hidden, Hungry, Laughing, Listening,
  Little, Lost, Midnight, Naïve, Northern, Open, Patient, Playful, Restless, Rising,
  Salt, Secret, Silver, Sleeping, Stubborn, Summer, Tender, Unruly, Wandering, Winter, Wise`)

const FIGURES = words(`
  Bear, Bridge, Child, Crone, Crow, Daughter, Doorway, Ember, Ferryman, Fool, Forest, Fox,
  Garden, Guardian, Harbour, Healer, Hermit, Heron, Horse, Keeper, Lantern, Messenger,
  Mirror, Moon, Mother, Mountain, Orchard, Owl, Pilgrim, Queen, River, Seed, Sister, Storm,
  Sun, Teacher, Tide, Weaver, Whale, Witness`)

/** No two indexes give the same name: the lists' lengths share no factor, and later rounds are numbered. */
export function cardName(index: number, seed: number): string {
  if (index < FIRST_NAMES.length) return nth(FIRST_NAMES, index)
  const step = (index + seed) * 17
  const name = `${nth(QUALITIES, step)} ${nth(FIGURES, step)}`
  const round = Math.floor(index / (QUALITIES.length * FIGURES.length))
  return round === 0 ? name : `${name} ${round + 1}`
}

export const STATEMENTS = [
  'I am one who tends what grows in the dark.',
  'I am one who runs ahead and keeps looking back for you.',
  'I am one who warms the stones before you wake.',
  'I am one who burns what is finished, so that there is room.',
  'I am one who remembers how it was done, and will show you slowly.',
  'I am one who is in no hurry.',
  'I am one who says the true thing, kindly.',
]

export const NOTES = [
  'Leave it alone for a week. It is not stuck, it is rooting.',
  'The yellow band came from a seed catalogue that my mother kept.',
  'I did not like this card when I made it. Today it feels like a friend.',
  'It says: you already know, and you are asking so that you can wait.',
  'Made at the kitchen table, the evening of the first snow.',
  'Rest first. The rest of it will keep.',
  'I noticed the small stars for the first time.',
  'Call her. It does not have to be a long conversation.',
  'Something here about beginning again without starting over.',
]

export const QUESTIONS = [
  'What needs my attention this winter?',
  'What am I ready to put down?',
  'Who can help me with the move?',
  'What would make this week gentler?',
  'Where is my energy going?',
  'What do I not want to hear?',
  'How do I begin the new work?',
]

export const OVERALL_NOTES = [
  'All four say the same thing in different voices: slow down.',
  'Two want to go and two want to stay. I will sit with that.',
  'Lighter than I expected. One small step, on Monday.',
]
