def test_feedback_is_listed_with_its_rating(browser, resident):
    resident.feedback.create(rating=4, comment="Paying rent was quick.")

    page = browser.get("/admin/feedback/feedback/").text

    assert "4 of 5" in page
    assert "Paying rent was quick." in page
