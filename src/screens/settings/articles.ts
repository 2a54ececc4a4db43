import type { IconName } from '../../components/Icon';
import type { ArticleName } from '../../navigation/routes';

interface Article {
  title: string;
  sections: { icon: IconName; heading: string; paragraphs: string[] }[];
}

export const ARTICLES: Record<ArticleName, Article> = {
  guide: {
    title: 'Selling guide',
    sections: [
      {
        icon: 'tag-outline',
        heading: 'Set the price',
        paragraphs: [
          'Look up what similar homes nearby sold for, not what they were listed at. Sold prices are free from HM Land Registry and Registers of Scotland.',
          "Not sure yet? List off market without a price and see who's interested. Once viewings start, buyers' feedback tells you whether the price is right.",
        ],
      },
      {
        icon: 'camera-outline',
        heading: 'Take good photos',
        paragraphs: [
          'Clear the surfaces, open the curtains and shoot in daylight. Hold the phone sideways at chest height, from a corner of the room.',
          "Lead with the front or your best room, and add a floor plan. If you're off market, check that no photo shows your house number or number plate.",
        ],
      },
      {
        icon: 'file-certificate-outline',
        heading: 'Get your EPC first',
        paragraphs: [
          "You must order an Energy Performance Certificate before you market your home. One lasts ten years, so check the government's free register before you pay for another.",
          'In Scotland you need a Home Report instead. It holds a survey, an energy report and a property questionnaire, and a buyer who asks must get it within nine days.',
        ],
      },
      {
        icon: 'shield-check-outline',
        heading: 'Stay safe at viewings',
        paragraphs: [
          "Look at the buyer's profile first, and keep your messages in Fanlight. Have someone with you, or tell a friend who's coming and when.",
          'Put away keys, post and valuables. Let visitors walk ahead of you, and cancel any viewing that feels wrong.',
        ],
      },
      {
        icon: 'key-outline',
        heading: 'After you accept an offer',
        paragraphs: [
          'Instruct a conveyancer straight away. The buyer arranges searches, a survey and their mortgage, and you can both tick off each step on the sale page.',
          "Either side can walk away until contracts are exchanged or, in Scotland, missives are concluded. Money only ever moves between conveyancers, so never act on bank details sent in a message. When you've completed, mark the home as sold.",
        ],
      },
    ],
  },
  terms: {
    title: 'Terms',
    sections: [
      {
        icon: 'home-outline',
        heading: 'What Fanlight does',
        paragraphs: [
          "Fanlight lets you list homes, book viewings, send messages and make offers. We don't check listings, ownership, identities or buying positions, and nothing in the app is legal or financial advice.",
        ],
      },
      {
        icon: 'pencil-outline',
        heading: 'Your listings',
        paragraphs: [
          "List only a home that you own or are authorised to sell. Keep its details accurate, use only photos that you have the right to use, and get the certificates the law requires. Selling is free. Any agent's fee is between you and the agent.",
        ],
      },
      {
        icon: 'handshake-outline',
        heading: 'Offers and pull-outs',
        paragraphs: [
          'Every offer and acceptance is subject to contract. Fanlight never handles the money for a sale.',
          "If a buyer pulls out of an agreed sale, the seller can add a dated mark to that buyer's public profile. The seller can retract it, and the buyer can dispute it for us to review.",
        ],
      },
      {
        icon: 'star-outline',
        heading: 'Fanlight Plus',
        paragraphs: [
          "Plus shows off-market homes, lets you register interest and removes ads. An off-market home may never go on sale. Where purchases are available, Plus renews until you turn renewal off, and lasts to the end of the period you've paid for. If a payment fails, you keep it for 7 more days.",
        ],
      },
      {
        icon: 'flag-outline',
        heading: 'Behaviour',
        paragraphs: [
          "Don't mislead, harass or defraud anyone, and don't republish an off-market listing. You can report or block any account. We may take down a listing, remove a mark or suspend an account that breaks these terms. You can delete your account in Settings at any time.",
        ],
      },
    ],
  },
  privacy: {
    title: 'Privacy Policy',
    sections: [
      {
        icon: 'database-outline',
        heading: 'What we hold',
        paragraphs: [
          'Your name, e-mail address and a scrambled form of your password. Your listings, photos, documents, saved homes and searches, viewings, feedback, offers, messages, reports and subscription status. We also record which listings you open each day, so sellers can see a count.',
          "We don't use your phone's location, and we remove the location and camera details from every photo.",
        ],
      },
      {
        icon: 'eye-outline',
        heading: 'What other people see',
        paragraphs: [
          'Any account can see your name, role, join date, how many offers, listings and visits you have, and the dates of any pull-out marks. Nobody sees your e-mail address or private viewing notes.',
          "A seller and their agent see your buying position when you follow, view or offer on their home. Only they see your feedback. A home's agent can read its conversations with buyers, including earlier messages.",
        ],
      },
      {
        icon: 'home-lock',
        heading: 'Your home',
        paragraphs: [
          'Your full address and shared documents go only to your agent and to buyers with a viewing or an accepted offer. Drafts and withdrawn homes are hidden.',
          'Off market, only Plus members see your listing. Everyone else sees the town, type, bedrooms, a price band and a heavily blurred cover.',
        ],
      },
      {
        icon: 'shield-check-outline',
        heading: 'Reports',
        paragraphs: [
          'When a listing, profile, mark or conversation is reported, Fanlight staff read it to decide what to do.',
        ],
      },
      {
        icon: 'cog-outline',
        heading: 'Your choices',
        paragraphs: [
          'In Settings you can choose your notifications, export your data and delete your account. Deleting removes your details, addresses and files. The messages, feedback and offer amounts you sent stay with the people who received them, without your name.',
          'The app keeps recent screens and drafts on your phone so that it works offline, and clears them when you sign out.',
        ],
      },
    ],
  },
};
