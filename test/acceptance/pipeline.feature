Feature: Pipeline

  Scenario: 1. Empty start
    Given a new account with no data
    When I open the dashboard
    Then the empty state shows with Add and Import

  Scenario: 2. Free property limit
    Given a free user with 15 properties
    When I save a new property
    Then the paywall opens
    And the account still has 15 properties

  Scenario: 6. Archive
    Given an active property
    When I set its status to rejected
    Then it has left the pipeline
    And it appears in the archive

  Scenario: 12. Offline
    Given a device in airplane mode
    When I add a note
    And the device reconnects
    Then the note is visible on a second device after sign-in
