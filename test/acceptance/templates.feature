Feature: Templates

  Scenario: 7. Template send
    Given a template containing {contact_name} and a property with a linked agent
    When I send the template by mail
    Then the placeholder is filled
    And one outgoing history entry with createdBy auto is added
