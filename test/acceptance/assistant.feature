Feature: Assistant

  Scenario: 8. Assistant answer
    Given the assistant is consented and two tasks are due today
    When I ask "what's due today?"
    Then the answer lists both with source chips
    And a chip opens the property

  Scenario: 9. Assistant write
    Given assistant writes are allowed
    When I ask "Set the attic flat to negotiating"
    Then an action card appears
    And the status is unchanged
    When I confirm the action
    Then the status is negotiating

  Scenario: 10. Assistant quota
    Given a free user who has used 5 requests this month
    When I ask "What is overdue by now?"
    Then "Monthly limit reached" shows
    And the text stays in the field

  Scenario: 11. Contact privacy
    Given a contact whose phone number and e-mail address are also in notes and history
    When I ask "Draft a reply to Ms Brandt, 0171/392 00 12, brandt@example.org"
    Then the model request has neither the phone number nor the e-mail address
    And it has the contact's name, the price and the ZIP code
