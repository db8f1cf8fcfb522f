/** History entries refer to these ids, so they must never change. */
export const ENGLISH_TEMPLATES = {
  agentEnquiry: {
    id: 'b0000000-0000-4000-8000-000000000101',
    name: 'First enquiry to an agent',
    subject: 'Enquiry',
    body: `Hello {contact_name},

I am interested in your listing “{property_title}”. Is it still available?

If so, please send me the full exposé with the exact address and, if it is let, the current net cold rent. I will review it promptly and get back to you either way.

Kind regards
{my_name}`,
  },
  ownerEnquiry: {
    id: 'b0000000-0000-4000-8000-000000000102',
    name: 'First enquiry to an owner',
    subject: 'Interest in your property',
    body: `Hello {contact_name},

I am looking to buy in your area, and your property at {address} is just what I have in mind.

If you are considering a sale, now or later, I would welcome a short conversation, in confidence and without obligation. When would be a good time to call?

Kind regards
{my_name}`,
  },
  documents: {
    id: 'b0000000-0000-4000-8000-000000000103',
    name: 'Documents request',
    subject: 'Documents',
    body: `Hello {contact_name},

To assess “{property_title}”, I would be grateful for these documents, where they apply:

- Current land register extract
- Floor plans and living area calculation
- Energy certificate
- Leases and rent roll
- Declaration of division
- Minutes of the last three owners’ meetings
- Budget, latest annual statement and reserve fund balance

Please feel free to send what you have to hand first.

Kind regards
{my_name}`,
  },
  viewing: {
    id: 'b0000000-0000-4000-8000-000000000104',
    name: 'Viewing request',
    subject: 'Viewing',
    body: `Hello {contact_name},

I would like to view “{property_title}”. Could you suggest two or three times in the coming days?

If possible, I would also like to see the cellar, the roof space and the heating system.

Kind regards
{my_name}`,
  },
  followUp: {
    id: 'b0000000-0000-4000-8000-000000000105',
    name: 'Follow-up',
    subject: 'Following up',
    body: `Hello {contact_name},

I am still interested in “{property_title}”. Is there any news? A short reply would be much appreciated.

Kind regards
{my_name}`,
  },
  offer: {
    id: 'b0000000-0000-4000-8000-000000000106',
    name: 'Offer',
    subject: 'Offer',
    body: `Hello {contact_name},

Thank you for the information on the property at {address}. I would like to offer {offer_price} for it.

The offer is non-binding and subject to financing, a final review of the documents and a notarised contract. I look forward to your reply.

Kind regards
{my_name}`,
  },
  decline: {
    id: 'b0000000-0000-4000-8000-000000000107',
    name: 'Decline',
    subject: 'My decision',
    body: `Hello {contact_name},

Thank you for your time on “{property_title}”. After careful review, I have decided not to pursue it.

If the terms change, or if you have a similar property to offer, I would be glad to hear from you.

Kind regards
{my_name}`,
  },
};
