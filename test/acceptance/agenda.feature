Feature: Agenda and reminders

  Scenario: 3. Agenda order
    Given a follow-up due yesterday, a viewing tomorrow and a property with no tasks
    When I open the Agenda
    Then the overdue item is first and red
    And the viewing is second
    And the property appears under "No next step"

  Scenario: 4. Viewing reminder
    Given a property and no quiet hours
    When I save a viewing for today at 18:00
    Then exactly one local notification is scheduled for 16:00

  Scenario: 5. Quiet hours
    Given a property and quiet hours from 21:00 to 07:00
    When I save a follow-up for today at 22:30
    Then the notification is scheduled for 07:00 the next day
