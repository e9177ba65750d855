import type { PageTexts } from './page-texts';

const privacy = `
# Privacy

This service is run by {{name}}, {{address}}, who answers for your data. Write to {{email}}.

There is no advertising and no tracking, and there are no cookies. Your data is not sold.
Maps, address searches and walking routes come from this server.

## What is stored

**Your account.** Your e-mail, display name and public code, when you signed up, and when each
sign-in was last used. Your password, recovery code and sign-ins are stored only as hashes.
We also store a token for notifications, how far you have read your Inbox and Wallet, and whether
the account is barred.

**Your diet.** The categories and features that you choose in Preferences, such as gluten-free,
lactose-free or vegan. A diet can reveal your health or beliefs. Choosing is optional, serves only
to preset your searches, and can be undone in Preferences at any time. No venue and no other user
is shown it.

**Your points.** Your balances, and every award, transfer and redemption with its venue, time, note
and the other person. Gift and award links, and the keys that stop a retry from counting twice.

**What you write and keep.** Reviews, reports, suggested corrections, the authors whom you have
blocked, the venues that you follow or have saved, and the messages that reached your Inbox.

**If you run a venue.** Its profile, photos, products, rewards, replies, messages, the names of its
tills and what each gave. A contact name, a business number and a check code, which only you and we
see. Photos are stored without their position or any other metadata.

**Against abuse.** After a wrong password or recovery code, a hash of the e-mail and your IP
address, for up to 30 minutes. After an unknown code, your account's id, for as long. To limit
requests, the server also counts IP addresses, in its memory only.

## What is not stored

Your position and your searches are used to answer you and are not kept. The server's log holds the
kind of each request and how it went, and no IP address, position, search or name. The camera reads
codes on your phone.

Your phone keeps your sign-in, your settings, drafts and recent answers, so that the app works
offline. Signing out removes your account's data from it. If you open another maps app or ring a
venue, that app gets the place or the number.

## Who sees what

- Anyone, also without an account, sees your reviews with your display name, and a live venue's page.
- Someone who is signed in and has your public code sees your display name.
- A venue's owner and its tills see your display name, your code when you use it, your balance
  there, and your awards and redemptions there. They do not see your transfers to friends.
- A friend sees your name, the points and your note. So does anyone who has a link that you made.
  Someone who has sent you points by code keeps your name and code in their list of friends.
- We can read the database, and do so to approve venues, act on reports and mend faults.

## Why, and for how long

We use this data to give you the service that you asked for, and to keep it safe from abuse. Your
diet is stored only with your consent, which you give by saving it and withdraw by clearing it.

It stays until you [delete your account](/delete-account?lang=en); that page says what remains
afterwards. A sign-in ends after 90 days unused.

## Your rights

You can change your name and preferences, delete your reviews and delete your account in the app.
[Write to us](/contact?lang=en) for a copy of your data, or to correct it, limit its use or object.
You can also complain to your country's data protection authority.
`;

const terms = `
# Terms

This service is run by {{name}}, {{address}}. By using it you accept these terms.

## Diets and allergies

Diet tags are declared by the venue, taken from OpenStreetMap or reported by visitors. Nobody has
certified them, and they can be wrong or out of date, as can hours and routes.
**If you have an allergy or coeliac disease, ask the staff before you order.**

## Your account

Keep your password and your recovery code safe. We send no e-mail, so the code is your way back in.
You can [delete your account](/delete-account?lang=en) at any time.

## Points

Points are given by a venue and count only there. They are not money and cannot be exchanged for
it. The venue sets its rewards and answers for handing them over. A transfer to a friend is final.
Points are paused while their venue is suspended, and are lost when you delete your account.

## What you publish

Write reviews only of places that you have visited. Register only a venue that you run, keep its
details true, and upload only photos that you may use. What you publish stays yours, and you allow
us to show it in this service.

We do not tolerate content that is unlawful, hateful, threatening, sexual or misleading, or that
reveals someone's private details. You can report a review, a photo or a venue in the app, and block
a review's author. We may remove content, suspend a venue or bar an account that breaks these terms.
If you think that we got it wrong, [write to us](/contact?lang=en).

## The service

It may be unavailable at times, and may change or end. Changes to these terms appear on this page.
Nothing here limits the rights that the law gives you as a consumer.

Map data is © OpenStreetMap contributors, under the Open Database License.
`;

const contact = `
# Contact

{{name}}\\
{{address}}\\
{{email}}

Write to us about your data, a barred account, a venue that someone else has claimed, or a lost
password and recovery code. Never send your password.

To report a review, a photo or a venue, use Report beside it in the app. About a reward or missing
points, ask the venue first.
`;

const deleteAccount = `
# Delete your account

1. Sign in to Breakfast Bar Finder, on your phone or [in a browser](/app/).
2. Open **Account**, then **Delete account**.
3. Check the points that you would lose, and confirm with your password.

It takes effect at once and cannot be undone. If you have forgotten your password, set a new one
with your recovery code. If you cannot sign in, write to {{email}} from your account's e-mail.

## What is deleted

Your e-mail, name, code, password, preferences and diet, sign-ins, reviews, replies, follows, saved
places, blocks, open links, tills and undecided suggestions. The notes in your points history, and
those that you sent to friends, are blanked. You lose your points, so send them to a friend first.

A venue of yours that was never approved is deleted with its photos.

## What remains

- The amounts, venues and times in the points history, under an id that leads to no account, since
  the venues' and your friends' balances rest on them.
- Your reports and accepted suggestions, with no link to you.
- A venue that was approved. It is suspended and loses its contact name and business number. Its
  profile, sent messages, reasons for awards and customers' points stay for a new owner.
- Backups made earlier, until they are replaced.
`;

export const ENGLISH: PageTexts = {
  languageName: 'English',
  titles: {
    privacy: 'Privacy',
    terms: 'Terms',
    contact: 'Contact',
    'delete-account': 'Delete your account',
  },
  notGiven: '(not given by the operator)',
  pages: { privacy, terms, contact, 'delete-account': deleteAccount },
};
